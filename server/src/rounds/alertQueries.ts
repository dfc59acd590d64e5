import type { Db } from '../db/database.ts'
import { type SkippedIds, isNotIn } from '../db/sql/dueRows.ts'
import type { LateSyncRow } from '../db/tables/lateSyncs.ts'
import type { RoundRow } from '../db/tables/rounds.ts'

export async function upsertLateSync(db: Db, row: LateSyncRow): Promise<void> {
    await db
        .insertInto('late_syncs')
        .values(row)
        .onConflict((conflict) => conflict.column('round_id').doUpdateSet(row))
        .execute()
}

/** Locks the round, as a step does before it touches `late_syncs`. */
export function claimLateSync(
    db: Db,
    now: Date,
    skipped: SkippedIds,
): Promise<RoundRow | undefined> {
    return db
        .selectFrom('late_syncs')
        .innerJoin('rounds', 'rounds.id', 'round_id')
        .selectAll('rounds')
        .where('due_at', '<=', now)
        .where(isNotIn(skipped, 'round_id', 'org_id'))
        .limit(1)
        .forNoKeyUpdate('rounds')
        .skipLocked()
        .executeTakeFirst()
}

/** False where another process has taken it, or a step has put it off, since it was read. */
export async function deleteDueLateSync(
    db: Db,
    roundId: string,
    now: Date,
): Promise<boolean> {
    const { numDeletedRows } = await db
        .deleteFrom('late_syncs')
        .where('round_id', '=', roundId)
        .where('due_at', '<=', now)
        .executeTakeFirst()
    return numDeletedRows > 0
}
