import type { Message } from '@wardline/domain/messages/schemas'
import { isLocked, wasSubmitted } from '@wardline/domain/rounds/transitions'
import {
    type Arrival,
    type Capture,
    timingOf,
} from '@wardline/domain/time/capture'
import type { Member } from '../auth/admit.ts'
import { announce } from '../live/announce.ts'
import { usablePhotos } from '../photos/operations.ts'
import { type Db, violates } from '../platform/database.ts'
import { found, Refusal } from '../platform/refusal.ts'
import { lockedRound } from '../rounds/access.ts'
import { noteContact } from '../tracking/contact.ts'
import { reachableThread } from './access.ts'
import { selectReaders } from './accessQueries.ts'
import {
    insertChangeOnce,
    insertMessageOnce,
    lockMessage,
    markMessagesRead,
    messageOf,
    selectMessages,
    updateMessage,
} from './queries.ts'
import { findThread } from './operations.ts'
import { selectThread, type ThreadRow, touchThread } from './threadQueries.ts'

interface QueuedWrite {
    readonly clientId: string
    readonly capture: Capture
    readonly arrival: Arrival
}

interface MessageAddress {
    readonly threadId: string
    readonly messageId: string
}

async function announceThread(
    db: Db,
    { orgId }: Member,
    thread: ThreadRow,
    messageId: string,
    newFrom: string | null,
): Promise<void> {
    const userIds = await selectReaders(db, messageId, thread.party_ids)
    await announce(
        db,
        { orgId, desks: true, userIds },
        { type: 'thread.changed', threadId: thread.id, newFrom },
    )
}

/** A new message is accepted however long ago its round ended, and without its photo if that never came. */
export function sendMessage(
    pool: Db,
    sender: Member,
    threadId: string,
    {
        clientId,
        capture,
        arrival,
        body,
        photoId,
    }: QueuedWrite & Pick<Message, 'body' | 'photoId'>,
): Promise<Message> {
    const { at, receivedAt, timeUnverified } = timingOf(capture, arrival)
    return pool.transaction().execute(async (db) => {
        const thread = await reachableThread(db, sender, threadId)
        const [known] = await selectMessages(db, { ids: [clientId] })
        if (!known) {
            const [photo = null] = await usablePhotos(
                db,
                sender,
                photoId ? [photoId] : [],
                thread.id,
            )
            if (thread.roundId === threadId && sender.role === 'patroller')
                await noteContact(
                    db,
                    await lockedRound(db, sender, thread.roundId),
                    sender,
                    receivedAt,
                )
            await touchThread(db, sender, thread, new Date(receivedAt))
            const isNew = await insertMessageOnce(db, {
                id: clientId,
                thread_id: thread.id,
                org_id: sender.orgId,
                sender_id: sender.id,
                from_desk: sender.role !== 'patroller',
                body,
                photo_id: photo,
                at: new Date(at),
                received_at: new Date(receivedAt),
                time_unverified: timeUnverified,
            })
            if (isNew)
                await announceThread(
                    db,
                    sender,
                    found(await selectThread(db, sender, thread)),
                    clientId,
                    sender.id,
                )
        }
        const [stored] = await selectMessages(db, { ids: [clientId] })
        if (stored?.sender_id !== sender.id || stored.thread_id !== thread.id)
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
function changeMessage(
    pool: Db,
    sender: Member,
    { threadId, messageId }: MessageAddress,
    { clientId, capture, arrival, body }: QueuedWrite & { body?: string },
): Promise<void> {
    const captured = timingOf(capture, arrival)
    const changing = pool.transaction().execute(async (db) => {
        const thread = await findThread(db, sender, threadId)
        const message = found(await lockMessage(db, thread.id, messageId))
        if (message.sender_id !== sender.id)
            throw new Refusal(403, 'notYourMessage')
        if (message.deleted_at && body === undefined) return
        // A clock that was set back proves nothing, and no change comes before its message.
        const at = new Date(
            captured.timeUnverified
                ? captured.receivedAt
                : Math.max(captured.at, message.at.getTime()),
        )
        const isNew = await insertChangeOnce(db, {
            id: clientId,
            message_id: messageId,
            body_before: message.body,
            at,
            received_at: new Date(captured.receivedAt),
        })
        if (!isNew) return
        if (message.deleted_at) throw new Refusal(404, 'notFound')
        requireUnlocked(thread, sender, at.getTime())
        await updateMessage(
            db,
            messageId,
            body === undefined ? { deleted_at: at } : { body, edited_at: at },
        )
        await announceThread(db, sender, thread, messageId, null)
    })
    // The trigger catches a round that ended after it was read here.
    return changing.catch((error: unknown) => {
        throw violates(error, 'messages_locked')
            ? new Refusal(409, 'threadLocked')
            : error
    })
}

export async function editMessage(
    db: Db,
    sender: Member,
    address: MessageAddress,
    edit: QueuedWrite & { body: string },
): Promise<Message> {
    await changeMessage(db, sender, address, edit)
    const [edited] = await selectMessages(db, { ids: [address.messageId] })
    return messageOf(found(edited))
}

export function deleteMessage(
    db: Db,
    sender: Member,
    address: MessageAddress,
    write: QueuedWrite,
): Promise<void> {
    return changeMessage(db, sender, address, write)
}

export function markThreadRead(
    pool: Db,
    reader: Member,
    { threadId, messageId }: MessageAddress,
    now: number,
): Promise<void> {
    return pool.transaction().execute(async (db) => {
        const thread = await findThread(db, reader, threadId)
        const named = await selectMessages(db, { ids: [messageId] })
        const upTo = found(named.find((one) => one.thread_id === thread.id))
        const isPatroller = reader.role === 'patroller'
        // A fellow assignee who looks in must not hide a message from the one who walks the round.
        if (isPatroller && !thread.party_ids.includes(reader.id)) return
        if (await markMessagesRead(db, upTo, reader, new Date(now)))
            await announceThread(db, reader, thread, messageId, null)
    })
}
