import type { Round } from '@wardline/domain/rounds/schemas'
import { sql, type Updateable } from 'kysely'
import type { Db } from '../db/database.ts'
import { type SkippedIds, isNotIn } from '../db/sql/dueRows.ts'
import type { Tables } from '../db/tables.ts'
import type { RoundRow } from '../db/tables/rounds.ts'
import type { Member } from '../db/tables/users.ts'

export type DueColumn = 'window_end' | 'late_alert_due_at'

export function claimOverdue(
    db: Db,
    due: DueColumn,
    now: Date,
    skipped: SkippedIds,
): Promise<RoundRow | undefined> {
    return db
        .selectFrom('rounds')
        .selectAll()
        .where('status', 'in', ['scheduled', 'in_progress'])
        .where('withdrawn_at', 'is', null)
        .where(due, '<=', now)
        .where(isNotIn(skipped, 'id', 'org_id'))
        .orderBy(due)
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst()
}

export async function countInProgress(
    db: Db,
    orgId: string,
    userId?: string,
): Promise<number> {
    const { count } = await db
        .selectFrom('rounds')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where('org_id', '=', orgId)
        .where('status', '=', 'in_progress')
        .$if(userId !== undefined, (query) =>
            query.where(
                sql<boolean>`${userId} = any(patroller_id || co_patroller_ids)`,
            ),
        )
        .where('withdrawn_at', 'is', null)
        .executeTakeFirstOrThrow()
    return count
}

/** Holds the patroller's other Starts back until the transaction ends, so that two at once cannot both find none. */
export async function selectUnfinished(
    db: Db,
    patroller: Member,
    startedBy: Date,
    now: Date,
): Promise<{ name: string } | undefined> {
    await sql`select pg_advisory_xact_lock(hashtext('start'), hashtext(${patroller.id}))`.execute(
        db,
    )
    return db
        .selectFrom('rounds')
        .innerJoin('itineraries', 'itineraries.id', 'itinerary_id')
        .select('name')
        .where('patroller_id', '=', patroller.id)
        .where('status', '=', 'in_progress')
        .where('started_at', '<=', startedBy)
        .where('window_end', '>', now)
        .executeTakeFirst()
}

export function lockRound(db: Db, roundId: string): Promise<RoundRow> {
    return db
        .selectFrom('rounds')
        .selectAll()
        .where('id', '=', roundId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow()
}

export function updateRound(
    db: Db,
    roundId: string,
    change: Updateable<Tables['rounds']>,
): Promise<RoundRow> {
    return db
        .updateTable('rounds')
        .set((eb) => ({ ...change, version: eb('version', '+', 1) }))
        .where('id', '=', roundId)
        .returningAll()
        .executeTakeFirstOrThrow()
}

export async function deleteVisitsOffItinerary(
    db: Db,
    { id, itineraryId }: Round,
): Promise<void> {
    await sql`
        delete from visits using itineraries
        where round_id = ${id} and itineraries.id = ${itineraryId} and revision_id is distinct from revision_ids[seq]
    `.execute(db)
}

export async function upsertVisits(
    db: Db,
    { id, itineraryId, progress, visits }: Round,
): Promise<void> {
    const attemptIds = visits.map(({ attempt }) => attempt?.id ?? null)
    await sql`
        insert into visits (round_id, seq, checkpoint_id, revision_id, status, attempt_id)
        select ${id}::uuid, seq, checkpoint_id, revision_id, status, attempt_id
        from itineraries,
            unnest(revision_ids, ${progress}::text[], ${attemptIds}::uuid[])
                with ordinality as stop (revision_id, status, attempt_id, seq)
            join checkpoint_revisions revision on revision.id = revision_id
        where itineraries.id = ${itineraryId}
        on conflict (round_id, seq) do update set status = excluded.status, attempt_id = excluded.attempt_id
            where visits.status <> excluded.status
    `.execute(db)
}

/** Everyone who is walking one of the plan's rounds. */
export async function selectWalkerIds(
    db: Db,
    orgId: string,
    planId: string,
): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
        select distinct unnest(patroller_id || co_patroller_ids) as id from rounds
        where org_id = ${orgId} and plan_id = ${planId} and status = 'in_progress' and withdrawn_at is null
    `.execute(db)
    return rows.map(({ id }) => id)
}
