import type { ServerFrame } from '@wardline/domain/live/frames'
import { sql } from 'kysely'
import type { StoredAlert } from '../alerts/wire.ts'
import type { Db } from '../db/database.ts'

/** Where the database's `announce` function sends notices. */
export const LIVE_CHANNEL = 'wardline_live'

/** Within one organisation: its operators and admins, and users by id. */
export interface Audience {
    readonly orgId: string
    readonly desks: boolean
    readonly userIds: readonly string[] | 'everyone'
}

/** Whose sockets close because their sign-in has ended. The hash is in hex. */
export type Revocation =
    | { readonly orgId: string }
    | { readonly userId: string }
    | { readonly tokenHash: string }

export interface FrameNotice {
    readonly audience: Audience
    readonly frame: ServerFrame
}

/** An alert's notice comes from a trigger on its table. */
export type Notice =
    | { readonly alert: StoredAlert }
    | FrameNotice
    | { readonly revoked: Revocation }

async function notify(db: Db, notice: Notice): Promise<void> {
    await sql`select announce(${JSON.stringify(notice)})`.execute(db)
}

/** Reaches the audience's sockets on every process when the transaction commits, and never if it does not. */
export function announce(
    db: Db,
    audience: Audience,
    frame: ServerFrame,
): Promise<void> {
    return notify(db, { audience, frame })
}

/** Many frames in one statement. */
export async function announceAll(
    db: Db,
    notices: readonly FrameNotice[],
): Promise<void> {
    await sql`select count(announce(notice)::text) from json_array_elements_text(${JSON.stringify(notices)}::json) as notice`.execute(
        db,
    )
}

export function announceRevocation(db: Db, revoked: Revocation): Promise<void> {
    return notify(db, { revoked })
}

/** Reads one connection's payloads. A long notice comes in pieces, and is null until its last. */
export function noticeReader(): (payload: string) => Notice | null {
    const pieces: string[] = []
    return (payload) => {
        if (payload.startsWith('{')) return JSON.parse(payload) as Notice
        const [, toCome, digits] = /^(\d+) (\w+) /.exec(payload) ?? []
        if (!digits) throw new Error('The payload is not a notice.')
        pieces.push(digits)
        if (toCome !== '0') return null
        const whole = Buffer.from(pieces.splice(0).join(''), 'hex')
        return JSON.parse(whole.toString()) as Notice
    }
}
