import type { Message } from '@wardline/domain/messages/schemas'
import type { Insertable, Selectable, Updateable } from 'kysely'
import type { Member } from '../auth/admit.ts'
import type { Db } from '../platform/database.ts'
import { shownTo } from './accessQueries.ts'
import type { MessageTables } from './tables.ts'

type Messages = MessageTables['messages']
export type MessageRow = Selectable<Messages> & { sender_name: string }

export function messageOf(row: MessageRow): Message {
    return {
        id: row.id,
        threadId: row.thread_id,
        sender: { id: row.sender_id, name: row.sender_name },
        fromDesk: row.from_desk,
        body: row.body,
        photoId: row.photo_id,
        at: row.at.getTime(),
        receivedAt: row.received_at.getTime(),
        timeUnverified: row.time_unverified,
        editedAt: row.edited_at?.getTime() ?? null,
    }
}

type Which =
    | { readonly ids: readonly string[] }
    | {
          readonly threadId: string
          readonly reader: Member
          readonly beforeSeq: number | null
          readonly most: number | null
      }

/** Newest first, in the order of arrival. A thread's page leaves out what was deleted. */
export function selectMessages(db: Db, which: Which): Promise<MessageRow[]> {
    const query = db
        .selectFrom('messages')
        .innerJoin('users', 'users.id', 'sender_id')
        .selectAll('messages')
        .select('display_name as sender_name')
        .orderBy('seq', 'desc')
    if ('ids' in which)
        return query
            .where((row) =>
                row('messages.id', '=', row.fn.any(row.val(which.ids))),
            )
            .execute()
    return query
        .where('thread_id', '=', which.threadId)
        .where('seq', '<', which.beforeSeq ?? Number.MAX_SAFE_INTEGER)
        .where('deleted_at', 'is', null)
        .where(shownTo(which.reader))
        .limit(which.most)
        .execute()
}

export function lockMessage(
    db: Db,
    threadId: string,
    id: string,
): Promise<Selectable<Messages> | undefined> {
    return db
        .selectFrom('messages')
        .selectAll()
        .where('id', '=', id)
        .where('thread_id', '=', threadId)
        .forNoKeyUpdate()
        .executeTakeFirst()
}

/** Says whether the message is new. */
export async function insertMessageOnce(
    db: Db,
    row: Insertable<Messages>,
): Promise<boolean> {
    const { numInsertedOrUpdatedRows } = await db
        .insertInto('messages')
        .values(row)
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst()
    return numInsertedOrUpdatedRows === 1n
}

/** Says whether the change is new. */
export async function insertChangeOnce(
    db: Db,
    row: MessageTables['message_changes'],
): Promise<boolean> {
    const { numInsertedOrUpdatedRows } = await db
        .insertInto('message_changes')
        .values(row)
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst()
    return numInsertedOrUpdatedRows === 1n
}

export async function updateMessage(
    db: Db,
    id: string,
    change: Updateable<Messages>,
): Promise<void> {
    await db.updateTable('messages').set(change).where('id', '=', id).execute()
}

/** Marks the other side's messages as read, up to that one. Says whether any was unread. */
export async function markMessagesRead(
    db: Db,
    upTo: MessageRow,
    reader: Member,
    now: Date,
): Promise<boolean> {
    const { numUpdatedRows } = await db
        .updateTable('messages')
        .set({ read_at: now })
        .where('thread_id', '=', upTo.thread_id)
        .where('seq', '<=', upTo.seq)
        .where('from_desk', '=', reader.role === 'patroller')
        .where(shownTo(reader))
        .where('read_at', 'is', null)
        .executeTakeFirst()
    return numUpdatedRows > 0
}
