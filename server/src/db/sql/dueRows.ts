import { type RawBuilder, sql } from 'kysely'
import type { Tables } from '../tables.ts'

/** The ids of the rows that have failed in this sweep, and of the organisations that have had their turn. */
export type SkippedIds = readonly string[]

export function isNotIn(
    skipped: SkippedIds,
    ...columns: string[]
): RawBuilder<boolean> {
    const conditions = columns.map(
        (column) => sql`${sql.ref(column)} <> all(${skipped}::uuid[])`,
    )
    return sql.join(conditions, sql` and `).$castTo()
}

/** A condition that locks and picks the longest due rows of a queue, leaving out any that another process has locked. */
export function isDueInQueue(
    queue: keyof Tables,
    now: Date,
    limit: number,
): RawBuilder<boolean> {
    return sql`id = any(array(
        select id from ${sql.table(queue)} where due_at <= ${now}
        order by due_at limit ${limit} for update skip locked
    ))`
}
