import type { AlertFacts } from '@wardline/domain/alerts/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import {
    applyWindowEnd,
    getGapEnd,
    isSettled,
} from '@wardline/domain/rounds/transitions'
import { MINUTE } from '@wardline/domain/time/units'
import { raiseAlert } from '../alerts/operations.ts'
import { type Failed, fireNext } from '../deadlines/rows.ts'
import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import { lastPosition, takeRoundToMeasure } from '../tracking/operations.ts'
import {
    claimOverdue,
    type DueColumn,
    lockRound,
    updateRound,
} from './queries.ts'
import { announceRound, type Held, hold, saveRound } from './saving.ts'

/** The moment that was missed tells one such alert from the next. */
async function raiseOverdue(
    db: Db,
    { row, round }: Held,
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
            position: await lastPosition(db, row.id),
        },
        now,
    )
}

/** Raises the one alert of the gap that the round is in. */
export async function raiseLateCheckpoint(
    db: Db,
    held: Held,
    now: number,
): Promise<void> {
    const { maxGapMin, visits } = held.round
    const dueAt = getGapEnd(held.round)
    const next = visits.find((visit) => !isSettled(visit))
    if (dueAt === null || !next) return
    const facts: AlertFacts = {
        type: 'late_checkpoint',
        checkpointName: next.checkpoint.name,
        maxGapMin,
        since: dueAt - maxGapMin * MINUTE,
    }
    await raiseOverdue(db, held, facts, dueAt, now)
}

function factsOfEnding({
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
export async function raiseEnding(
    db: Db,
    held: Held,
    now: number,
): Promise<void> {
    const facts = factsOfEnding(held.round)
    if (facts) await raiseOverdue(db, held, facts, held.round.windowEnd, now)
}

async function fireLateCheckpoint(
    db: Db,
    held: Held,
    now: number,
): Promise<Held> {
    const dueAt = held.row.late_alert_due_at
    if (dueAt === null || dueAt.getTime() > now) return held
    await raiseLateCheckpoint(db, held, now)
    const row = await updateRound(db, held.row.id, { late_alert_due_at: null })
    const fired = { row, round: { ...held.round, version: row.version } }
    await announceRound(db, fired)
    return fired
}

async function fireWindowEnd(db: Db, held: Held, now: number): Promise<Held> {
    const ended = applyWindowEnd(held.round, now)
    if (ended === held.round || held.row.withdrawn_at !== null) return held
    await raiseEnding(db, { ...held, round: ended }, now)
    return saveRound(db, held, ended, now)
}

/** Brings a round up to the present. Every step begins with this, so it does not matter whether the sweeper came first. */
export async function fireOverdue(
    db: Db,
    held: Held,
    now: number,
): Promise<Held> {
    return fireWindowEnd(db, await fireLateCheckpoint(db, held, now), now)
}

/** One round to a transaction, which then cannot deadlock with a group of track batches. */
export function sweepOverdue(
    { db }: Context,
    due: DueColumn,
    now: number,
    failed: Failed,
): Promise<number> {
    return fireNext(
        db,
        (trx) => claimOverdue(trx, due, new Date(now), failed),
        async (trx, row) => fireOverdue(trx, await hold(trx, row), now),
    )
}

export function measureLateTrack(
    { db }: Context,
    now: number,
    failed: Failed,
): Promise<number> {
    return fireNext(
        db,
        (trx) => takeRoundToMeasure(trx, failed),
        async (trx, { id }) => {
            const held = await hold(trx, await lockRound(trx, id))
            await saveRound(trx, held, held.round, now)
        },
    )
}
