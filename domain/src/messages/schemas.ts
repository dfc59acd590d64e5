import { z } from 'zod'
import { id, instant, named, multilineText } from '../api/fields.ts'
import { timing } from '../time/capture.ts'
import { siteClock } from '../time/siteClock.ts'

export const MAX_MESSAGE_LENGTH = 500
export const messageBody = multilineText(1, MAX_MESSAGE_LENGTH)

/** Its id is the `clientId` that it was sent with, unless someone else's message had that. */
export const message = timing.extend({
    id,
    threadId: id,
    sender: named,
    fromDesk: z.boolean(),
    /** The patrollers that it went to. The desk has every message. */
    recipients: z.array(named).default([]),
    body: z.string(),
    photoId: id.nullable(),
    editedAt: instant.nullable(),
    /** A deleted message keeps its place. Only the round's record still has its body and photo. */
    deletedAt: instant.nullable().default(null),
})
export type Message = z.infer<typeof message>

/** A message on a round's record, with the text that each edit replaced, oldest first. */
export const recordedMessage = message.extend({
    edits: z
        .array(z.object({ at: instant, bodyBefore: z.string() }))
        .default([]),
})
export type RecordedMessage = z.infer<typeof recordedMessage>

/** A thread has the id of its round, or of its emergency where that was raised outside a round. */
export const thread = z.object({
    id,
    /** Null for an emergency's own thread. */
    roundName: z.string().nullable(),
    siteName: z.string().nullable(),
    patroller: named.nullable(),
    clock: siteClock,
    /** When the round ended or the emergency was resolved. Nothing can be edited or deleted after it. */
    lockedAt: instant.nullable(),
    unread: z.int(),
    latest: message.nullable(),
})
export type Thread = z.infer<typeof thread>

export const recipients = z.object({
    /** The patrollers who get a message that the caller writes now. */
    usual: z.array(named),
    /** For the desk: those who had a part in the thread, and get a message only where it names them. */
    former: z.array(named),
})
export type Recipients = z.infer<typeof recipients>
