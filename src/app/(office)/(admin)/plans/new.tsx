import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewPlanScreen } from '../../../../screens/admin/plans/NewPlanScreen'

export default function NewPlanRoute(): ReactNode {
    const { siteId } = useLocalSearchParams<{ siteId?: string }>()
    return <NewPlanScreen siteId={siteId} />
}
