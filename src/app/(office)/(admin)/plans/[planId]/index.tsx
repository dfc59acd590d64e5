import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { onDemand } from '../../../../../screens/onDemand/onDemand'

const PlansScreen = onDemand((screens) => screens.PlansScreen)

export default function PlanRoute(): ReactNode {
    const { planId } = useLocalSearchParams<{ planId: string }>()
    return <PlansScreen planId={planId} />
}
