import type { Named } from '@wardline/domain/api/fields'
import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import type { ThreadRef } from '../db/tables/messages.ts'
import type { Member } from '../db/tables/users.ts'
import type { MessageRow } from './queries.ts'

export interface Participant extends Named {
    /** They walk the round, or are assigned to it while nobody does. */
    readonly isOnRound: boolean
    /** The thread is that of their emergency, or they have an unresolved one on its round. */
    readonly hasEmergency: boolean
}

/** The active patrollers who are on the thread's round, or have an alert or a message in it, by name. */
export async function selectParticipants(
    db: Db,
    orgId: string,
    { id, roundId }: ThreadRef,
): Promise<Participant[]> {
    const { rows } = await sql<Participant>`
        select users.id, display_name as name, bool_or(on_round) as "isOnRound", bool_or(emergency) as "hasEmergency"
        from (
            select unnest(case when patroller_id is null then assignee_ids else array[patroller_id] end), true, false
            from rounds where org_id = ${orgId} and id = ${roundId}
            union all
            select patroller_id, false, type = 'emergency' and (status <> 'resolved' or id = ${id})
            from alerts where org_id = ${orgId} and ${sql.ref(roundId ? 'round_id' : 'id')} = ${id}
            union all
            select user_id, false, false
            from messages join message_readers on message_id = messages.id where org_id = ${orgId} and thread_id = ${id}
        ) ties (user_id, on_round, emergency)
        join users on users.id = user_id and active and role = 'patroller'
        group by users.id
        order by name, users.id
    `.execute(db)
    return rows
}

/** Only the desk's messages wait to be read by a patroller. */
export async function insertReaders(
    db: Db,
    message: Pick<MessageRow, 'id' | 'from_desk' | 'received_at'>,
    userIds: readonly string[],
): Promise<void> {
    if (userIds.length === 0) return
    await db
        .insertInto('message_readers')
        .values(
            userIds.map((userId) => ({
                message_id: message.id,
                user_id: userId,
                received_at: message.received_at,
                read_at: message.from_desk ? null : message.received_at,
            })),
        )
        .execute()
}

/** Marks the thread as read up to that message, by the desk as a whole or by one patroller. Returns the patrollers to notify. */
export async function markReadUpTo(
    db: Db,
    reader: Member,
    upTo: MessageRow,
    now: Date,
): Promise<string[]> {
    const earlier = sql<boolean>`org_id = ${reader.orgId} and thread_id = ${upTo.thread_id} and seq <= ${upTo.seq}`
    const update =
        reader.role === 'patroller'
            ? sql<{ id: string }>`
                update message_readers set read_at = ${now}
                where user_id = ${reader.id} and read_at is null and message_id in (select id from messages where ${earlier})
                returning user_id as id`
            : sql<{ id: string }>`
                update messages set read_at = ${now}
                where ${earlier} and not from_desk and read_at is null
                returning sender_id as id`
    const { rows } = await update.execute(db)
    return [...new Set(rows.map(({ id }) => id))]
}
