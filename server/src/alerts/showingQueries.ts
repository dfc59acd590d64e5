import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { type SkippedIds, isNotIn } from '../db/sql/dueRows.ts'
import { type PresenceTime, presentSignIns } from '../db/sql/presence.ts'
import type { Tables } from '../db/tables.ts'
import type { AlertRow } from '../db/tables/alerts.ts'
import { liveEmergencies } from './queries.ts'

type DeskCounts = Pick<AlertRow, 'shown_on_desks' | 'no_desk'>

/** One row for the current row of `alerts`. A sign-in accounts for a desk on each socket, or for one where it polls. */
function deskCounts(asOf: PresenceTime): RawBuilder<DeskCounts> {
    const orgId = sql.ref('alerts.org_id')
    return sql`(
        with present as ${presentSignIns({ ...asOf, orgId })}
        select count(distinct desk_id)::int as shown_on_desks, not exists (select from present) as no_desk
        from present join (
            select desk_id, token_hash, row_number() over (partition by token_hash order by desk_id) as nth
            from sos_showings where alert_id = alerts.id and press_number = alerts.presses
        ) showings using (token_hash)
        where nth <= greatest(sockets, 1)
    )`
}

export function selectDeskCounts(
    db: Db,
    alertId: string,
    asOf: PresenceTime,
): Promise<DeskCounts> {
    return db
        .selectFrom('alerts')
        .crossJoinLateral(deskCounts(asOf).as('desks'))
        .selectAll('desks')
        .where('alerts.id', '=', alertId)
        .executeTakeFirstOrThrow()
}

export function claimStaleDeskCount(
    db: Db,
    asOf: PresenceTime,
    skipped: SkippedIds,
): Promise<AlertRow | undefined> {
    return liveEmergencies(db)
        .where(sql<boolean>`(shown_on_desks, no_desk) <> ${deskCounts(asOf)}`)
        .where(isNotIn(skipped, 'alerts.id', 'alerts.org_id'))
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst()
}

/** Every desk that has shown the latest press, whether or not it still does. */
export async function selectShownDeskIds(
    db: Db,
    { id, presses }: AlertRow,
): Promise<string[]> {
    const rows = await db
        .selectFrom('sos_showings')
        .select('desk_id')
        .distinct()
        .where('alert_id', '=', id)
        .where('press_number', '=', presses)
        .execute()
    return rows.map(({ desk_id }) => desk_id)
}

export async function insertShowing(
    db: Db,
    showing: Tables['sos_showings'],
): Promise<void> {
    await db
        .insertInto('sos_showings')
        .values(showing)
        .onConflict((conflict) => conflict.doNothing())
        .execute()
}
