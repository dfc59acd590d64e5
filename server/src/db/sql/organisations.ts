import { type Expression, type RawBuilder, sql } from 'kysely'

export function isOrganisationActive(orgIdColumn: string): RawBuilder<boolean> {
    return sql`${sql.ref(orgIdColumn)} in (select id from organisations where active)`
}

/** The time zone for a record with no site: that of most of the organisation's sites. Deleted sites only break a tie. */
export function defaultTimeZone(
    orgId: string | Expression<unknown>,
): RawBuilder<string> {
    return sql`coalesce((
        select time_zone from sites where org_id = ${orgId} group by time_zone
        order by count(*) filter (where deleted_at is null) desc, count(*) desc, time_zone limit 1
    ), 'UTC')`
}
