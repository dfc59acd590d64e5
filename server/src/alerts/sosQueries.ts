import type { Db } from '../db/database.ts'
import type { AlertRow, PressRow } from '../db/tables/alerts.ts'
import type { Member } from '../db/tables/users.ts'
import { liveEmergencies } from './queries.ts'

export function lockLiveEmergency(
    db: Db,
    patroller: Member,
): Promise<AlertRow | undefined> {
    return liveEmergencies(db)
        .where('org_id', '=', patroller.orgId)
        .where('patroller_id', '=', patroller.id)
        .forNoKeyUpdate()
        .executeTakeFirst()
}

export function selectPress(db: Db, id: string): Promise<PressRow | undefined> {
    return db
        .selectFrom('sos_presses')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst()
}

export async function insertPress(db: Db, press: PressRow): Promise<void> {
    await db.insertInto('sos_presses').values(press).execute()
}
