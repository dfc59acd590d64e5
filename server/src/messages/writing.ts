import type { Message } from '@wardline/domain/messages/schemas'
import { isLocked, wasSubmitted } from '@wardline/domain/rounds/transitions'
import {
    type Arrival,
    type Capture,
    toTiming,
} from '@wardline/domain/time/capture'
import type { Member } from '../auth/admit.ts'
import { announce } from '../live/announce.ts'
import { usablePhotos } from '../photos/operations.ts'
import { claimId, recordIdOf } from '../platform/clientIds.ts'
import { type Db, violates } from '../db/database.ts'
import { orNotFound, Refusal } from '../platform/httpError.ts'
import { roundIfReachable } from '../rounds/access.ts'
import { noteContact } from '../tracking/contact.ts'
import { reachableThread, type ReachedThread } from './access.ts'
import { findThread } from './operations.ts'
import {
    insertChange,
    insertMessage,
    lockMessage,
    messageOf,
    selectMessages,
    updateMessage,
} from './queries.ts'
import { insertReaders, markReadUpTo } from './readerQueries.ts'
import { readersOfNew } from './recipients.ts'
import { type ThreadRow, touchThread } from './threadQueries.ts'

interface QueuedWrite {
    readonly clientId: string
    readonly capture: Capture
    readonly arrival: Arrival
}

interface MessageAddress {
    readonly threadId: string
    readonly messageId: string
}

interface NewMessage extends QueuedWrite, Pick<Message, 'body' | 'photoId'> {
    readonly recipientIds?: string[]
}

function announceThread(
    db: Db,
    { orgId }: Member,
    threadId: string,
    userIds: readonly string[],
    newFrom: string | null = null,
): Promise<void> {
    return announce(
        db,
        { orgId, desks: true, userIds },
        { type: 'thread.changed', threadId, newFrom },
    )
}

async function storeMessage(
    db: Db,
    sender: Member,
    thread: ReachedThread,
    id: string,
    { capture, arrival, body, photoId, recipientIds }: NewMessage,
): Promise<void> {
    const { at, receivedAt, timeUnverified } = toTiming(capture, arrival)
    const [photo = null] = await usablePhotos(
        db,
        sender,
        photoId ? [photoId] : [],
        thread.id,
    )
    const readers = await readersOfNew(db, sender, thread, { at, recipientIds })
    const message = {
        id,
        thread_id: thread.id,
        org_id: sender.orgId,
        sender_id: sender.id,
        from_desk: sender.role !== 'patroller',
        body,
        photo_id: photo,
        at: new Date(at),
        received_at: new Date(receivedAt),
        time_unverified: timeUnverified,
    }
    await touchThread(db, sender.orgId, thread, message.received_at)
    await insertMessage(db, message)
    await insertReaders(db, message, readers)
    await announceThread(db, sender, thread.id, readers, sender.id)
}

/** A new message is accepted however long ago its round ended, and without its photo if that never came. */
export function sendMessage(
    pool: Db,
    sender: Member,
    threadId: string,
    message: NewMessage,
): Promise<Message> {
    const { clientId, arrival } = message
    return pool.transaction().execute(async (db) => {
        const thread = await reachableThread(db, sender, threadId)
        const { id, isNew } = await claimId(db, sender.id, 'messages', clientId)
        if (isNew) {
            // A message that names its thread by an SOS press waits for no lock on the round.
            const round =
                sender.role === 'patroller' &&
                (await roundIfReachable(db, sender, threadId, { lock: true }))
            if (round) await noteContact(db, round, sender, arrival.receivedAt)
            await storeMessage(db, sender, thread, id, message)
        }
        const [stored] = await selectMessages(db, sender, [id])
        if (stored?.thread_id !== thread.id)
            throw new Refusal(409, 'clientIdInUse')
        return messageOf(stored)
    })
}

function requireUnlocked(thread: ThreadRow, sender: Member, at: number): void {
    const ending = {
        endedAt: thread.ended_at?.getTime() ?? null,
        windowEnd: thread.window_end?.getTime() ?? Infinity,
    }
    // An outbox sends in order, so nothing that follows its own Submit was captured before it.
    const followsSubmit =
        thread.window_end &&
        wasSubmitted(ending) &&
        thread.patroller_id === sender.id
    if (followsSubmit || isLocked(ending, at))
        throw new Refusal(409, 'threadLocked')
}

/** Edits a message, or with no body deletes it. The lock is judged by when the change was captured. */
export function changeMessage(
    pool: Db,
    sender: Member,
    { threadId, messageId }: MessageAddress,
    { clientId, capture, arrival, body }: QueuedWrite & { body?: string },
): Promise<Message> {
    const captured = toTiming(capture, arrival)
    const changing = pool.transaction().execute(async (db) => {
        const thread = await findThread(db, sender, threadId)
        const id = await recordIdOf(db, sender.id, 'messages', messageId)
        const message = orNotFound(await lockMessage(db, sender, thread.id, id))
        if (message.sender_id !== sender.id)
            throw new Refusal(403, 'notYourMessage')
        if (message.deleted_at && body === undefined) return messageOf(message)
        const claim = await claimId(db, sender.id, 'message_changes', clientId)
        if (!claim.isNew) return messageOf(message)
        if (message.deleted_at) throw new Refusal(404, 'notFound')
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
        await announceThread(db, sender, thread.id, readers)
        return messageOf({ ...message, ...change })
    })
    // The trigger catches a round that ended after it was read here.
    return changing.catch((error: unknown) => {
        throw violates(error, 'messages_locked')
            ? new Refusal(409, 'threadLocked')
            : error
    })
}

export function markThreadRead(
    pool: Db,
    reader: Member,
    { threadId, messageId }: MessageAddress,
    now: number,
): Promise<void> {
    return pool.transaction().execute(async (db) => {
        const thread = await reachableThread(db, reader, threadId)
        const named = await selectMessages(db, reader, [messageId])
        const upTo = orNotFound(
            named.find((one) => one.thread_id === thread.id),
        )
        const concerned = await markReadUpTo(db, reader, upTo, new Date(now))
        if (concerned.length > 0)
            await announceThread(db, reader, thread.id, concerned)
    })
}
