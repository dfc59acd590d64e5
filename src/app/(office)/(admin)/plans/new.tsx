import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { onDemand } from '../../../../screens/onDemand/onDemand'

const NewPlanScreen = onDemand((screens) => screens.NewPlanScreen)

export default function NewPlanRoute(): ReactNode {
    const { siteId } = useLocalSearchParams<{ siteId?: string }>()
    return <NewPlanScreen siteId={siteId} />
}
