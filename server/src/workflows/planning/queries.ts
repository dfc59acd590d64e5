import { sql } from 'kysely'
import type { Db } from '../../db/database.ts'

export async function lockPlanning(db: Db, orgId: string): Promise<void> {
    await sql`select pg_advisory_xact_lock(hashtext('planning'), hashtext(${orgId}))`.execute(
        db,
    )
}
