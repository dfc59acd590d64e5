import type { AlertFacts } from '@wardline/domain/alerts/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import {
    applyWindowEnd,
    getGapEnd,
    isSettled,
} from '@wardline/domain/rounds/transitions'
import { MINUTE } from '@wardline/domain/time/units'
import { raiseAlert } from '../alerts/operations.ts'
import type { Db } from '../db/database.ts'
import type { SkippedIds } from '../db/sql/dueRows.ts'
import type { Context } from '../platform/context.ts'
import { type Fired, fireNext } from '../platform/sweeper.ts'
import {
    claimRoundToMeasure,
    findLastPosition,
} from '../tracking/operations.ts'
import {
    loadLockedRound,
    type LockedRound,
    publishRound,
    saveRound,
} from './operations.ts'
import { savePauses } from './pauseOperations.ts'
import { claimOverdue, type DueColumn, updateRound } from './queries.ts'

/** The due time is the alert's key, so each missed deadline raises one alert. */
async function raiseOverdue(
    db: Db,
    { row, round }: LockedRound,
    facts: AlertFacts,
    dueAt: number,
    now: number,
): Promise<void> {
    await raiseAlert(
        db,
        {
            orgId: row.org_id,
            roundId: row.id,
            patrollerId: round.patroller?.id ?? null,
            facts,
            onceKey: String(dueAt),
            raisedAt: dueAt,
            position: await findLastPosition(db, row.id),
        },
        now,
    )
}

/** Raises the one alert of the gap that the round is in. */
export async function raiseLateCheckpoint(
    db: Db,
    locked: LockedRound,
    now: number,
): Promise<void> {
    const { maxGapMin, visits } = locked.round
    const dueAt = getGapEnd(locked.round)
    const next = visits.find((visit) => !isSettled(visit))
    if (dueAt === null || !next) return
    const facts: AlertFacts = {
        type: 'late_checkpoint',
        checkpointName: next.checkpoint.name,
        maxGapMin,
        since: dueAt - maxGapMin * MINUTE,
    }
    await raiseOverdue(db, locked, facts, dueAt, now)
}

function getEndFacts({
    status,
    scheduledStart,
    windowEnd,
    assignees,
    progress,
}: Round): AlertFacts | null {
    if (status === 'missed')
        return {
            type: 'missed_round',
            scheduledStart,
            windowEnd,
            assigneeNames: assignees.map(({ name }) => name),
        }
    if (status !== 'incomplete') return null
    return {
        type: 'incomplete_round',
        missedCount: progress.filter((visit) => visit === 'missed').length,
        checkpointCount: progress.length,
    }
}

/** Raises the alert of a round that has just turned out missed or incomplete. */
export async function raiseEndAlert(
    db: Db,
    locked: LockedRound,
    now: number,
): Promise<void> {
    const facts = getEndFacts(locked.round)
    if (facts)
        await raiseOverdue(db, locked, facts, locked.round.windowEnd, now)
}

async function fireLateCheckpoint(
    db: Db,
    locked: LockedRound,
    now: number,
): Promise<LockedRound> {
    const dueAt = locked.row.late_alert_due_at
    if (dueAt === null || dueAt.getTime() > now) return locked
    const { round } = locked
    // A pause has begun or ended since this deadline was stored.
    if (round.pauses.length > 0 && getGapEnd(round) !== round.nextDueAt)
        return savePauses(db, locked, now)
    await raiseLateCheckpoint(db, locked, now)
    const row = await updateRound(db, locked.row.id, {
        late_alert_due_at: null,
    })
    const fired = { row, round: { ...locked.round, version: row.version } }
    await publishRound(db, fired)
    return fired
}

async function fireWindowEnd(
    db: Db,
    locked: LockedRound,
    now: number,
): Promise<LockedRound> {
    const ended = applyWindowEnd(locked.round, now)
    if (ended === locked.round || locked.row.withdrawn_at !== null)
        return locked
    await raiseEndAlert(db, { ...locked, round: ended }, now)
    return saveRound(db, locked, ended, now)
}

/** Brings a round up to the present. Every step begins with this, so it does not matter whether the sweeper came first. */
export async function fireOverdue(
    db: Db,
    locked: LockedRound,
    now: number,
): Promise<LockedRound> {
    return fireWindowEnd(db, await fireLateCheckpoint(db, locked, now), now)
}

/** One round to a transaction, which then cannot deadlock with a group of track batches. */
export function sweepOverdue(
    { db }: Context,
    due: DueColumn,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    return fireNext(
        db,
        (trx) => claimOverdue(trx, due, new Date(now), skipped),
        async (trx, row) =>
            fireOverdue(trx, await loadLockedRound(trx, row), now),
    )
}

export function measureLateTrack(
    { db }: Context,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    return fireNext(
        db,
        (trx) => claimRoundToMeasure(trx, skipped),
        async (trx, row) => {
            const locked = await loadLockedRound(trx, row)
            await saveRound(trx, locked, locked.round, now)
        },
    )
}
