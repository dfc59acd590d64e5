import type { Attempt, Round } from '@wardline/domain/rounds/schemas'
import { type Insertable, type NotNull, sql } from 'kysely'
import { toTimingColumns } from '../db/columns.ts'
import type { Db } from '../db/database.ts'
import type { Tables } from '../db/tables.ts'

export async function insertIssued(
    db: Db,
    userId: string,
    rounds: readonly Round[],
): Promise<void> {
    if (rounds.length === 0) return
    await db
        .insertInto('issued_rounds')
        .values(
            rounds.map(({ id, itineraryId }) => ({
                round_id: id,
                user_id: userId,
                itinerary_id: itineraryId,
            })),
        )
        .onConflict((conflict) => conflict.doNothing())
        .execute()
}

export async function wasIssued(
    db: Db,
    copy: Tables['issued_rounds'],
): Promise<boolean> {
    const row = await db
        .selectFrom('issued_rounds')
        .select('round_id')
        .where((eb) => eb.and(copy))
        .executeTakeFirst()
    return row !== undefined
}

/** An itinerary of this round that went to the patroller's phone: the present one, if that did. */
export async function selectIssuedItinerary(
    db: Db,
    round: Round,
    userId: string,
): Promise<string> {
    const row = await db
        .selectFrom('issued_rounds')
        .select('itinerary_id')
        .where((eb) => eb.and({ round_id: round.id, user_id: userId }))
        .orderBy((eb) => eb('itinerary_id', '=', round.itineraryId), 'desc')
        .executeTakeFirstOrThrow()
    return row.itinerary_id
}

/** False where the step is stored already, as is any second Start by one patroller. */
export async function insertStep(
    db: Db,
    step: Insertable<Tables['round_steps']>,
): Promise<boolean> {
    const row = await db
        .insertInto('round_steps')
        .values(step)
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst()
    return row !== undefined
}

export function selectStart(
    db: Db,
    roundId: string,
    userId: string,
): Promise<{ itineraryId: string; at: Date } | undefined> {
    return db
        .selectFrom('round_steps')
        .select(['itinerary_id as itineraryId', 'at'])
        .where((eb) =>
            eb.and({ round_id: roundId, user_id: userId, kind: 'start' }),
        )
        .$narrowType<{ itineraryId: NotNull }>()
        .executeTakeFirst()
}

export function selectStoredAttempt(
    db: Db,
    attemptId: string,
): Promise<Pick<Tables['attempts'], 'round_id' | 'shortfalls'>> {
    return db
        .selectFrom('attempts')
        .select(['round_id', 'shortfalls'])
        .where('id', '=', attemptId)
        .executeTakeFirstOrThrow()
}

/** False where an attempt with this id is stored already. */
export async function insertAttempt(
    db: Db,
    roundId: string,
    attempt: Attempt,
): Promise<boolean> {
    const row = await db
        .insertInto('attempts')
        .values({
            id: attempt.id,
            round_id: roundId,
            checkpoint_id: attempt.checkpointId,
            user_id: attempt.by.id,
            outcome: attempt.outcome,
            shortfalls: attempt.shortfalls,
            methods: attempt.methods,
            tag_uid: attempt.tagUid,
            photo_id: attempt.photoId,
            position: attempt.position,
            distance_m: attempt.distanceM,
            skip_reason: attempt.skipReason,
            ...toTimingColumns(attempt),
        })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('id')
        .executeTakeFirst()
    return row !== undefined
}

/** Whether the checkpoint has had this tag at any time since then. */
export async function wasTagRegistered(
    db: Db,
    checkpointId: string,
    uid: string,
    since: Date,
): Promise<boolean> {
    const { rows } = await sql`
        select from checkpoint_revisions tagged
        where checkpoint_id = ${checkpointId} and nfc_uid = ${uid} and not exists (
            select from checkpoint_revisions
            where checkpoint_id = ${checkpointId} and created_at > tagged.created_at and created_at <= ${since})
    `.execute(db)
    return rows.length > 0
}
