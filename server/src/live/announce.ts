import type { ServerFrame } from '@wardline/domain/live/frames'
import { sql } from 'kysely'
import type { Db } from '../platform/database.ts'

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

export type Notice =
    | { readonly audience: Audience; readonly frame: ServerFrame }
    | { readonly revoked: Revocation }

async function notify(db: Db, notice: Notice): Promise<void> {
    await sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(notice)})`.execute(
        db,
    )
}

/** Reaches the audience's sockets on every process when the transaction commits, and never if it does not. */
export function announce(
    db: Db,
    audience: Audience,
    frame: ServerFrame,
): Promise<void> {
    return notify(db, { audience, frame })
}

export function announceRevocation(db: Db, revoked: Revocation): Promise<void> {
    return notify(db, { revoked })
}
