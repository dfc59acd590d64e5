import { z } from 'zod'
import { alert } from '../alerts/schemas.ts'
import { id, instant } from '../api/fields.ts'
import { errorReply } from '../api/problems.ts'
import { roundSummary } from '../rounds/schemas.ts'
import { SECOND } from '../time/units.ts'
import { livePosition } from '../tracking/schemas.ts'
import { liveRecord, snapshot } from './records.ts'

export const LIVE_PATH = '/api/live'

/** The server sends a heartbeat this often, and the client answers each, so a hidden tab needs no timer. */
export const HEARTBEAT_INTERVAL = 5 * SECOND
/** A socket with no frame for this long is treated as closed. */
export const HEARTBEAT_TIMEOUT = 12 * SECOND
/** The close code for a token that is unknown or revoked. After any other, reconnect. */
export const SIGNED_OUT_CLOSE_CODE = 4401
/** A desk's snapshot holds every unresolved emergency, and the newest routine alerts up to this many. */
export const MAX_SNAPSHOT_ROUTINE_ALERTS = 500

/** A desk that cannot be relied on to ring, such as a locked phone. It still gets every event, but is not counted. */
const away = z.boolean().optional()

export const clientFrame = z.discriminatedUnion('type', [
    z.object({ type: z.literal('hello'), token: z.string().max(200), away }),
    z.object({ type: z.literal('heartbeat'), away }),
    z.object({ type: z.literal('push.test') }),
])
export type ClientFrame = z.infer<typeof clientFrame>

export const serverFrame = z.discriminatedUnion('type', [
    /** Events may have been missed before it, so rounds and threads are read again. */
    snapshot.extend({ type: z.literal('snapshot'), now: instant }),
    z.object({ type: z.literal('heartbeat'), now: instant }),
    z.object({ type: z.literal('alert.created'), alert }),
    z.object({ type: z.literal('alert.updated'), alert }),
    z.object({ type: z.literal('record.updated'), record: liveRecord }),
    z.object({
        type: z.literal('position.updated'),
        positions: z.array(livePosition),
    }),
    z.object({ type: z.literal('round.updated'), round: roundSummary }),
    /** Rounds were planned, withdrawn or reassigned: read the list again. */
    z.object({ type: z.literal('rounds.changed') }),
    /** `newFrom` is the sender's id where the change is a new message. */
    z.object({
        type: z.literal('thread.changed'),
        threadId: id,
        newFrom: id.nullable(),
    }),
    /** The user or the organisation changed: read the account again. */
    z.object({ type: z.literal('account.changed') }),
    z.object({ type: z.literal('push.test') }),
    errorReply.extend({ type: z.literal('error') }),
])
export type ServerFrame = z.infer<typeof serverFrame>
export type FrameOf<Type extends ServerFrame['type']> = Extract<
    ServerFrame,
    { type: Type }
>
