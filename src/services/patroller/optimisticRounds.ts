import type { Named } from '@wardline/domain/api/fields'
import type { Occurrence } from '@wardline/domain/occurrences/schemas'
import {
    evaluateAttempt,
    type AttemptInput,
} from '@wardline/domain/rounds/attempts'
import type { Round } from '@wardline/domain/rounds/schemas'
import { isWalkedBy } from '@wardline/domain/rounds/status'
import {
    applyAttempt,
    applyStart,
    applySubmit,
    applyWindowEnd,
} from '@wardline/domain/rounds/transitions'
import type { OutboxState } from '../../stores/outboxStore'
import type { OutboxItem } from './outbox/storedItem'
import { isWaiting, getThreadId } from './outbox/writes'

type Work = Pick<OutboxState, 'items' | 'rounds'>

function withOccurrenceStep(
    occurrences: Occurrence[],
    item: OutboxItem,
    by: Named,
): Occurrence[] {
    const { clientId, at, capture } = item
    switch (item.kind) {
        case 'reportOccurrence': {
            const { fix, ...draft } = item.payload
            // The server's copy lacks its photos while they follow.
            if (occurrences.some(({ id }) => id === clientId))
                return occurrences.map((held) =>
                    held.id === clientId ? { ...held, ...draft } : held,
                )
            return occurrences.concat({
                ...draft,
                ...item.params,
                id: clientId,
                by,
                at,
                receivedAt: at,
                timeUnverified: capture.unverified,
                point: fix && { lat: fix.lat, lng: fix.lng },
                nearCheckpoint: null,
                editedAt: null,
            })
        }
        case 'editOccurrence':
            return occurrences.map((held) =>
                held.id === item.params.occurrenceId
                    ? { ...held, ...item.payload, editedAt: at }
                    : held,
            )
        case 'deleteOccurrence':
            return occurrences.filter(
                ({ id }) => id !== item.params.occurrenceId,
            )
        default:
            return occurrences
    }
}

// After a lost reply the round already holds the step, so applying one twice must change nothing.
function withStep(round: Round, item: OutboxItem, by: Named): Round {
    const { kind, clientId, capture, at } = item
    switch (kind) {
        case 'start':
            return applyStart(round, by, at)
        case 'submit':
            return applySubmit(round, at)
        case 'verify':
        case 'skip': {
            const offer = {
                kind,
                clientId,
                capture,
                ...item.payload,
            } as AttemptInput
            const attempt = evaluateAttempt(round, offer, by, {
                receivedAt: at,
                phoneTime: capture.at,
            })
            return attempt ? applyAttempt(round, attempt) : round
        }
        default: {
            const occurrences = withOccurrenceStep(round.occurrences, item, by)
            return occurrences === round.occurrences
                ? round
                : { ...round, occurrences }
        }
    }
}

/** The newest copy of a round that the phone has, with the work that has not reached the server applied to it. */
export function applyOutboxToRound(read: Round, work: Work, by: Named): Round {
    const kept = work.rounds[read.id]
    return work.items
        .filter(
            (item) =>
                getThreadId(item) === read.id &&
                // A refused report stays in view as a draft. Any other refused step did not happen.
                (isWaiting(item) || item.kind === 'reportOccurrence'),
        )
        .reduce(
            (round, item) => withStep(round, item, by),
            kept && kept.version > read.version ? kept : read,
        )
}

/** The listed rounds, and any that the list has dropped while it is being walked or its work is still waiting. */
export function applyOutboxToRounds(
    listed: readonly Round[],
    work: Work,
    by: Named,
): Round[] {
    const waiting = new Set(work.items.filter(isWaiting).map(getThreadId))
    const dropped = Object.values(work.rounds).filter(
        (kept) =>
            !listed.some(({ id }) => id === kept.id) &&
            (waiting.has(kept.id) ||
                (kept.status === 'in_progress' && isWalkedBy(kept, by.id))),
    )
    return [...dropped, ...listed].map((round) =>
        applyOutboxToRound(round, work, by),
    )
}

export function findActiveRound(
    rounds: readonly Round[],
    by: Named,
    now: number,
): Round | null {
    return (
        rounds.find(
            (round) =>
                isWalkedBy(round, by.id) &&
                applyWindowEnd(round, now).status === 'in_progress',
        ) ?? null
    )
}
