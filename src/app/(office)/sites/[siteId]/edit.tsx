import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditSiteScreen } from '../../../../screens/admin/sites/EditSiteScreen'
import { AdminOnly } from '../../../../screens/shell/AdminOnly'

export default function EditSiteRoute(): ReactNode {
    const { siteId } = useLocalSearchParams<{ siteId: string }>()
    return (
        <AdminOnly>
            <EditSiteScreen siteId={siteId} />
        </AdminOnly>
    )
}
