import type { Position } from '@wardline/domain/geo/position'
import type { Db } from '../db/database.ts'

export async function insertPosition(
    db: Db,
    requestId: string,
    position: Position,
    phoneAt: number,
): Promise<void> {
    await db
        .insertInto('help_positions')
        .values({
            request_id: requestId,
            phone_at: phoneAt,
            at: new Date(position.at),
            position,
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute()
}

/** The newest first. */
export async function selectPositionsAfter(
    db: Db,
    requestId: string,
    after: number,
    limit: number,
): Promise<Position[]> {
    const rows = await db
        .selectFrom('help_positions')
        .select('position')
        .where('request_id', '=', requestId)
        .where('at', '>', new Date(after))
        .orderBy('at', 'desc')
        .limit(limit)
        .execute()
    return rows.map(({ position }) => position)
}
