import { HEARTBEAT_INTERVAL } from '@wardline/domain/live/frames'
import { type Expression, type RawBuilder, sql } from 'kysely'

/** A process that has not renewed its rows for this long counts as dead, and its desks as disconnected. */
export const PRESENCE_TTL = 3 * HEARTBEAT_INTERVAL

export interface PresenceParams {
    readonly orgId: string | Expression<unknown>
    /** The process that asks. It is alive, so its own rows count whatever the clock has done. */
    readonly processId: string | Expression<unknown>
    readonly now: Date | Expression<unknown>
}

export type PresenceTime = Omit<PresenceParams, 'orgId'>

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

/** When this user last had a desk connected: now if they have one, and null if they had none for a day. */
export function lastPresentAt(
    userId: Expression<unknown>,
    params: PresenceParams,
): RawBuilder<Date | null> {
    return sql`(
        select max(case when ${isPresent(params)} then ${params.now}::timestamptz else seen_at end)
        from desk_presence where org_id = ${params.orgId} and user_id = ${userId}
    )`
}
