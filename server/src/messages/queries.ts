import type { Named } from '@wardline/domain/api/fields'
import type { Message } from '@wardline/domain/messages/schemas'
import {
    type Insertable,
    type Selectable,
    type SelectQueryBuilder,
    sql,
    type Updateable,
} from 'kysely'
import type { Db } from '../db/database.ts'
import { isMessageAccessible } from '../db/sql/access.ts'
import { isInConversation } from '../db/sql/conversations.ts'
import type { Tables } from '../db/tables.ts'
import type { Member } from '../db/tables/users.ts'

type Messages = Tables['messages']
export type MessageRow = Selectable<Messages> & {
    sender_name: string
    readers: Named[]
}

/** With its body and photo, even once it is deleted. */
export function toStoredMessage(row: MessageRow): Message {
    return {
        id: row.id,
        threadId: row.thread_id,
        sender: { id: row.sender_id, name: row.sender_name },
        fromDesk: row.from_desk,
        recipients: row.readers.filter(({ id }) => id !== row.sender_id),
        body: row.body,
        photoId: row.photo_id,
        at: row.at.getTime(),
        receivedAt: row.received_at.getTime(),
        timeUnverified: row.time_unverified,
        editedAt: row.edited_at?.getTime() ?? null,
        deletedAt: row.deleted_at?.getTime() ?? null,
    }
}

export function toMessage(row: MessageRow): Message {
    return toStoredMessage(
        row.deleted_at ? { ...row, body: '', photo_id: null } : row,
    )
}

const READERS = sql<Named[]>`array(
    select jsonb_build_object('id', id, 'name', display_name) from message_readers join users on id = user_id
    where message_id = messages.id order by display_name, id)`

/** Newest first, in the order of arrival. */
function accessibleMessages(
    db: Db,
    member: Member,
): SelectQueryBuilder<Tables, 'messages' | 'users', MessageRow> {
    return db
        .selectFrom('messages')
        .innerJoin('users', 'users.id', 'sender_id')
        .selectAll('messages')
        .select(['display_name as sender_name', READERS.as('readers')])
        .where(isMessageAccessible(member))
        .orderBy('seq', 'desc')
}

export function selectMessages(
    db: Db,
    member: Member,
    ids: readonly string[],
): Promise<MessageRow[]> {
    return accessibleMessages(db, member)
        .where((row) => row('messages.id', '=', row.fn.any(row.val(ids))))
        .execute()
}

export function selectConversationMessage(
    db: Db,
    member: Member,
    alertId: string,
    id: string,
): Promise<MessageRow | undefined> {
    return accessibleMessages(db, member)
        .where('messages.id', '=', id)
        .where(isInConversation(alertId))
        .executeTakeFirst()
}

export function selectThreadMessages(
    db: Db,
    member: Member,
    threadId: string,
    {
        withDeleted,
        beforeSeq,
        limit,
    }: { withDeleted: boolean; beforeSeq?: number; limit?: number },
): Promise<MessageRow[]> {
    return accessibleMessages(db, member)
        .where('thread_id', '=', threadId)
        .where('seq', '<', beforeSeq ?? Number.MAX_SAFE_INTEGER)
        .$if(!withDeleted, (query) => query.where('deleted_at', 'is', null))
        .limit(limit ?? null)
        .execute()
}

/** Oldest first. A deletion is stored as a change too, and is left out. */
export function selectEdits(
    db: Db,
    threadId: string,
): Promise<Tables['message_changes'][]> {
    return db
        .selectFrom('message_changes as change')
        .innerJoin('messages', 'messages.id', 'message_id')
        .selectAll('change')
        .where('thread_id', '=', threadId)
        .where(
            sql<boolean>`(change.at, body_before) is distinct from (deleted_at, body)`,
        )
        .orderBy('change.received_at')
        .orderBy('change.at')
        .execute()
}

export function lockMessage(
    db: Db,
    member: Member,
    threadId: string,
    id: string,
): Promise<MessageRow | undefined> {
    return accessibleMessages(db, member)
        .where('messages.id', '=', id)
        .where('thread_id', '=', threadId)
        .forNoKeyUpdate('messages')
        .executeTakeFirst()
}

export async function insertMessage(
    db: Db,
    row: Insertable<Messages>,
): Promise<void> {
    await db.insertInto('messages').values(row).execute()
}

export async function insertChange(
    db: Db,
    row: Tables['message_changes'],
): Promise<void> {
    await db.insertInto('message_changes').values(row).execute()
}

export async function updateMessage(
    db: Db,
    id: string,
    change: Updateable<Messages>,
): Promise<void> {
    await db.updateTable('messages').set(change).where('id', '=', id).execute()
}
