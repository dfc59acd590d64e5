import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ThreadScreen } from '../../../screens/messages/ThreadScreen'

export default function ThreadRoute(): ReactNode {
    const { threadId } = useLocalSearchParams<{ threadId: string }>()
    return <ThreadScreen threadId={threadId} />
}
