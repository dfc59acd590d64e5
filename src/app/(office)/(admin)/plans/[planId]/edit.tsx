import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { onDemand } from '../../../../../screens/onDemand/onDemand'

const EditPlanScreen = onDemand((screens) => screens.EditPlanScreen)

export default function EditPlanRoute(): ReactNode {
    const { planId } = useLocalSearchParams<{ planId: string }>()
    return <EditPlanScreen planId={planId} />
}
