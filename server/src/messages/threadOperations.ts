import {
    instantInQuery,
    type Page,
    PAGE_SIZE,
} from '@wardline/domain/api/fields'
import type {
    Message,
    Recipients,
    RecordedMessage,
    Thread,
} from '@wardline/domain/messages/schemas'
import { getSiteClock } from '@wardline/domain/time/zones'
import { z } from 'zod'
import { getAccessibleThread } from '../access/operations.ts'
import { toNamed } from '../db/columns.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import { formatCursor, parseCursor } from '../platform/cursor.ts'
import { orNotFound } from '../platform/httpError.ts'
import {
    selectEdits,
    selectMessages,
    selectThreadMessages,
    toMessage,
    toStoredMessage,
} from './queries.ts'
import { getRecipients } from './recipientOperations.ts'
import {
    selectThread,
    selectThreads,
    selectUnreadCount,
    type ThreadRow,
} from './threadQueries.ts'

const serial = z.coerce.number().int().min(1)
const messageCursor = z.tuple([serial]).transform(([seq]) => seq)
const threadCursor = z
    .tuple([instantInQuery, serial])
    .transform(([at, seq]) => ({ at: new Date(at), seq }))

async function toThreads(
    db: Db,
    member: Member,
    rows: ThreadRow[],
): Promise<Thread[]> {
    const ids = rows.flatMap((row) => row.latest_id ?? [])
    const latest = (await selectMessages(db, member, ids)).map(toMessage)
    return rows.map((row) => ({
        id: row.id,
        roundName: row.round_name,
        siteName: row.site_name,
        patroller: toNamed(row.patroller_id, row.patroller_name),
        clock: getSiteClock(row.time_zone, row.began_at.getTime()),
        lockedAt: row.ended_at?.getTime() ?? null,
        unread: row.unread,
        latest: latest.find(({ id }) => id === row.latest_id) ?? null,
    }))
}

export async function getThreadRow(
    db: Db,
    member: Member,
    threadId: string,
): Promise<ThreadRow> {
    return orNotFound(
        await selectThread(
            db,
            member,
            await getAccessibleThread(db, member, threadId),
        ),
    )
}

export async function listThreads(
    db: Db,
    member: Member,
    cursor: string | undefined,
): Promise<Page<Thread>> {
    const rows = await selectThreads(
        db,
        member,
        parseCursor(threadCursor, cursor),
        PAGE_SIZE + 1,
    )
    const more = rows.splice(PAGE_SIZE).length > 0
    const last = rows.at(-1)
    return {
        items: await toThreads(db, member, rows),
        next:
            more && last?.latest_at
                ? formatCursor(last.latest_at.getTime(), last.latest_seq)
                : null,
    }
}

export async function getThread(
    db: Db,
    member: Member,
    threadId: string,
    { cursor, include }: { cursor?: string; include?: 'deleted' },
): Promise<{
    thread: Thread
    messages: Page<Message>
    recipients: Recipients
}> {
    const row = await getThreadRow(db, member, threadId)
    const [thread] = await toThreads(db, member, [row])
    const rows = await selectThreadMessages(db, member, row.id, {
        withDeleted: include === 'deleted',
        beforeSeq: parseCursor(messageCursor, cursor),
        limit: PAGE_SIZE + 1,
    })
    const more = rows.splice(PAGE_SIZE).length > 0
    return {
        thread: orNotFound(thread),
        recipients: await getRecipients(db, member, row),
        messages: {
            items: rows.map(toMessage),
            next: more ? String(rows.at(-1)?.seq) : null,
        },
    }
}

export function countUnread(db: Db, member: Member): Promise<number> {
    return selectUnreadCount(db, member)
}

/** Oldest first, the deleted ones too. The caller has already checked access to the round. */
export async function listRecordedMessages(
    db: Db,
    reader: Member,
    threadId: string,
): Promise<RecordedMessage[]> {
    const rows = await selectThreadMessages(db, reader, threadId, {
        withDeleted: true,
    })
    const edits = await selectEdits(db, threadId)
    return rows.toReversed().map((row) => ({
        ...toStoredMessage(row),
        edits: edits
            .filter((edit) => edit.message_id === row.id)
            .map((edit) => ({
                at: edit.at.getTime(),
                bodyBefore: edit.body_before,
            })),
    }))
}
