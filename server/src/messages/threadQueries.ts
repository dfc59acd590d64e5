import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { isMessageVisible } from '../db/sql/access.ts'
import type { ThreadRef } from '../db/tables/messages.ts'
import type { Member } from '../db/tables/users.ts'

export interface ThreadRow extends ThreadRef {
    readonly round_name: string | null
    readonly site_name: string | null
    readonly time_zone: string
    readonly began_at: Date
    readonly ended_at: Date | null
    readonly window_end: Date | null
    readonly is_shared: boolean | null
    readonly patroller_id: string | null
    readonly patroller_name: string | null
    readonly unread: number
    readonly latest_id: string | null
    readonly latest_at: Date | null
    readonly latest_seq: number
}

function isUnreadBy(member: Member): RawBuilder<boolean> {
    const isUnread =
        member.role === 'patroller'
            ? sql`messages.id = any(array(
                select message_id from message_readers where user_id = ${member.id} and read_at is null))`
            : sql`not messages.from_desk and messages.read_at is null`
    return sql`${isUnread} and ${isMessageVisible(member)}`
}

/** A patroller's are ordered by the latest message that they have, and so tell nothing of the others. */
function visibleThreads(member: Member): RawBuilder<unknown> {
    if (member.role !== 'patroller')
        return sql`select * from threads where org_id = ${member.orgId}
            and exists (select from messages where thread_id = threads.id and ${isMessageVisible(member)})`
    return sql`
        select threads.id, threads.round_id, reader.received_at as latest_at, latest.seq as latest_seq
        from message_readers reader
        join messages latest on latest.id = reader.message_id and latest.deleted_at is null
        join threads on threads.org_id = ${member.orgId} and threads.id = latest.thread_id
        where reader.user_id = ${member.id}
            and not exists (select from messages where thread_id = latest.thread_id and seq > latest.seq and ${isMessageVisible(member)})`
}

async function selectThreadRows(
    db: Db,
    member: Member,
    threads: RawBuilder<unknown>,
): Promise<ThreadRow[]> {
    const { rows } = await sql<ThreadRow>`
        select threads.id, threads.round_id as "roundId", itineraries.name as round_name, rounds.window_end,
            coalesce(sites.name, alerts.site_name) as site_name,
            coalesce(rounds.time_zone, alerts.time_zone) as time_zone,
            coalesce(rounds.scheduled_start, alerts.received_at) as began_at,
            coalesce(rounds.ended_at, alerts.resolved_at) as ended_at,
            rounds.co_patroller_ids <> '{}' as is_shared, users.id as patroller_id, users.display_name as patroller_name,
            (select count(*) from messages where thread_id = threads.id and ${isUnreadBy(member)}) as unread,
            (select id from messages where thread_id = threads.id and ${isMessageVisible(member)} order by seq desc limit 1) as latest_id,
            latest_at, latest_seq
        from (${threads}) threads
        left join rounds on rounds.org_id = ${member.orgId} and rounds.id = threads.round_id
        left join itineraries on itineraries.id = rounds.itinerary_id
        left join sites on sites.id = rounds.site_id
        left join alerts on alerts.org_id = ${member.orgId} and alerts.id = threads.id and threads.round_id is null
        left join users on users.id = coalesce(rounds.patroller_id, alerts.patroller_id,
            case when cardinality(rounds.assignee_ids) = 1 then rounds.assignee_ids[1] end)
        order by latest_at desc, latest_seq desc
    `.execute(db)
    return rows
}

/** A thread can be read before its first message has made its row. */
export async function selectThread(
    db: Db,
    member: Member,
    { id, roundId }: ThreadRef,
): Promise<ThreadRow | undefined> {
    const [thread] = await selectThreadRows(
        db,
        member,
        sql`select ${id}::uuid as id, ${roundId}::uuid as round_id, null::timestamptz as latest_at, 0 as latest_seq`,
    )
    return thread
}

export function selectThreads(
    db: Db,
    member: Member,
    after: { at: Date; seq: number } | undefined,
    limit: number,
): Promise<ThreadRow[]> {
    const onThisPage = after
        ? sql`(latest_at, latest_seq) < (${after.at}, ${after.seq})`
        : sql`true`
    return selectThreadRows(
        db,
        member,
        sql`select * from (${visibleThreads(member)}) threads
            where ${onThisPage}
            order by latest_at desc, latest_seq desc
            limit ${limit}`,
    )
}

export async function selectUnreadCount(
    db: Db,
    member: Member,
): Promise<number> {
    const { count } = await db
        .selectFrom('messages')
        .select((row) => row.fn.countAll<number>().as('count'))
        .where(isUnreadBy(member))
        .executeTakeFirstOrThrow()
    return count
}

/** Makes the thread or brings it to the top. Its row stays locked, so messages commit in the order of their numbers. */
export async function touchThread(
    db: Db,
    orgId: string,
    { id, roundId }: ThreadRef,
    now: Date,
): Promise<void> {
    await db
        .insertInto('threads')
        .values({
            id,
            org_id: orgId,
            round_id: roundId,
            alert_id: roundId ? null : id,
            latest_at: now,
        })
        .onConflict((conflict) =>
            conflict.columns(['id', 'org_id']).doUpdateSet({
                latest_at: now,
                latest_seq: sql`excluded.latest_seq`,
            }),
        )
        .execute()
}
