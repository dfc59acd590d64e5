import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { PatrolThreadScreen } from '../../../screens/messages/PatrolThreadScreen'

export default function PatrolThreadRoute(): ReactNode {
    const { threadId } = useLocalSearchParams<{ threadId: string }>()
    return <PatrolThreadScreen threadId={threadId} />
}
