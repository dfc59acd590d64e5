import { isMostlySkipped } from '@wardline/domain/alerts/disproof'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { Timing } from '@wardline/domain/time/capture'
import { raiseAlert, resolveDisproved } from '../alerts/operations.ts'
import type { Db } from '../db/database.ts'
import type { SkippedIds } from '../db/sql/dueRows.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { type Fired, fireNext } from '../platform/sweeper.ts'
import { findLastPosition } from '../tracking/operations.ts'
import {
    claimLateSync,
    deleteDueLateSync,
    upsertLateSync,
} from './alertQueries.ts'
import {
    BACKLOG_GRACE,
    hasResultChanged,
    loadLockedRound,
} from './operations.ts'
import { raiseEndAlert } from './overdueOperations.ts'

interface ReviewedStep {
    readonly db: Db
    /** As it was before the step. */
    readonly round: Round
    readonly patroller: Member
    readonly timing: Timing
    readonly now: number
}

/** Brings the round's alerts in line with what a step has made of it. */
export async function reviewAlerts(
    { db, round: before, patroller, timing, now }: ReviewedStep,
    round: Round,
): Promise<void> {
    if (!hasResultChanged(before, round)) return
    await resolveDisproved(db, round, now)
    // A round that syncs after its window is incomplete until its last step arrives, so its alert waits for a pause.
    if (round.status === 'incomplete')
        await upsertLateSync(db, {
            round_id: round.id,
            due_at: new Date(now + BACKLOG_GRACE),
        })
    if (isMostlySkipped(round))
        await raiseAlert(
            db,
            {
                orgId: patroller.orgId,
                roundId: round.id,
                patrollerId: patroller.id,
                facts: {
                    type: 'mostly_skipped',
                    checkpointCount: round.progress.length,
                },
                onceKey: round.id,
                raisedAt: timing.at,
                position: await findLastPosition(db, round.id),
            },
            now,
        )
}

/** Raises the alert of a round that is still incomplete once its late steps have stopped coming. */
export function sweepLateSyncs(
    { db }: Context,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    return fireNext(
        db,
        (trx) => claimLateSync(trx, new Date(now), skipped),
        async (trx, row) => {
            if (await deleteDueLateSync(trx, row.id, new Date(now)))
                await raiseEndAlert(trx, await loadLockedRound(trx, row), now)
        },
    )
}
