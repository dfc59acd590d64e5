import { SECOND } from '@wardline/domain/time/units'
import { LISTED_FOR } from '@wardline/domain/welfare/rules'
import type { WelfareCheck } from '@wardline/domain/welfare/schemas'
import { useLiveRecords } from '../../context/live/useLiveRecords'
import { useNow } from '../../context/useNow'

/** Running timers, and each patroller's latest other check while it is news. The nearest deadline comes first. */
export function useListedChecks(): WelfareCheck[] {
    const checks = useLiveRecords('welfare_check')
    const since = useNow(30 * SECOND) - LISTED_FOR
    const latest = new Map<string, WelfareCheck>()
    for (const check of [...checks].sort((a, b) => a.askAt - b.askAt)) {
        const { id, reason, patroller, endedAt } = check
        if (reason !== 'timer') latest.set(patroller.id, check)
        else if (endedAt === null) latest.set(id, check)
    }
    const getOrder = ({ dueAt, endedAt }: WelfareCheck): number =>
        (endedAt === null ? dueAt : null) ?? Number.MAX_SAFE_INTEGER
    return [...latest.values()]
        .filter(
            ({ outcome, endedAt }) =>
                outcome !== 'withdrawn' && (endedAt ?? Infinity) > since,
        )
        .sort((a, b) => getOrder(a) - getOrder(b) || b.askAt - a.askAt)
}
