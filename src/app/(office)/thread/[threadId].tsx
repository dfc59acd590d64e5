import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ThreadScreen } from '../../../screens/messages/ThreadScreen'

export default function ThreadRoute(): ReactNode {
    const {
        threadId,
        to,
        name = '',
    } = useLocalSearchParams<{
        threadId: string
        to?: string
        name?: string
    }>()
    const addressee = to ? { id: to, name } : undefined
    return <ThreadScreen threadId={threadId} addressee={addressee} />
}
