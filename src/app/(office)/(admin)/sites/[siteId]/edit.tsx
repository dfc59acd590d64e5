import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { onDemand } from '../../../../../screens/onDemand/onDemand'

const EditSiteScreen = onDemand((screens) => screens.EditSiteScreen)

export default function EditSiteRoute(): ReactNode {
    const { siteId } = useLocalSearchParams<{ siteId: string }>()
    return <EditSiteScreen siteId={siteId} />
}
