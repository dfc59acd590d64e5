import type { Activity, RoundPatroller } from '@wardline/domain/rounds/deskApi'
import { getSiteClock } from '@wardline/domain/time/zones'
import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { epochMs, userJson } from '../db/sql/json.ts'

export async function selectPatrollers(
    db: Db,
    userIds: readonly string[],
): Promise<RoundPatroller[]> {
    const { rows } = await sql<RoundPatroller>`
        select id, display_name as name, phone, active and role = 'patroller' as active
        from users where id = any(${userIds}::uuid[]) order by 4 desc, name
    `.execute(db)
    return rows
}

interface ActivityFilter {
    readonly orgId: string
    readonly siteId: string | undefined
    readonly since: Date
    readonly limit: number
}

/** Occurrences and skips, the latest received first, so that work which syncs late is seen too. */
export async function selectActivity(
    db: Db,
    { orgId, siteId, since, limit }: ActivityFilter,
): Promise<Activity[]> {
    const { rows } = await sql<{ item: Activity; time_zone: string }>`
        select latest.time_zone, jsonb_strip_nulls(jsonb_build_object(
            'kind', kind, 'id', latest.id, 'roundId', round_id, 'by', ${userJson('user_id')}, 'at', ${epochMs('at')},
            'site', jsonb_build_object('id', sites.id, 'name', sites.name),
            'text', text, 'category', category, 'severity', severity,
            'checkpointName', (
                select revision.name from itineraries join checkpoint_revisions revision on revision.id = any(revision_ids)
                where itineraries.id = itinerary_id and revision.checkpoint_id = latest.checkpoint_id)
        )) as item
        from (
            select reported.*, site_id, time_zone, itinerary_id
            from (
                select 'occurrence' as kind, id, round_id, user_id, at, received_at, description as text,
                    category, severity, null::uuid as checkpoint_id
                from occurrences where deleted_at is null
                union all
                select 'skip', id, round_id, user_id, at, received_at, skip_reason, null, null, checkpoint_id
                from attempts where outcome = 'skipped'
                    and exists (select from visits where visits.round_id = attempts.round_id and attempt_id = attempts.id)
            ) reported join rounds on rounds.id = round_id
            where org_id = ${orgId} and received_at >= ${since} and site_id = coalesce(${siteId ?? null}, site_id)
            order by received_at desc, at desc, reported.id limit ${limit}
        ) latest join sites on sites.id = site_id
        order by received_at desc, at desc, latest.id
    `.execute(db)
    return rows.map(({ item, time_zone }) => ({
        ...item,
        clock: getSiteClock(time_zone, item.at),
    }))
}
