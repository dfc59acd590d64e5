import {
    type Conversation,
    MAX_LIVE_MESSAGES,
} from '@wardline/domain/messages/conversation'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { conversationMessagesJson } from '../db/sql/conversations.ts'
import { epochMs } from '../db/sql/json.ts'

export interface ConversationRow extends Pick<
    Conversation,
    'id' | 'version' | 'messages'
> {
    readonly patrollerId: string
    readonly resolvedAt: number | null
}

async function selectWithIds(
    db: Db,
    alertIds: RawBuilder<unknown>,
): Promise<ConversationRow[]> {
    const { rows } = await sql<ConversationRow>`
        select alerts.id, conversations.version, patroller_id as "patrollerId", ${epochMs('resolved_at')} as "resolvedAt",
            ${conversationMessagesJson(MAX_LIVE_MESSAGES)} as messages
        from conversations join alerts on alerts.id = alert_id
        where alert_id = any(${alertIds})
    `.execute(db)
    return rows
}

export function selectConversations(
    db: Db,
    alertIds: readonly string[],
): Promise<ConversationRow[]> {
    return selectWithIds(db, sql`${alertIds}`)
}

/** Those of unresolved emergencies, and any with a message since that time which the desk has not seen. */
export function selectDeskConversations(
    db: Db,
    orgId: string,
    unseenSince: Date,
): Promise<ConversationRow[]> {
    return selectWithIds(
        db,
        sql`array(
            select id from alerts where org_id = ${orgId} and type = 'emergency' and status <> 'resolved'
            union
            select alert_id from messages join message_readers on message_id = messages.id and user_id = sender_id
            where org_id = ${orgId} and not from_desk and messages.read_at is null and deleted_at is null
                and messages.received_at > ${unseenSince})`,
    )
}

/** That of each patroller's latest emergency. */
export function selectLatestConversations(
    db: Db,
    patrollerIds: readonly string[],
): Promise<ConversationRow[]> {
    return selectWithIds(
        db,
        sql`array(
            select (select id from alerts where type = 'emergency' and patroller_id = patroller order by seq desc limit 1)
            from unnest(${patrollerIds}::uuid[]) patroller)`,
    )
}

/** Locks the conversations that have these messages and raises their versions. Returns their ids. */
export async function touchConversations(
    db: Db,
    messageIds: readonly string[],
): Promise<string[]> {
    const { rows } = await sql<{ alert_id: string }>`
        insert into conversations
        select distinct alert_id from message_readers where message_id = any(${messageIds}) and alert_id is not null order by 1
        on conflict (alert_id) do update set version = conversations.version + 1
        returning alert_id
    `.execute(db)
    return rows.map((row) => row.alert_id)
}

export async function selectAlertIdOfPress(
    db: Db,
    pressId: string,
): Promise<string | undefined> {
    const press = await db
        .selectFrom('sos_presses')
        .select('alert_id')
        .where('id', '=', pressId)
        .executeTakeFirst()
    return press?.alert_id
}
