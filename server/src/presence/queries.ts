import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import {
    anyDeskPresent,
    type PresenceParams,
    presentSignIns,
} from '../db/sql/presence.ts'
import type { DeskSignIn } from '../db/tables/presence.ts'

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

export async function selectAnyDeskPresent(
    db: Db,
    params: PresenceParams,
): Promise<boolean> {
    const { connected } = await db
        .selectNoFrom(anyDeskPresent(params).as('connected'))
        .executeTakeFirstOrThrow()
    return connected
}

export function selectPresentSignIns(
    db: Db,
    params: PresenceParams,
): Promise<Omit<DeskSignIn, 'orgId'>[]> {
    return db
        .selectFrom(presentSignIns(params).as('present'))
        .innerJoin('tokens', 'tokens.hash', 'present.token_hash')
        .select(['present.user_id as userId', 'token_hash as tokenHash'])
        .execute()
}
