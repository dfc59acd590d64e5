import { type Expression, type RawBuilder, sql } from 'kysely'

/**
 * The interval between `since` and now in which the service was up, so that a phone or a desk could have been heard.
 * A deadline that counts silence compares this with its limit. It trails the clock by up to one sweep.
 */
export function uptimeSince(
    since: Date | Expression<unknown>,
    now: Date | Expression<unknown>,
): RawBuilder<unknown> {
    const elapsed = sql`tstzrange(least(${since}::timestamptz, ${now}::timestamptz), ${now}::timestamptz)`
    return sql`(
        select coalesce(sum(upper(period) - lower(period)), interval '0')
        from uptime, unnest(periods * multirange(${elapsed})) period
    )`
}

/** Whether the service has been up for that many milliseconds since then, as a condition for a query. */
export function hasBeenUpFor(
    duration: number,
    since: Date | Expression<unknown>,
    now: Date | Expression<unknown>,
): RawBuilder<boolean> {
    return sql`${uptimeSince(since, now)} >= ${duration}::int8 * interval '1 millisecond'`
}
