import { sql } from 'kysely'
import type { Db } from '../db/database.ts'

/** Counts one more. A count whose window has ended starts afresh, with a window that lasts `until`. */
export function incrementCount(
    db: Db,
    key: string,
    now: Date,
    until: Date,
): Promise<{ count: number; endsAt: Date }> {
    const running = sql`rate_counts.expires_at > ${now}`
    return db
        .insertInto('rate_counts')
        .values({ key, count: 1, expires_at: until })
        .onConflict((conflict) =>
            conflict.column('key').doUpdateSet({
                count: sql`case when ${running} then rate_counts.count + 1 else 1 end`,
                expires_at: sql`case when ${running} then rate_counts.expires_at else excluded.expires_at end`,
            }),
        )
        .returning(['count', 'expires_at as endsAt'])
        .executeTakeFirstOrThrow()
}

export async function decrementCount(db: Db, key: string): Promise<void> {
    await db
        .updateTable('rate_counts')
        .set((row) => ({ count: row('count', '-', 1) }))
        .where('key', '=', key)
        .where('count', '>', 0)
        .execute()
}
