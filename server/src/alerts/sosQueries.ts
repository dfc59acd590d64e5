import type { Member } from '../auth/admit.ts'
import { deskIsConnected } from '../live/presence.ts'
import type { Db } from '../db/database.ts'
import { liveEmergencies } from './queries.ts'
import type { AlertRow, PressRow } from './tables.ts'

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

export async function selectDeskIsConnected(
    db: Db,
    params: Parameters<typeof deskIsConnected>[0],
): Promise<boolean> {
    const { connected } = await db
        .selectNoFrom(deskIsConnected(params).as('connected'))
        .executeTakeFirstOrThrow()
    return connected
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
