import { HEARTBEAT_INTERVAL } from '@wardline/domain/live/frames'
import { type Expression, type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'

/** A process that has not renewed its rows for this long is taken for dead, and its desks with it. */
export const PRESENCE_TTL = 3 * HEARTBEAT_INTERVAL

/** One sign-in of an operator or admin. */
export interface DeskSignIn {
    readonly orgId: string
    readonly userId: string
    readonly tokenHash: Buffer
}

/** Makes this process's open sockets exactly these, notes when a sign-in's last one closed, and clears old rows away. */
export async function replacePresence(
    db: Db,
    processId: string,
    sockets: readonly DeskSignIn[],
    now: Date,
): Promise<void> {
    const column = (field: keyof DeskSignIn): unknown[] =>
        sockets.map((socket) => socket[field])
    const isOpenHere = sql`process_id = ${processId} and token_hash = any(${column('tokenHash')})`
    const wasOpenHere = sql`process_id = ${processId} and sockets > 0`
    await sql`
        with closed as (
            update desk_presence set sockets = 0, seen_at = ${now} where ${wasOpenHere} and not (${isOpenHere})
        ), expired as (
            delete from desk_presence
            where seen_at < ${now}::timestamptz - interval '1 day' and not (${wasOpenHere} or ${isOpenHere})
        )
        insert into desk_presence (org_id, user_id, token_hash, sockets, process_id, seen_at)
        select socket.*, count(*), ${processId}, ${now}
        from unnest(${column('orgId')}::uuid[], ${column('userId')}::uuid[], ${column('tokenHash')}::bytea[])
            as socket (org_id, user_id, token_hash)
        group by org_id, user_id, token_hash
        on conflict (org_id, token_hash, process_id) do update set sockets = excluded.sockets, seen_at = excluded.seen_at
    `.execute(db)
}

export interface PresenceParams {
    readonly orgId: string | Expression<unknown>
    /** The process that asks. It is plainly alive, so its own rows hold whatever the clock has done. */
    readonly processId: string | Expression<unknown>
    readonly now: Date | Expression<unknown>
}

function isRecent(
    column: 'seen_at' | 'polled_at',
    { now }: PresenceParams,
): RawBuilder<boolean> {
    return sql`(${sql.ref(column)} > ${now}::timestamptz - ${sql.lit(PRESENCE_TTL)} * interval '1 millisecond') is true`
}

function hasSocket(params: PresenceParams): RawBuilder<boolean> {
    return sql`sockets > 0 and (process_id = ${params.processId} or ${isRecent('seen_at', params)})`
}

function isPresent(params: PresenceParams): RawBuilder<boolean> {
    return sql`desk_presence.org_id = ${params.orgId} and (${hasSocket(params)} or ${isRecent('polled_at', params)})`
}

/** Whether the organisation has a desk that has a socket on any process or is polling, as a condition for a query. */
export function anyDeskPresent(params: PresenceParams): RawBuilder<boolean> {
    return sql`exists (select from desk_presence where ${isPresent(params)})`
}

/** The sign-ins of those desks, as a table for a query. */
export function presentSignIns(params: PresenceParams): RawBuilder<{
    user_id: string
    token_hash: Buffer
    sockets: number
}> {
    return sql`(
        select user_id, token_hash, coalesce(sum(sockets) filter (where ${hasSocket(params)}), 0) as sockets
        from desk_presence where ${isPresent(params)}
        group by user_id, token_hash
    )`
}

/** A desk was heard from over HTTP. Where it has no socket, that makes it present for a while. */
export async function upsertPollingDesk(
    db: Db,
    desk: DeskSignIn & PresenceParams,
): Promise<void> {
    const { orgId, userId, tokenHash, processId, now } = desk
    await sql`
        insert into desk_presence (org_id, user_id, token_hash, sockets, process_id, seen_at, polled_at)
        select ${orgId}, ${userId}, ${tokenHash}, 0, ${processId}, ${now}, ${now}
        where not exists (select from ${presentSignIns(desk)} present where token_hash = ${tokenHash} and sockets > 0)
        on conflict (org_id, token_hash, process_id) do update set seen_at = excluded.seen_at, polled_at = excluded.polled_at
    `.execute(db)
}
