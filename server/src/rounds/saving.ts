import { type Round, roundSummary } from '@wardline/domain/rounds/schemas'
import { hasEnded } from '@wardline/domain/rounds/status'
import { wasSubmitted } from '@wardline/domain/rounds/transitions'
import { MINUTE } from '@wardline/domain/time/units'
import { announce } from '../live/announce.ts'
import type { Db } from '../db/database.ts'
import { stopWatching } from '../tracking/contact.ts'
import { measureWalk } from '../tracking/operations.ts'
import {
    deleteVisitsOffItinerary,
    updateRound,
    upsertVisits,
} from './queries.ts'
import { wholeRound } from './reading.ts'
import type { RoundRow } from './tables.ts'

/** A step from a backlog may be overdue as it arrives, with the next verification right behind it. */
const BACKLOG_GRACE = MINUTE

/** A round that this transaction has locked: its row, and the same as the domain sees it. */
export interface Held {
    readonly row: RoundRow
    readonly round: Round
}

export async function hold(db: Db, row: RoundRow): Promise<Held> {
    return { row, round: await wholeRound(db, row.id) }
}

export function resultDiffers(before: Round, after: Round): boolean {
    return (
        before.status !== after.status ||
        before.progress.join() !== after.progress.join()
    )
}

function dateOf(instant: number | null): Date | null {
    return instant === null ? null : new Date(instant)
}

function lateAlertDueAt(
    { row, round }: Held,
    { nextDueAt, windowEnd }: Round,
    now: number,
): Date | null {
    if (nextDueAt === null) return null
    if (nextDueAt === round.nextDueAt) return row.late_alert_due_at
    const dueAt = Math.max(nextDueAt, now + BACKLOG_GRACE)
    return dueAt < windowEnd ? new Date(dueAt) : null
}

export function announceRound(db: Db, { row, round }: Held): Promise<void> {
    const userIds = [
        ...new Set(row.assignee_ids.concat(row.patroller_id ?? [])),
    ]
    return announce(
        db,
        { orgId: row.org_id, desks: true, userIds },
        { type: 'round.updated', round: roundSummary.parse(round) },
    )
}

/** Stores what a transition made of the round, with its distance measured again, and announces it. */
export async function saveRound(
    db: Db,
    held: Held,
    after: Round,
    now: number,
): Promise<Held> {
    const walk = {
        patroller_id: after.patroller?.id ?? null,
        started_at: dateOf(after.startedAt),
        ended_at: dateOf(after.endedAt),
        window_end: new Date(after.windowEnd),
    }
    const row = await updateRound(db, after.id, {
        ...walk,
        status: after.status,
        itinerary_id: after.itineraryId,
        // A withdrawn round that was walked all the same is part of the record.
        withdrawn_at: after.startedAt === null ? held.row.withdrawn_at : null,
        submitted_at: wasSubmitted(after) ? walk.ended_at : null,
        next_due_at: dateOf(after.nextDueAt),
        late_alert_due_at: lateAlertDueAt(held, after, now),
        synced_late_at: dateOf(after.syncedLateAt),
        distance_m: await measureWalk(db, { id: after.id, ...walk }),
    })
    if (after.itineraryId !== held.round.itineraryId)
        await deleteVisitsOffItinerary(db, after)
    if (resultDiffers(held.round, after)) await upsertVisits(db, after)
    if (held.round.status === 'in_progress' && hasEnded(after))
        await stopWatching(db, after.id)

    const saved = {
        row,
        round: { ...after, version: row.version, distanceM: row.distance_m },
    }
    await announceRound(db, saved)
    return saved
}
