import type { RecordedPause } from '@wardline/domain/reports/record'
import { getGapEnd, isPaused } from '@wardline/domain/rounds/transitions'
import type { Db } from '../db/database.ts'
import type { SkippedIds } from '../db/sql/dueRows.ts'
import type { Context } from '../platform/context.ts'
import { type Fired, fireNext } from '../platform/sweeper.ts'
import { loadLockedRound, type LockedRound, saveRound } from './operations.ts'
import { claimChangedPause, selectPauses } from './pauseQueries.ts'
import { updateRound } from './queries.ts'

/** Pauses follow from requests to help, whose changes never wait on a round's lock. This stores the deadlines that they give. */
export async function savePauses(
    db: Db,
    locked: LockedRound,
    now: number,
): Promise<LockedRound> {
    const { round } = locked
    await updateRound(db, round.id, { paused: isPaused(round) })
    return saveRound(db, locked, { ...round, nextDueAt: getGapEnd(round) }, now)
}

export function sweepPauses(
    { db }: Context,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    return fireNext(
        db,
        (trx) => claimChangedPause(trx, skipped),
        async (trx, row) =>
            savePauses(trx, await loadLockedRound(trx, row), now),
    )
}

export function listPauses(db: Db, roundId: string): Promise<RecordedPause[]> {
    return selectPauses(db, roundId)
}
