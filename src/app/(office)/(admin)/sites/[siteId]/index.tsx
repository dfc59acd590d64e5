import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { SitesScreen } from '../../../../../screens/admin/sites/SitesScreen'

export default function SiteRoute(): ReactNode {
    const { siteId } = useLocalSearchParams<{ siteId: string }>()
    return <SitesScreen siteId={siteId} />
}
