import type { InboxFilter } from '@wardline/domain/alerts/api'
import { MAX_REPORT_TRAIL_LENGTH } from '@wardline/domain/alerts/incidentApi'
import type {
    Alert,
    AlertDetails,
    AlertStatus,
} from '@wardline/domain/alerts/schemas'
import { id, type Page, PAGE_SIZE } from '@wardline/domain/api/fields'
import { MAX_SNAPSHOT_ROUTINE_ALERTS } from '@wardline/domain/live/frames'
import { DAY } from '@wardline/domain/time/units'
import { z } from 'zod'
import type { Db } from '../db/database.ts'
import type { AlertRow } from '../db/tables/alerts.ts'
import { listHelperHistories } from '../help/positionOperations.ts'
import { parseCursor } from '../platform/cursor.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import {
    buildInboxQuery,
    selectAlert,
    selectCounts,
    selectLatestEmergencies,
    selectUnresolved,
} from './inboxQueries.ts'
import { getTrail } from './locationOperations.ts'
import { toAlert, toPatrollerAlert } from './mappers.ts'
import { selectAllMessages, selectTimeline } from './timelineQueries.ts'

/** The alerts of a desk's snapshot. */
export async function listUnresolvedAlerts(
    db: Db,
    orgId: string,
): Promise<Alert[]> {
    const rows = await selectUnresolved(db, orgId, MAX_SNAPSHOT_ROUTINE_ALERTS)
    return rows.map(toAlert)
}

/** The alerts of these patrollers' snapshots: the latest emergency of each. */
export async function listLatestEmergencies(
    db: Db,
    patrollerIds: readonly string[],
): Promise<Alert[]> {
    const rows = await selectLatestEmergencies(db, patrollerIds)
    return rows.map(toAlert).map(toPatrollerAlert)
}

const inboxCursor = z.tuple([id]).transform(([alertId]) => alertId)

async function findAlertAtCursor(
    db: Db,
    orgId: string,
    cursor: string | undefined,
): Promise<AlertRow | undefined> {
    const alertId = parseCursor(inboxCursor, cursor)
    if (!alertId) return undefined
    const alert = await selectAlert(db, orgId, alertId)
    if (!alert) throw new HttpError(400, 'staleCursor')
    return alert
}

export async function listInbox(
    db: Db,
    orgId: string,
    { cursor, ...filter }: InboxFilter & { cursor?: string },
): Promise<Page<Alert>> {
    const after = await findAlertAtCursor(db, orgId, cursor)
    const rows = await buildInboxQuery(
        db,
        orgId,
        filter,
        after,
        PAGE_SIZE + 1,
    ).execute()
    const items = rows.slice(0, PAGE_SIZE).map(toAlert)
    return {
        items,
        next: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null,
    }
}

export function countAlerts(
    db: Db,
    orgId: string,
    now: number,
): Promise<Record<AlertStatus, number>> {
    return selectCounts(db, orgId, new Date(now - DAY))
}

/** The caller has already checked access to the alert. */
export async function getAlertLog(
    db: Db,
    alertId: string,
): Promise<Pick<AlertDetails, 'timeline' | 'messages'>> {
    return {
        timeline: await selectTimeline(db, alertId),
        messages: await selectAllMessages(db, alertId),
    }
}

export async function getAlertDetails(
    db: Db,
    orgId: string,
    alertId: string,
): Promise<AlertDetails> {
    const row = orNotFound(await selectAlert(db, orgId, alertId))
    return {
        alert: toAlert(row),
        ...(await getAlertLog(db, alertId)),
        trail: await getTrail(db, row),
        helpers: await listHelperHistories(db, alertId),
        patrollerPhone: row.patrollerPhone,
        siteContacts: row.siteContacts,
        supervisor: row.supervisor,
        siteAddress: row.siteAddress,
        siteInstructions: row.siteInstructions,
    }
}

export async function getWholeTrail(
    db: Db,
    orgId: string,
    alertId: string,
): Promise<AlertDetails['trail']> {
    return getTrail(
        db,
        orNotFound(await selectAlert(db, orgId, alertId)),
        MAX_REPORT_TRAIL_LENGTH,
    )
}
