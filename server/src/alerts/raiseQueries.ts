import type { Position } from '@wardline/domain/geo/position'
import { MAX_LOOKBACK_FIXES } from '@wardline/domain/geo/positionFilter'
import type { Insertable } from 'kysely'
import type { Db } from '../db/database.ts'
import { epochMs } from '../db/sql/json.ts'
import type { Tables } from '../db/tables.ts'
import type { AlertRow } from '../db/tables/alerts.ts'
import { allAlerts, isEmergency } from './queries.ts'

/** Undefined where the patroller has an unresolved emergency already. */
export function insertRaisedEmergency(
    db: Db,
    row: Insertable<Tables['alerts']>,
): Promise<AlertRow | undefined> {
    return db
        .insertInto('alerts')
        .values(row)
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst()
}

export function selectLastTrackPoints(
    db: Db,
    roundId: string,
    userId: string,
): Promise<Position[]> {
    return db
        .selectFrom('track_points')
        .select([
            'lat',
            'lng',
            'accuracy_m as accuracyM',
            epochMs('at').as('at'),
        ])
        .where((eb) =>
            eb.and({ round_id: roundId, user_id: userId, mocked: false }),
        )
        .orderBy('track_points.at', 'desc')
        .limit(MAX_LOOKBACK_FIXES)
        .execute()
}

/** The patroller's emergency whose timeline has that author's entry. */
export function selectEmergencyByEntry(
    db: Db,
    patrollerId: string,
    entry: { by_id: string; client_id: string },
): Promise<AlertRow | undefined> {
    return allAlerts(db)
        .innerJoin('alert_entries', 'alert_id', 'alerts.id')
        .where(isEmergency)
        .where((eb) => eb.and({ ...entry, patroller_id: patrollerId }))
        .executeTakeFirst()
}
