import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { SitesScreen } from '../../../../screens/admin/sites/SitesScreen'
import { AdminOnly } from '../../../../screens/shell/AdminOnly'

export default function SiteRoute(): ReactNode {
    const { siteId } = useLocalSearchParams<{ siteId: string }>()
    return (
        <AdminOnly>
            <SitesScreen siteId={siteId} />
        </AdminOnly>
    )
}
