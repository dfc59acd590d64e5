import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { PlansScreen } from '../../../../screens/admin/plans/PlansScreen'
import { AdminOnly } from '../../../../screens/shell/AdminOnly'

export default function PlanRoute(): ReactNode {
    const { planId } = useLocalSearchParams<{ planId: string }>()
    return (
        <AdminOnly>
            <PlansScreen planId={planId} />
        </AdminOnly>
    )
}
