import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { onDemand } from '../../../../../../screens/onDemand/onDemand'

const CheckpointScreen = onDemand((screens) => screens.CheckpointScreen)

export default function CheckpointRoute(): ReactNode {
    const { siteId, checkpointId } = useLocalSearchParams<{
        siteId: string
        checkpointId: string
    }>()
    return <CheckpointScreen siteId={siteId} checkpointId={checkpointId} />
}
