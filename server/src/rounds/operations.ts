import { type Round, roundSummary } from '@wardline/domain/rounds/schemas'
import { hasEnded } from '@wardline/domain/rounds/status'
import { wasSubmitted } from '@wardline/domain/rounds/transitions'
import { MINUTE } from '@wardline/domain/time/units'
import { listUserIdsOnRound } from '../access/operations.ts'
import type { Db } from '../db/database.ts'
import type { RoundRow } from '../db/tables/rounds.ts'
import { publish } from '../platform/events.ts'
import { stopTracking } from '../tracking/contactOperations.ts'
import { measureWalk } from '../tracking/operations.ts'
import {
    deleteVisitsOffItinerary,
    selectWalkerIds,
    updateRound,
    upsertVisits,
} from './queries.ts'
import { loadRound } from './readOperations.ts'

/** A step from a backlog may be overdue as it arrives, with the next verification right behind it. */
export const BACKLOG_GRACE = MINUTE

/** A round that this transaction has locked: its row, and the same as the domain sees it. */
export interface LockedRound {
    readonly row: RoundRow
    readonly round: Round
}

export async function loadLockedRound(
    db: Db,
    row: RoundRow,
): Promise<LockedRound> {
    return { row, round: await loadRound(db, row.id) }
}

export function hasResultChanged(before: Round, after: Round): boolean {
    return (
        before.status !== after.status ||
        before.progress.join() !== after.progress.join()
    )
}

function toDate(instant: number | null): Date | null {
    return instant === null ? null : new Date(instant)
}

function getLateAlertDueAt(
    { row, round }: LockedRound,
    { nextDueAt, windowEnd }: Round,
    now: number,
): Date | null {
    if (nextDueAt === null) return null
    if (nextDueAt === round.nextDueAt) return row.late_alert_due_at
    const dueAt = Math.max(nextDueAt, now + BACKLOG_GRACE)
    return dueAt < windowEnd ? new Date(dueAt) : null
}

export function publishRound(
    db: Db,
    { row, round }: LockedRound,
): Promise<void> {
    return publish(
        db,
        { orgId: row.org_id, desks: true, userIds: listUserIdsOnRound(row) },
        { type: 'round.updated', round: roundSummary.parse(round) },
    )
}

/** A round in progress keeps its itinerary, but its phones must hear of a replaced tag. */
export async function refreshRoundsInProgress(
    db: Db,
    { id, orgId }: { readonly id: string; readonly orgId: string },
): Promise<void> {
    const userIds = await selectWalkerIds(db, orgId, id)
    if (userIds.length > 0)
        await publish(
            db,
            { orgId, desks: false, userIds },
            { type: 'rounds.changed' },
        )
}

/** Makes the desks and these patrollers read their lists again. */
export function publishRoundsChanged(
    db: Db,
    orgId: string,
    userIds: readonly string[],
): Promise<void> {
    return publish(
        db,
        { orgId, desks: true, userIds: [...new Set(userIds)] },
        { type: 'rounds.changed' },
    )
}

/** Stores what a transition made of the round, with its distance measured again, and publishes it. */
export async function saveRound(
    db: Db,
    locked: LockedRound,
    after: Round,
    now: number,
): Promise<LockedRound> {
    const walk = {
        patroller_id: after.patroller?.id ?? null,
        co_patroller_ids: after.coPatrollers.map(({ id }) => id),
        started_at: toDate(after.startedAt),
        ended_at: toDate(after.endedAt),
        window_end: new Date(after.windowEnd),
    }
    const row = await updateRound(db, after.id, {
        ...walk,
        status: after.status,
        itinerary_id: after.itineraryId,
        // A withdrawn round that was walked all the same is part of the record.
        withdrawn_at: after.startedAt === null ? locked.row.withdrawn_at : null,
        submitted_at: wasSubmitted(after) ? walk.ended_at : null,
        next_due_at: toDate(after.nextDueAt),
        late_alert_due_at: getLateAlertDueAt(locked, after, now),
        synced_late_at: toDate(after.syncedLateAt),
        distance_m: await measureWalk(db, { id: after.id, ...walk }),
    })
    if (after.itineraryId !== locked.round.itineraryId)
        await deleteVisitsOffItinerary(db, after)
    if (hasResultChanged(locked.round, after)) await upsertVisits(db, after)
    if (locked.round.status === 'in_progress' && hasEnded(after))
        await stopTracking(db, after.id)

    const saved = {
        row,
        // Only a round in progress is read with its replaced tags.
        round:
            after.status === locked.round.status
                ? { ...after, version: row.version, distanceM: row.distance_m }
                : await loadRound(db, row.id),
    }
    await publishRound(db, saved)
    return saved
}
