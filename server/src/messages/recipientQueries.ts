import type { Named } from '@wardline/domain/api/fields'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { isInConversation } from '../db/sql/conversations.ts'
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
            select unnest(case when patroller_id is null then assignee_ids else patroller_id || co_patroller_ids end), true, false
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

type NewMessageRow = Pick<
    MessageRow,
    | 'id'
    | 'org_id'
    | 'sender_id'
    | 'from_desk'
    | 'at'
    | 'received_at'
    | 'time_unverified'
>

/** The reader's unresolved emergency. It takes neither a colleague's message nor one that waited in an outbox from before it. */
function liveEmergencyId(
    message: NewMessageRow,
    userId: string,
): RawBuilder<string | null> | null {
    if (!message.from_desk && message.sender_id !== userId) return null
    return sql`(select id from alerts
        where org_id = ${message.org_id} and patroller_id = ${userId} and type = 'emergency' and status <> 'resolved'
            and (${message.from_desk || message.time_unverified} or raised_at <= ${message.at}))`
}

/** Only the desk's messages wait to be read by a patroller. */
export async function insertReaders(
    db: Db,
    message: NewMessageRow,
    userIds: readonly string[],
    alertId: string | undefined,
): Promise<void> {
    if (userIds.length === 0) return
    await db
        .insertInto('message_readers')
        .values(
            userIds.map((userId) => ({
                message_id: message.id,
                user_id: userId,
                alert_id: alertId ?? liveEmergencyId(message, userId),
                received_at: message.received_at,
                read_at: message.from_desk ? null : message.received_at,
            })),
        )
        .execute()
}

/** A thread's messages, up to the one with this `seq`. */
export interface ReadRange {
    readonly threadId: string
    readonly seq: number
    /** Takes this emergency's conversation in place of the thread. */
    readonly alertId?: string
}

interface ReadMessage {
    readonly id: string
    /** The patroller to notify. */
    readonly userId: string
}

/** Marks messages as read, by the desk as a whole or by one patroller. Returns those that were unread. */
export async function markReadUpTo(
    db: Db,
    reader: Member,
    range: ReadRange,
    now: Date,
): Promise<ReadMessage[]> {
    const within = range.alertId
        ? isInConversation(range.alertId)
        : sql`thread_id = ${range.threadId}`
    const earlier = sql<boolean>`org_id = ${reader.orgId} and ${within} and seq <= ${range.seq}`
    const update =
        reader.role === 'patroller'
            ? sql<ReadMessage>`
                update message_readers set read_at = ${now}
                where user_id = ${reader.id} and read_at is null and message_id in (select id from messages where ${earlier})
                returning message_id as id, user_id as "userId"`
            : sql<ReadMessage>`
                update messages set read_at = ${now}
                where ${earlier} and not from_desk and read_at is null
                returning id, sender_id as "userId"`
    return (await update.execute(db)).rows
}
