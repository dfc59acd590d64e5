import { type RawBuilder, sql } from 'kysely'
import type { Member } from '../auth/admit.ts'
import type { Db } from '../platform/database.ts'
import type { ReachedThread } from './access.ts'
import { shownTo } from './accessQueries.ts'

export interface ThreadRow {
    readonly id: string
    readonly round_name: string | null
    readonly site_name: string | null
    readonly time_zone: string
    readonly began_at: Date
    readonly ended_at: Date | null
    readonly window_end: Date | null
    readonly patroller_id: string | null
    readonly patroller_name: string | null
    readonly party_ids: string[]
    readonly unread: number
    readonly latest_id: string | null
    readonly cursor: string | null
}

/** The patrollers' side: whoever walks the round, or until then its assignees, and any other who has joined in. */
const partyIds = sql`(threads.joined_ids || case when rounds.patroller_id is null
    then rounds.assignee_ids else array[rounds.patroller_id] end)`

function concerns({ id, role }: Member): RawBuilder<boolean> {
    return role === 'patroller' ? sql`${id} = any(${partyIds})` : sql`true`
}

/** The same threads as `concerns`, found through indexes, so that the rest of the organisation's are never read. */
function threadsOf({ id, role }: Member): RawBuilder<unknown> {
    if (role !== 'patroller') return sql`threads`
    return sql`(
        select * from threads
        where joined_ids @> array[${id}::uuid] or id = any(array(
            select id from rounds where patroller_id = ${id}
            union all
            select id from rounds where patroller_id is null and assignee_ids @> array[${id}::uuid]))
        offset 0
    )`
}

function unreadBy(member: Member): RawBuilder<boolean> {
    return sql`messages.read_at is null and messages.deleted_at is null
        and messages.from_desk = ${member.role === 'patroller'} and ${concerns(member)} and ${shownTo(member)}`
}

async function describe(
    db: Db,
    member: Member,
    threads: RawBuilder<unknown>,
): Promise<ThreadRow[]> {
    const { rows } = await sql<ThreadRow>`
        select threads.id, itineraries.name as round_name, rounds.window_end,
            coalesce(sites.name, alerts.site_name) as site_name,
            coalesce(sites.time_zone, alerts.time_zone) as time_zone,
            coalesce(rounds.scheduled_start, alerts.received_at) as began_at,
            coalesce(rounds.ended_at, alerts.resolved_at) as ended_at,
            users.id as patroller_id, users.display_name as patroller_name,
            coalesce(${partyIds}, '{}') as party_ids,
            (select count(*) from messages where thread_id = threads.id and ${unreadBy(member)}) as unread,
            (select id from messages where thread_id = threads.id and deleted_at is null and ${shownTo(member)}
                order by seq desc limit 1) as latest_id,
            round(extract(epoch from latest_at) * 1000) || '_' || latest_seq as cursor
        from (${threads}) threads
        left join rounds on rounds.id = threads.round_id
        left join itineraries on itineraries.id = rounds.itinerary_id
        left join sites on sites.id = rounds.site_id
        left join alerts on alerts.id = threads.id and threads.round_id is null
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
    { id, roundId }: ReachedThread,
): Promise<ThreadRow | undefined> {
    const [thread] = await describe(
        db,
        member,
        sql`select id, ${roundId}::uuid as round_id, joined_ids, latest_at, latest_seq
            from (select ${id}::uuid as id) wanted left join threads using (id)`,
    )
    return thread
}

export function selectThreads(
    db: Db,
    member: Member,
    after: { at: Date; seq: number } | null,
    most: number,
): Promise<ThreadRow[]> {
    const onThisPage = after
        ? sql`(latest_at, latest_seq) < (${after.at}, ${after.seq})`
        : sql`true`
    return describe(
        db,
        member,
        sql`select * from ${threadsOf(member)} threads
            where org_id = ${member.orgId} and ${onThisPage}
                and exists (select from messages where thread_id = threads.id and deleted_at is null)
            order by latest_at desc, latest_seq desc
            limit ${most}`,
    )
}

export async function selectUnreadCount(
    db: Db,
    member: Member,
): Promise<number> {
    const { count } = await db
        .selectFrom('messages')
        .innerJoin('threads', 'threads.id', 'thread_id')
        .leftJoin('rounds', 'rounds.id', 'threads.round_id')
        .select((row) => row.fn.countAll<number>().as('count'))
        .where('messages.org_id', '=', member.orgId)
        .where(unreadBy(member))
        .executeTakeFirstOrThrow()
    return count
}

/** Makes the thread or brings it to the top. Its row stays locked, so messages commit in the order of their numbers. */
export async function touchThread(
    db: Db,
    sender: Member,
    { id, roundId }: ReachedThread,
    now: Date,
): Promise<void> {
    const writers = sender.role === 'patroller' ? [sender.id] : []
    await db
        .insertInto('threads')
        .values({
            id,
            org_id: sender.orgId,
            round_id: roundId,
            alert_id: roundId ? null : id,
            joined_ids: sql`${writers}::uuid[] || array(
                select patroller_id from alerts where type = 'emergency' and ${sql.ref(roundId ? 'round_id' : 'id')} = ${id})`,
            latest_at: now,
        })
        .onConflict((conflict) =>
            conflict.column('id').doUpdateSet({
                joined_ids: sql`array(select distinct unnest(threads.joined_ids || excluded.joined_ids))`,
                latest_at: now,
                latest_seq: sql`excluded.latest_seq`,
            }),
        )
        .execute()
}
