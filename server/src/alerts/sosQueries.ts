import type { Position } from '@wardline/domain/geo/position'
import { sql } from 'kysely'
import type { Member } from '../auth/admit.ts'
import { deskIsConnected } from '../live/presence.ts'
import type { Db } from '../platform/database.ts'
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
    question: Parameters<typeof deskIsConnected>[0],
): Promise<boolean> {
    const { connected } = await db
        .selectNoFrom(deskIsConnected(question).as('connected'))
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

/** Says whether the position is new. */
export async function insertPosition(
    db: Db,
    alertId: string,
    position: Position,
): Promise<boolean> {
    const { numInsertedOrUpdatedRows } = await db
        .insertInto('sos_positions')
        .values({ alert_id: alertId, position })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst()
    return numInsertedOrUpdatedRows === 1n
}

export async function selectTrail(
    db: Db,
    alertId: string,
    most: number,
): Promise<Position[]> {
    const { rows } = await sql<{ position: Position }>`
        select position from (
            select position from sos_presses where alert_id = ${alertId} and position is not null
            union
            select position from sos_positions where alert_id = ${alertId}
        ) trail
        order by position -> 'at' desc
        limit ${most}
    `.execute(db)
    return rows.map(({ position }) => position).reverse()
}
