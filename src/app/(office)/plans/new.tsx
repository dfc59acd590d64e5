import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewPlanScreen } from '../../../screens/admin/plans/NewPlanScreen'
import { AdminOnly } from '../../../screens/shell/AdminOnly'

export default function NewPlanRoute(): ReactNode {
    const { siteId } = useLocalSearchParams<{ siteId?: string }>()
    return (
        <AdminOnly>
            <NewPlanScreen siteId={siteId} />
        </AdminOnly>
    )
}
