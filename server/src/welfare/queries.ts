import { type SelectQueryBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import type { Tables } from '../db/tables.ts'
import type { CheckChange, CheckRow, NewCheck } from '../db/tables/welfare.ts'

export type CheckQuery = SelectQueryBuilder<Tables, 'welfare_checks', CheckRow>

function allChecks(db: Db): CheckQuery {
    return db.selectFrom('welfare_checks').selectAll('welfare_checks')
}

export function openChecks(db: Db): CheckQuery {
    return allChecks(db).where('ended_at', 'is', null)
}

export function selectOpenChecks(
    db: Db,
    patrollerIds: readonly string[],
): Promise<CheckRow[]> {
    return openChecks(db)
        .where(sql<boolean>`patroller_id = any(${patrollerIds})`)
        .execute()
}

/** A network outage leaves thousands of checks for inactivity with no countdown, so only the newest of those are read. */
export function selectOpenOrEndedSince(
    db: Db,
    orgId: string,
    since: Date,
    maxRoutine: number,
): Promise<CheckRow[]> {
    const isRoutine = sql<boolean>`(reason = 'inactivity' and (due_at is null or ended_at is not null))`
    const listed = allChecks(db)
        .where('org_id', '=', orgId)
        .where(sql<boolean>`coalesce(ended_at, 'infinity') > ${since}`)
    const routine = listed
        .where(isRoutine)
        .orderBy('ask_at', 'desc')
        .limit(maxRoutine)
    return listed
        .where((eb) => eb.not(isRoutine))
        .unionAll((eb) => eb.parens(routine))
        .orderBy('id')
        .execute()
}

export function lockCheck(
    db: Db,
    patrollerId: string,
    id: string,
): Promise<CheckRow | undefined> {
    return allChecks(db)
        .where((eb) => eb.and({ id, patroller_id: patrollerId }))
        .forNoKeyUpdate()
        .executeTakeFirst()
}

export function lockOpenTimer(
    db: Db,
    patrollerId: string,
): Promise<CheckRow | undefined> {
    return openChecks(db)
        .where((eb) => eb.and({ patroller_id: patrollerId, reason: 'timer' }))
        .forNoKeyUpdate()
        .executeTakeFirst()
}

/** Timers apart. An open one comes first. */
export function selectLatestCheck(
    db: Db,
    patrollerId: string,
): Promise<CheckRow | undefined> {
    return allChecks(db)
        .where('patroller_id', '=', patrollerId)
        .where('reason', '<>', 'timer')
        .orderBy('ask_at', 'desc')
        .orderBy('ended_at', 'desc')
        .limit(1)
        .executeTakeFirst()
}

/** Leaves out each whose patroller has such a check open. */
export function insertChecks(
    db: Db,
    checks: readonly NewCheck[],
): Promise<CheckRow[]> {
    return db
        .insertInto('welfare_checks')
        .values(checks)
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .execute()
}

export function updateCheck(
    db: Db,
    { id, version }: CheckRow,
    change: CheckChange,
): Promise<CheckRow> {
    return db
        .updateTable('welfare_checks')
        .set({ ...change, version: version + 1 })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow()
}
