import type { Message } from '@wardline/domain/messages/schemas'
import { isLocked, wasSubmitted } from '@wardline/domain/rounds/transitions'
import {
    type Arrival,
    type Capture,
    toTiming,
} from '@wardline/domain/time/capture'
import {
    findAccessibleRound,
    getAccessibleThread,
} from '../access/operations.ts'
import { hasDeskRole } from '../access/roles.ts'
import { claimId, resolveRecordId } from '../db/clientIds.ts'
import { type Db, violatesConstraint } from '../db/database.ts'
import type { ThreadRef } from '../db/tables/messages.ts'
import type { Member } from '../db/tables/users.ts'
import { filterUsablePhotos } from '../photos/operations.ts'
import { publish } from '../platform/events.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { recordContact } from '../tracking/contactOperations.ts'
import { publishConversations } from './conversationLiveOperations.ts'
import {
    insertChange,
    insertMessage,
    lockMessage,
    selectMessages,
    toMessage,
    updateMessage,
} from './queries.ts'
import { getReaderIds } from './recipientOperations.ts'
import {
    insertReaders,
    markReadUpTo,
    type ReadRange,
} from './recipientQueries.ts'
import { getThreadRow } from './threadOperations.ts'
import { type ThreadRow, touchThread } from './threadQueries.ts'

export interface QueuedWrite {
    readonly clientId: string
    readonly capture: Capture
    readonly arrival: Arrival
}

interface MessageRef {
    readonly threadId: string
    readonly messageId: string
}

interface NewMessage extends QueuedWrite, Pick<Message, 'body' | 'photoId'> {
    readonly recipientIds?: string[]
}

interface AddressedMessage extends Omit<NewMessage, 'recipientIds'> {
    readonly id: string
    readonly thread: ThreadRef
    readonly readerIds: readonly string[]
    /** The emergency that it was written in. With none, it joins that of any reader who has one unresolved. */
    readonly alertId?: string
}

function publishThreadChange(
    db: Db,
    { orgId }: Member,
    threadId: string,
    userIds: readonly string[],
    newFrom: string | null = null,
): Promise<void> {
    return publish(
        db,
        { orgId, desks: true, userIds },
        { type: 'thread.changed', threadId, newFrom },
    )
}

export async function storeMessage(
    db: Db,
    sender: Member,
    { id, thread, readerIds, alertId, ...written }: AddressedMessage,
): Promise<void> {
    const { capture, arrival, body, photoId } = written
    const { at, receivedAt, timeUnverified } = toTiming(capture, arrival)
    const [photo = null] = await filterUsablePhotos(
        db,
        sender,
        photoId ? [photoId] : [],
        thread.id,
    )
    const message = {
        id,
        thread_id: thread.id,
        org_id: sender.orgId,
        sender_id: sender.id,
        from_desk: hasDeskRole(sender),
        body,
        photo_id: photo,
        at: new Date(at),
        received_at: new Date(receivedAt),
        time_unverified: timeUnverified,
    }
    await touchThread(db, sender.orgId, thread, message.received_at)
    await insertMessage(db, message)
    await insertReaders(db, message, readerIds, alertId)
    await publishThreadChange(db, sender, thread.id, readerIds, sender.id)
    await publishConversations(db, sender.orgId, [id])
}

/** A new message is accepted however long ago its round ended, and without its photo if that never came. */
export function sendMessage(
    pool: Db,
    sender: Member,
    threadId: string,
    message: NewMessage,
): Promise<Message> {
    const { clientId, capture, arrival, recipientIds } = message
    return pool.transaction().execute(async (db) => {
        const thread = await getAccessibleThread(db, sender, threadId)
        const { id, isNew } = await claimId(db, sender.id, 'messages', clientId)
        if (isNew) {
            // A message that names its thread by an SOS press waits for no lock on the round.
            const round =
                sender.role === 'patroller' &&
                (await findAccessibleRound(db, sender, threadId, {
                    lock: true,
                }))
            const { at, receivedAt } = toTiming(capture, arrival)
            if (round) await recordContact(db, round, sender, receivedAt, at)
            const readerIds = await getReaderIds(db, sender, thread, {
                at,
                recipientIds,
            })
            await storeMessage(db, sender, {
                ...message,
                id,
                thread,
                readerIds,
            })
        }
        const [stored] = await selectMessages(db, sender, [id])
        if (stored?.thread_id !== thread.id)
            throw new HttpError(409, 'clientIdInUse')
        return toMessage(stored)
    })
}

function requireUnlocked(thread: ThreadRow, sender: Member, at: number): void {
    const ending = {
        endedAt: thread.ended_at?.getTime() ?? null,
        windowEnd: thread.window_end?.getTime() ?? Infinity,
    }
    // An outbox sends in order, so nothing that follows its own Submit was captured before it.
    // On a shared round, the Submit may be a colleague's.
    const followsSubmit =
        thread.window_end &&
        wasSubmitted(ending) &&
        !thread.is_shared &&
        thread.patroller_id === sender.id
    if (followsSubmit || isLocked(ending, at))
        throw new HttpError(409, 'threadLocked')
}

/** Edits a message, or with no body deletes it. Whether the thread is locked depends on when the change was captured. */
export function changeMessage(
    pool: Db,
    sender: Member,
    { threadId, messageId }: MessageRef,
    { clientId, capture, arrival, body }: QueuedWrite & { body?: string },
): Promise<Message> {
    const captured = toTiming(capture, arrival)
    const transaction = pool.transaction().execute(async (db) => {
        const thread = await getThreadRow(db, sender, threadId)
        const id = await resolveRecordId(db, sender.id, 'messages', messageId)
        const message = orNotFound(await lockMessage(db, sender, thread.id, id))
        if (message.sender_id !== sender.id)
            throw new HttpError(403, 'notYourMessage')
        if (message.from_desk) throw new HttpError(403, 'deskMessageFinal')
        if (message.deleted_at && body === undefined) return toMessage(message)
        const claim = await claimId(db, sender.id, 'message_changes', clientId)
        if (!claim.isNew) return toMessage(message)
        if (message.deleted_at) throw new HttpError(404, 'notFound')
        // A clock that was set back proves nothing, and no change comes before its message.
        const at = new Date(
            captured.timeUnverified
                ? captured.receivedAt
                : Math.max(captured.at, message.at.getTime()),
        )
        requireUnlocked(thread, sender, at.getTime())
        await insertChange(db, {
            id: claim.id,
            message_id: id,
            body_before: message.body,
            at,
            received_at: new Date(captured.receivedAt),
        })
        const change =
            body === undefined ? { deleted_at: at } : { body, edited_at: at }
        await updateMessage(db, id, change)
        const readers = message.readers.map((reader) => reader.id)
        await publishThreadChange(db, sender, thread.id, readers)
        await publishConversations(db, sender.orgId, [id])
        return toMessage({ ...message, ...change })
    })
    // The trigger catches a round that ended after it was read here.
    return transaction.catch((error: unknown) => {
        throw violatesConstraint(error, 'messages_locked')
            ? new HttpError(409, 'threadLocked')
            : error
    })
}

export async function markRead(
    db: Db,
    reader: Member,
    range: ReadRange,
    now: number,
): Promise<void> {
    const read = await markReadUpTo(db, reader, range, new Date(now))
    if (read.length === 0) return
    const userIds = new Set(read.map(({ userId }) => userId))
    await publishThreadChange(db, reader, range.threadId, [...userIds])
    await publishConversations(
        db,
        reader.orgId,
        read.map(({ id }) => id),
    )
}

export function markThreadRead(
    pool: Db,
    reader: Member,
    { threadId, messageId }: MessageRef,
    now: number,
): Promise<void> {
    return pool.transaction().execute(async (db) => {
        const thread = await getAccessibleThread(db, reader, threadId)
        const found = await selectMessages(db, reader, [messageId])
        const { seq } = orNotFound(
            found.find((message) => message.thread_id === thread.id),
        )
        await markRead(db, reader, { threadId: thread.id, seq }, now)
    })
}
