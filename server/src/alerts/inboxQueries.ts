import type { InboxFilter } from '@wardline/domain/alerts/api'
import type { AlertDetails, AlertStatus } from '@wardline/domain/alerts/schemas'
import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import type { AlertRow } from '../db/tables/alerts.ts'
import {
    type AlertQuery,
    allAlerts,
    isEmergency,
    isUnresolved,
    liveEmergencies,
} from './queries.ts'

function newestFirst(db: Db, orgId: string): AlertQuery {
    return allAlerts(db)
        .where('org_id', '=', orgId)
        .orderBy('received_at', 'desc')
        .orderBy('seq', 'desc')
}

export function selectUnresolved(
    db: Db,
    orgId: string,
    maxRoutine: number,
): Promise<AlertRow[]> {
    const routine = newestFirst(db, orgId)
        .where(isUnresolved)
        .where('type', '<>', 'emergency')
        .limit(maxRoutine)
    const emergencies = liveEmergencies(db)
        .where('org_id', '=', orgId)
        .orderBy('seq', 'desc')
    return db
        .selectFrom(emergencies.as('emergencies'))
        .selectAll()
        .unionAll(db.selectFrom(routine.as('routine')).selectAll())
        .execute()
}

export async function selectLatestEmergencies(
    db: Db,
    patrollerIds: readonly string[],
): Promise<AlertRow[]> {
    const latest = allAlerts(db)
        .where(isEmergency)
        .where('patroller_id', '=', sql.ref<string>('patroller.id'))
        .orderBy('seq', 'desc')
        .limit(1)
    const { rows } = await sql<AlertRow>`
        select latest.* from unnest(${patrollerIds}::uuid[]) as patroller (id), lateral ${latest} latest
    `.execute(db)
    return rows
}

export function buildInboxQuery(
    db: Db,
    orgId: string,
    { type, status, siteId }: InboxFilter,
    after: Pick<AlertRow, 'received_at' | 'seq'> | undefined,
    limit: number,
): AlertQuery {
    let query = newestFirst(db, orgId).limit(limit)
    if (type) query = query.where('type', '=', type)
    if (siteId) query = query.where('site_id', '=', siteId)
    if (status === 'unresolved') query = query.where(isUnresolved)
    else if (status) query = query.where('status', '=', status)
    return after
        ? query.where(
              sql<boolean>`(received_at, seq) < (${after.received_at}, ${after.seq})`,
          )
        : query
}

export function selectCounts(
    db: Db,
    orgId: string,
    resolvedSince: Date,
): Promise<Record<AlertStatus, number>> {
    return db
        .selectFrom('alerts')
        .select([
            sql<number>`count(*) filter (where status = 'open')`.as('open'),
            sql<number>`count(*) filter (where status = 'acknowledged')`.as(
                'acknowledged',
            ),
            sql<number>`(select count(*) from alerts where org_id = ${orgId} and resolved_at > ${resolvedSince})`.as(
                'resolved',
            ),
        ])
        .where('org_id', '=', orgId)
        .where(isUnresolved)
        .executeTakeFirstOrThrow()
}

type Contacts = Pick<
    AlertDetails,
    | 'patrollerPhone'
    | 'siteContacts'
    | 'supervisor'
    | 'siteAddress'
    | 'siteInstructions'
>

export function selectAlert(
    db: Db,
    orgId: string,
    id: string,
): Promise<(AlertRow & Contacts) | undefined> {
    return allAlerts(db)
        .innerJoin('organisations', 'organisations.id', 'alerts.org_id')
        .leftJoin('users', 'users.id', 'alerts.patroller_id')
        .leftJoin('sites', 'sites.id', 'alerts.site_id')
        .select(({ fn }) => [
            'users.phone as patrollerPhone',
            'organisations.supervisor',
            fn.coalesce('sites.contacts', sql<[]>`'{}'`).as('siteContacts'),
            fn.coalesce('sites.address', sql.lit('')).as('siteAddress'),
            fn
                .coalesce('sites.instructions', sql.lit(''))
                .as('siteInstructions'),
        ])
        .where('alerts.org_id', '=', orgId)
        .where('alerts.id', '=', id)
        .executeTakeFirst()
}
