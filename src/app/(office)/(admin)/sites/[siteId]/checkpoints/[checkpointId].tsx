import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { CheckpointScreen } from '../../../../../../screens/admin/checkpoints/CheckpointScreen'

export default function CheckpointRoute(): ReactNode {
    const { siteId, checkpointId } = useLocalSearchParams<{
        siteId: string
        checkpointId: string
    }>()
    return <CheckpointScreen siteId={siteId} checkpointId={checkpointId} />
}
