import type { Position } from '@wardline/domain/geo/position'
import { MAX_LOOKBACK_FIXES } from '@wardline/domain/geo/positionFilter'
import { type Expression, type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'

const fixTime = sql<number>`(position -> 'at')::int8`

/** The marker of a round that this patroller is walking, as a value for a query. */
export function patrollerMarker(
    roundId: string | null | Expression<unknown>,
    userId: string | null | Expression<unknown>,
): RawBuilder<Position | null> {
    return sql`(select position from live_positions where round_id = ${roundId} and user_id = ${userId})`
}

export async function selectPatrollerMarker(
    db: Db,
    roundId: string | null,
    userId: string | null,
): Promise<Position | null> {
    const { marker } = await db
        .selectNoFrom(patrollerMarker(roundId, userId).as('marker'))
        .executeTakeFirstOrThrow()
    return marker
}

/** Returns the fix as it was first stored. `phoneAt` identifies a repeat, whose corrected time varies with its time in transit. */
export async function insertFix(
    db: Db,
    alertId: string,
    position: Position,
    phoneAt: number | null,
): Promise<Position> {
    const existing = await db
        .selectFrom('sos_positions')
        .select('position')
        .where('alert_id', '=', alertId)
        .where('phone_at', '=', phoneAt)
        .where(sql<boolean>`position - 'at' = ${position}::jsonb - 'at'`)
        .executeTakeFirst()
    if (existing) return existing.position
    await db
        .insertInto('sos_positions')
        .values({ alert_id: alertId, position, phone_at: phoneAt })
        .onConflict((conflict) => conflict.doNothing())
        .execute()
    return position
}

/** The newest fix, and those before it that could confirm it. */
export async function selectFixesAfter(
    db: Db,
    alertId: string,
    after: number,
): Promise<Position[]> {
    const rows = await db
        .selectFrom('sos_positions')
        .select('position')
        .where('alert_id', '=', alertId)
        .where(fixTime, '>', after)
        .orderBy(fixTime, 'desc')
        .limit(MAX_LOOKBACK_FIXES + 1)
        .execute()
    return rows.map(({ position }) => position)
}

export async function selectFixesUpTo(
    db: Db,
    alertId: string,
    until: number,
    limit: number,
): Promise<Position[]> {
    const { rows } = await sql<{ position: Position }>`
        select position from (
            select position from sos_presses where alert_id = ${alertId}
            union
            select position from sos_positions where alert_id = ${alertId}
        ) fixes
        where ${fixTime} <= ${until}
        order by ${fixTime} desc
        limit ${limit}
    `.execute(db)
    return rows.map(({ position }) => position)
}
