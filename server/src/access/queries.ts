import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { isMessageVisible, isRoundAccessible } from '../db/sql/access.ts'
import type { ThreadRef } from '../db/tables/messages.ts'
import type { RoundRow } from '../db/tables/rounds.ts'
import type { Member } from '../db/tables/users.ts'

// Rounds are locked FOR NO KEY UPDATE, which lets an SOS that refers to one be stored without waiting.

export function selectAccessibleRound(
    db: Db,
    member: Member,
    roundId: string,
    { lock }: { lock: boolean },
): Promise<RoundRow | undefined> {
    return db
        .selectFrom('rounds')
        .selectAll()
        .where('id', '=', roundId)
        .where('org_id', '=', member.orgId)
        .$if(member.role === 'patroller', (query) =>
            query.where(isRoundAccessible(member.id)),
        )
        .$if(lock, (query) => query.forNoKeyUpdate())
        .executeTakeFirst()
}

export function selectRoundInProgress(
    db: Db,
    patrollerId: string,
): Promise<RoundRow | undefined> {
    return db
        .selectFrom('rounds')
        .selectAll()
        .where(
            // The test for an empty list lets the partial index be used.
            sql<boolean>`(patroller_id = ${patrollerId}
                or (co_patroller_ids <> '{}' and co_patroller_ids @> array[${patrollerId}::uuid]))`,
        )
        .where('status', '=', sql.lit('in_progress'))
        .orderBy('started_at', 'desc')
        .executeTakeFirst()
}

/** The thread, if it has such a message that the member can see. */
export function selectThreadWithMessage(
    db: Db,
    member: Member,
    filter: { thread_id: string; photo_id?: string },
): Promise<ThreadRef | undefined> {
    return db
        .selectFrom('messages')
        .innerJoin('threads', 'threads.id', 'thread_id')
        .select(['threads.id', 'round_id as roundId'])
        .where('threads.org_id', '=', member.orgId)
        .where((eb) => eb.and(filter))
        .where(isMessageVisible(member))
        .limit(1)
        .executeTakeFirst()
}

export function selectThreadByPress(
    db: Db,
    member: Member,
    pressId: string,
): Promise<ThreadRef | undefined> {
    return db
        .selectFrom('sos_presses')
        .innerJoin('alerts', 'alerts.id', 'alert_id')
        .select(({ fn }) => [
            fn.coalesce('round_id', 'alerts.id').as('id'),
            'round_id as roundId',
        ])
        .where('sos_presses.id', '=', pressId)
        .where('org_id', '=', member.orgId)
        .$if(member.role === 'patroller', (query) =>
            query.where('patroller_id', '=', member.id),
        )
        .executeTakeFirst()
}
