import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { CheckpointScreen } from '../../../../../screens/admin/checkpoints/CheckpointScreen'
import { AdminOnly } from '../../../../../screens/shell/AdminOnly'

export default function NewCheckpointRoute(): ReactNode {
    const { siteId } = useLocalSearchParams<{ siteId: string }>()
    return (
        <AdminOnly>
            <CheckpointScreen siteId={siteId} />
        </AdminOnly>
    )
}
