import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import type { Tables } from '../platform/tables.ts'

/** The ids of the rows that have failed in this sweep. */
export type FailedIds = readonly string[]

export class RowError extends Error {
    readonly rowId: string

    constructor(rowId: string, cause: unknown) {
        super(`Row ${rowId} failed`, { cause })
        this.rowId = rowId
    }
}

export function isNotIn(
    failed: FailedIds,
    column: string,
): RawBuilder<boolean> {
    return sql`${sql.ref(column)} <> all(${failed}::uuid[])`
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

/** Claims and fires one due row in a transaction of its own, so that it fails alone. Says how many it fired. */
export async function fireNext<Row extends { readonly id: string }>(
    pool: Db,
    claim: (db: Db) => Promise<Row | undefined>,
    fire: (db: Db, row: Row) => Promise<unknown>,
): Promise<number> {
    let row: Row | undefined
    return pool
        .transaction()
        .execute(async (db) => {
            row = await claim(db)
            if (!row) return 0
            await fire(db, row)
            return 1
        })
        .catch((error: unknown) => {
            throw row ? new RowError(row.id, error) : error
        })
}
