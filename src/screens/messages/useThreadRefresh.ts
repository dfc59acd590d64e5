import type { ServerFrame } from '@wardline/domain/live/frames'
import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext'
import type { ThreadPages } from './useThread'

function mayChange(frame: ServerFrame, threadId: string | undefined): boolean {
    switch (frame.type) {
        case 'rounds.changed':
            return true
        case 'round.updated':
            return frame.round.id === threadId
        case 'alert.created':
            return frame.alert.threadId === threadId
        case 'alert.updated':
            return (
                frame.alert.threadId === threadId &&
                frame.alert.status === 'resolved'
            )
        default:
            return false
    }
}

/** A thread's lock and recipients depend on its round and emergencies, so it is refetched when those change. */
export function useThreadRefresh({ data, refetch }: ThreadPages): void {
    const { live } = useServices()
    const threadId = data?.thread?.id

    useEffect(
        () =>
            live.onFrame((frame) => {
                if (mayChange(frame, threadId)) void refetch()
            }),
        [live, threadId, refetch],
    )
}
