import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { PlansScreen } from '../../../../../screens/admin/plans/PlansScreen'

export default function PlanRoute(): ReactNode {
    const { planId } = useLocalSearchParams<{ planId: string }>()
    return <PlansScreen planId={planId} />
}
