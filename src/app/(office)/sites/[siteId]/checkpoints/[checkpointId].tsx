import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { CheckpointScreen } from '../../../../../screens/admin/checkpoints/CheckpointScreen'
import { AdminOnly } from '../../../../../screens/shell/AdminOnly'

export default function CheckpointRoute(): ReactNode {
    const { siteId, checkpointId } = useLocalSearchParams<{
        siteId: string
        checkpointId: string
    }>()
    return (
        <AdminOnly>
            <CheckpointScreen siteId={siteId} checkpointId={checkpointId} />
        </AdminOnly>
    )
}
