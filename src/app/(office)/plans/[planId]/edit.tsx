import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditPlanScreen } from '../../../../screens/admin/plans/EditPlanScreen'
import { AdminOnly } from '../../../../screens/shell/AdminOnly'

export default function EditPlanRoute(): ReactNode {
    const { planId } = useLocalSearchParams<{ planId: string }>()
    return (
        <AdminOnly>
            <EditPlanScreen planId={planId} />
        </AdminOnly>
    )
}
