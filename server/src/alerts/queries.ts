import type { AlertType } from '@wardline/domain/alerts/schemas'
import { type Insertable, type SelectQueryBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import type { Tables } from '../db/tables.ts'
import type { AlertChange, AlertRow } from '../db/tables/alerts.ts'

// Literals, so that a plan made before its parameters are known can still use the partial indexes.
export const isEmergency = sql<boolean>`alerts.type = 'emergency'`
export const isUnresolved = sql<boolean>`alerts.status <> 'resolved'`

export type AlertQuery = SelectQueryBuilder<Tables, 'alerts', AlertRow>

export function allAlerts(db: Db): AlertQuery {
    return db.selectFrom('alerts').selectAll('alerts')
}

export function liveEmergencies(db: Db): AlertQuery {
    return allAlerts(db).where(isEmergency).where(isUnresolved)
}

// Always in one order, so that two transactions cannot wait for each other.
function lock(query: AlertQuery): Promise<AlertRow[]> {
    return query.orderBy('id').forNoKeyUpdate().execute()
}

export function lockAlerts(
    db: Db,
    orgId: string,
    ids: readonly string[],
): Promise<AlertRow[]> {
    return lock(
        allAlerts(db).where('org_id', '=', orgId).where('id', 'in', ids),
    )
}

export interface RoundAlertFilter {
    readonly roundId: string
    readonly types: readonly AlertType[]
    readonly onceKey?: string
}

export function lockRoundAlerts(
    db: Db,
    { roundId, types, onceKey }: RoundAlertFilter,
): Promise<AlertRow[]> {
    return lock(
        allAlerts(db)
            .where((row) => row.and({ round_id: roundId, once_key: onceKey }))
            .where(sql<boolean>`type = any(${types})`),
    )
}

export function lockLostContacts(db: Db, roundId: string): Promise<AlertRow[]> {
    return lock(
        allAlerts(db)
            .where('round_id', '=', roundId)
            .where('type', '=', 'lost_contact')
            .where(isUnresolved),
    )
}

export function insertAlertOnce(
    db: Db,
    row: Insertable<Tables['alerts']>,
): Promise<AlertRow | undefined> {
    return db
        .insertInto('alerts')
        .values({
            ...row,
            patroller_name: sql`(select display_name from users where id = ${row.patroller_id})`,
        })
        .onConflict((conflict) =>
            conflict.columns(['round_id', 'type', 'once_key']).doNothing(),
        )
        .returningAll()
        .executeTakeFirst()
}

/** Triggers raise the version and publish the row, even where the change is empty. */
export function updateAlert(
    db: Db,
    id: string,
    change: AlertChange,
): Promise<AlertRow> {
    return db
        .updateTable('alerts')
        .set({ ...change, id })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow()
}

export async function selectLiveEmergencyCount(
    db: Db,
    orgId: string,
    userId: string | undefined,
): Promise<number> {
    const { count } = await liveEmergencies(db)
        .clearSelect()
        .select((row) => row.fn.countAll<number>().as('count'))
        .where((row) => row.and({ org_id: orgId, patroller_id: userId }))
        .executeTakeFirstOrThrow()
    return count
}
