import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { onDemand } from '../../../../../../screens/onDemand/onDemand'

const CheckpointScreen = onDemand((screens) => screens.CheckpointScreen)

export default function NewCheckpointRoute(): ReactNode {
    const { siteId } = useLocalSearchParams<{ siteId: string }>()
    return <CheckpointScreen siteId={siteId} />
}
