import type { ServerFrame } from '@wardline/domain/live/frames'
import type { LiveRecord } from '@wardline/domain/live/records'
import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import type { StoredAlert } from '../db/tables/alerts.ts'

/** The NOTIFY channel of the SQL function `announce`, which splits an event that is too long for one payload. */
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

export interface FrameEvent {
    readonly audience: Audience
    readonly frame: ServerFrame
}

/** An alert's event is published by a trigger on its table. */
export type LiveEvent =
    | { readonly alert: StoredAlert }
    | FrameEvent
    | { readonly revoked: Revocation }

/** A live record in one patroller's snapshot. */
export interface UserRecord {
    readonly userId: string
    readonly record: LiveRecord
}

/**
 * How a concept's live records get into snapshots and polls. It is listed in `live/recordSources.ts`, and publishes each change as
 * `record.updated`. Both lists must have every record that has not ended.
 */
export interface RecordSource {
    readonly listForDesk: (
        db: Db,
        orgId: string,
        now: number,
    ) => Promise<LiveRecord[]>
    /** For up to a hundred patrollers, of any organisations. */
    readonly listForPatrollers: (
        db: Db,
        patrollerIds: readonly string[],
        now: number,
    ) => Promise<UserRecord[]>
}

async function notify(db: Db, event: LiveEvent): Promise<void> {
    await sql`select announce(${JSON.stringify(event)})`.execute(db)
}

/** Reaches the audience's sockets on every process when the transaction commits, and never if it does not. */
export function publish(
    db: Db,
    audience: Audience,
    frame: ServerFrame,
): Promise<void> {
    return notify(db, { audience, frame })
}

/** Many frames in one statement. */
export async function publishAll(
    db: Db,
    events: readonly FrameEvent[],
): Promise<void> {
    await sql`select count(announce(event)::text) from json_array_elements_text(${JSON.stringify(events)}::json) as event`.execute(
        db,
    )
}

export function publishRevocation(db: Db, revoked: Revocation): Promise<void> {
    return notify(db, { revoked })
}

/** Parses one connection's payloads. A long event comes in chunks, and is null until its last. */
export function createEventParser(): (payload: string) => LiveEvent | null {
    const chunks: string[] = []
    return (payload) => {
        if (payload.startsWith('{')) return JSON.parse(payload) as LiveEvent
        const [, remaining, hex] = /^(\d+) (\w+) /.exec(payload) ?? []
        if (!hex) throw new Error('The payload is not an event.')
        chunks.push(hex)
        if (remaining !== '0') return null
        const joined = Buffer.from(chunks.splice(0).join(''), 'hex')
        return JSON.parse(joined.toString()) as LiveEvent
    }
}
