import { sql } from 'kysely'
import type { Db } from '../db/database.ts'

/** Periods that overlap merge, whichever process adds them and in whatever order. A week is kept. */
export async function addUptime(db: Db, from: Date, to: Date): Promise<void> {
    await sql`
        update uptime set periods = periods + multirange(tstzrange(${from}, ${to}))
            - multirange(tstzrange(null, ${to}::timestamptz - interval '7 days'))
    `.execute(db)
}
