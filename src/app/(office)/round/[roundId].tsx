import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { LiveRoundScreen } from '../../../screens/desk/rounds/LiveRoundScreen'

export default function LiveRoundRoute(): ReactNode {
    const { roundId } = useLocalSearchParams<{ roundId: string }>()
    return <LiveRoundScreen roundId={roundId} />
}
