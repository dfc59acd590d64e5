import type { AttemptReply } from '@wardline/domain/rounds/api'
import { findCheckpoint } from '@wardline/domain/rounds/attempts'
import type { Round } from '@wardline/domain/rounds/schemas'
import { isShared } from '@wardline/domain/rounds/status'
import { translator } from '../../../i18n/translator'
import type { OutboxItem } from './storedItem'

// The phone shows each step as done before the server has judged it. These word a result that turns out otherwise.

/** The server stored a step, but it counts for less than the phone showed. */
export class NotCountedError extends Error {
    override readonly name = 'NotCountedError'
}

/** How a step counts for less than the phone showed. Such a step stays on the Sync screen. */
export function describeLoss(
    item: OutboxItem,
    reply: AttemptReply,
): string | null {
    if (item.kind === 'submit' && reply.status === 'incomplete')
        return translator.t('sync.differences.incomplete', { name: reply.name })
    if (item.kind !== 'verify' && item.kind !== 'skip') return null
    const checkpoint = findCheckpoint(reply, item.payload.checkpointId)
    if (!checkpoint)
        return translator.t('sync.differences.notOnRound', { name: reply.name })
    if (!reply.shortfalls) return null
    return translator.t('sync.differences.failed', {
        name: checkpoint.name,
        reasons: reply.shortfalls
            .map((reason) =>
                translator.t(`reports.record.shortfalls.${reason}`),
            )
            .join(' · '),
    })
}

/** Any other difference, which asks nothing of the patroller. */
export function describeChange(item: OutboxItem, reply: Round): string | null {
    if (item.kind === 'start' && isShared(reply))
        return translator.t('sync.differences.shared', { name: reply.name })
    const visit = reply.visits.find(
        ({ attempt }) => attempt?.id === item.clientId,
    )
    return item.kind === 'wrongTag' && visit
        ? translator.t('sync.differences.newTag', {
              name: visit.checkpoint.name,
          })
        : null
}
