import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { hasEnded } from '@wardline/domain/rounds/standing'
import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext'
import type { ThreadPages } from './useThread'

/** Whether a thread's messages can no longer be changed. The lock falls with its round or its emergency. */
export function useLock(
    { data, refetch }: ThreadPages,
    round: RoundSummary | undefined,
): boolean {
    const { live } = useServices()
    const threadId = data?.thread?.id

    useEffect(
        () =>
            live.onFrame((frame) => {
                const ended =
                    frame.type === 'round.updated' &&
                    frame.round.id === threadId &&
                    hasEnded(frame.round)
                const resolved =
                    frame.type === 'alert.updated' &&
                    frame.alert.threadId === threadId &&
                    frame.alert.status === 'resolved'
                if (ended || resolved) void refetch()
            }),
        [live, threadId, refetch],
    )

    return (
        Boolean(data?.thread?.lockedAt) ||
        (round !== undefined && hasEnded(round))
    )
}
