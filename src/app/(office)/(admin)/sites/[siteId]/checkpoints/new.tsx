import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { CheckpointScreen } from '../../../../../../screens/admin/checkpoints/CheckpointScreen'

export default function NewCheckpointRoute(): ReactNode {
    const { siteId } = useLocalSearchParams<{ siteId: string }>()
    return <CheckpointScreen siteId={siteId} />
}
