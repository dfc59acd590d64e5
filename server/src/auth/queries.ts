import { sql } from 'kysely'
import type { Db } from '../db/database.ts'

const EXPIRING_TABLES = [
    'tokens',
    'sign_in_codes',
    'rate_counts',
    'passkey_challenges',
] as const

export async function deleteExpired(
    db: Db,
    now: Date,
    limitPerTable: number,
): Promise<number> {
    let deleted = 0
    for (const name of EXPIRING_TABLES) {
        const table = sql.table(name)
        const { numAffectedRows } = await sql`
            delete from ${table} where ctid = any(array(
                select ctid from ${table} where expires_at <= ${now}
                limit ${limitPerTable} for update skip locked
            ))`.execute(db)
        deleted += Number(numAffectedRows)
    }
    return deleted
}
