import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { onDemand } from '../../../../../screens/onDemand/onDemand'

const SitesScreen = onDemand((screens) => screens.SitesScreen)

export default function SiteRoute(): ReactNode {
    const { siteId } = useLocalSearchParams<{ siteId: string }>()
    return <SitesScreen siteId={siteId} />
}
