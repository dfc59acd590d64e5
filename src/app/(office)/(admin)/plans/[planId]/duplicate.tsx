import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditPlanScreen } from '../../../../../screens/admin/plans/EditPlanScreen'

export default function DuplicatePlanRoute(): ReactNode {
    const { planId } = useLocalSearchParams<{ planId: string }>()
    return <EditPlanScreen planId={planId} asCopy />
}
