import type { Position } from '@wardline/domain/geo/position'
import { type SelectQueryBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import type { Tables } from '../db/tables.ts'
import type { AlertRow } from '../db/tables/alerts.ts'
import type { HelpChange, HelpRow, NewHelpRow } from '../db/tables/help.ts'

/** A request with all that its three readers are sent. */
export interface JoinedHelpRow
    extends
        HelpRow,
        Pick<
            AlertRow,
            | 'org_id'
            | 'patroller_id'
            | 'patroller_name'
            | 'landmark'
            | 'site_name'
        > {
    /** The latest of any press. A helper has no log, so a further press without one must not take a warning away. */
    readonly note: string | null
    readonly emergencyPosition: Position | null
    readonly siteAddress: string | null
    readonly siteInstructions: string | null
    readonly helperPhone: string | null
}

type JoinedQuery = SelectQueryBuilder<
    Tables,
    'help_requests' | 'alerts',
    JoinedHelpRow
>

function joinedRequests(db: Db): JoinedQuery {
    return db
        .selectFrom('help_requests')
        .innerJoin('alerts', 'alerts.id', 'alert_id')
        .selectAll('help_requests')
        .select((eb) => {
            const site = eb
                .selectFrom('sites')
                .whereRef('sites.id', '=', 'site_id')
            return [
                'org_id',
                'patroller_id',
                'patroller_name',
                'landmark',
                'site_name',
                'alerts.position as emergencyPosition',
                eb
                    .selectFrom('sos_presses as press')
                    .whereRef('press.alert_id', '=', 'alerts.id')
                    .where('press.note', 'is not', null)
                    .orderBy('press.number', 'desc')
                    .limit(1)
                    .select('press.note')
                    .as('note'),
                site.select('address').as('siteAddress'),
                site.select('instructions').as('siteInstructions'),
                eb
                    .selectFrom('users')
                    .whereRef('users.id', '=', 'helper_id')
                    .select('phone')
                    .as('helperPhone'),
            ]
        })
        .orderBy('help_requests.seq')
}

/** Every request that has not ended is among these, since resolving ends them all. */
function ofLiveEmergencies(db: Db): JoinedQuery {
    return joinedRequests(db).where(
        sql<boolean>`alerts.type = 'emergency' and alerts.status <> 'resolved'`,
    )
}

export function selectRequests(
    db: Db,
    ids: readonly string[],
): Promise<JoinedHelpRow[]> {
    return joinedRequests(db).where('help_requests.id', 'in', ids).execute()
}

export function selectForAlert(
    db: Db,
    alertId: string,
): Promise<JoinedHelpRow[]> {
    return joinedRequests(db).where('alert_id', '=', alertId).execute()
}

export function selectForDesk(db: Db, orgId: string): Promise<JoinedHelpRow[]> {
    return ofLiveEmergencies(db).where('org_id', '=', orgId).execute()
}

export function selectForPatrollers(
    db: Db,
    ids: readonly string[],
): Promise<JoinedHelpRow[]> {
    return ofLiveEmergencies(db)
        .where(sql<boolean>`array[helper_id, patroller_id] && ${ids}::uuid[]`)
        .execute()
}

export function selectLatestRequest(
    db: Db,
    alertId: string,
    helperId: string,
): Promise<HelpRow | undefined> {
    return db
        .selectFrom('help_requests')
        .selectAll()
        .where((row) => row.and({ alert_id: alertId, helper_id: helperId }))
        .orderBy('number', 'desc')
        .limit(1)
        .executeTakeFirst()
}

export function selectHelper(
    db: Db,
    orgId: string,
    id: string,
): Promise<{ name: string; isInEmergency: boolean } | undefined> {
    return db
        .selectFrom('users')
        .select([
            'display_name as name',
            sql<boolean>`exists (
                select from alerts where type = 'emergency' and status <> 'resolved' and org_id = ${orgId} and patroller_id = ${id}
            )`.as('isInEmergency'),
        ])
        .where((row) =>
            row.and({ id, org_id: orgId, role: 'patroller', active: true }),
        )
        .executeTakeFirst()
}

export function lockRequest(db: Db, id: string): Promise<HelpRow> {
    return db
        .selectFrom('help_requests')
        .selectAll()
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow()
}

export function insertRequest(
    db: Db,
    row: NewHelpRow,
): Promise<{ id: string }> {
    return db
        .insertInto('help_requests')
        .values(row)
        .returning('id')
        .executeTakeFirstOrThrow()
}

/** Raises the version of each that has not ended, even where the change is empty, and returns their ids. */
export async function updateActiveRequests(
    db: Db,
    filter: { id: string } | { alert_id: string },
    change: HelpChange,
): Promise<string[]> {
    const rows = await db
        .updateTable('help_requests')
        .set((row) => ({ ...change, version: row('version', '+', 1) }))
        .where((row) => row.and(filter))
        .where('ended_at', 'is', null)
        .returning('id')
        .execute()
    return rows.map(({ id }) => id)
}
