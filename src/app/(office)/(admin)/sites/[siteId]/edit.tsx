import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditSiteScreen } from '../../../../../screens/admin/sites/EditSiteScreen'

export default function EditSiteRoute(): ReactNode {
    const { siteId } = useLocalSearchParams<{ siteId: string }>()
    return <EditSiteScreen siteId={siteId} />
}
