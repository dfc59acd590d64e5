import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ThreadScreen } from '../../../screens/messages/ThreadScreen'

export default function ThreadRoute(): ReactNode {
    const { threadId, to } = useLocalSearchParams<{
        threadId: string
        to?: string
    }>()
    return <ThreadScreen threadId={threadId} addresseeId={to} />
}
