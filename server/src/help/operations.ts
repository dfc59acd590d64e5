import { isDeepStrictEqual } from 'node:util'
import type { HelpAsk } from '@wardline/domain/help/api'
import { HELP_ANSWER_TIME } from '@wardline/domain/help/schemas'
import type { Db } from '../db/database.ts'
import type { AlertRow } from '../db/tables/alerts.ts'
import type { HelpChange, HelpRow } from '../db/tables/help.ts'
import type { Member } from '../db/tables/users.ts'
import {
    type FrameEvent,
    publishAll,
    type RecordSource,
} from '../platform/events.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { toHelpRequest, toPatrollerRecords } from './mappers.ts'
import {
    insertRequest,
    type JoinedHelpRow,
    lockRequest,
    selectForDesk,
    selectForPatrollers,
    selectHelper,
    selectLatestRequest,
    selectRequests,
    updateActiveRequests,
} from './queries.ts'

const SHOWN_TO_HELPERS = ['position', 'landmark', 'note', 'site_id'] as const

export const helpRecords: RecordSource = {
    listForDesk: async (db, orgId) =>
        (await selectForDesk(db, orgId)).map(toHelpRequest),
    listForPatrollers: async (db, patrollerIds) =>
        (await selectForPatrollers(db, patrollerIds))
            .flatMap(toPatrollerRecords)
            .filter(
                ({ record }) =>
                    record.kind === 'coming_helper' || record.endedAt === null,
            ),
}

function toEvents(row: JoinedHelpRow): FrameEvent[] {
    const orgId = row.org_id
    const type = 'record.updated'
    return [
        {
            audience: { orgId, desks: true, userIds: [] },
            frame: { type, record: toHelpRequest(row) },
        },
        ...toPatrollerRecords(row).map(({ userId, record }): FrameEvent => ({
            audience: { orgId, desks: false, userIds: [userId] },
            frame: { type, record },
        })),
    ]
}

async function publishRequests(db: Db, ids: readonly string[]): Promise<void> {
    if (ids.length > 0)
        await publishAll(db, (await selectRequests(db, ids)).flatMap(toEvents))
}

/** Any of the organisation's for a desk, and for a patroller only one that was put to them. */
export async function getAccessibleRequest(
    db: Db,
    { id, orgId, role }: Member,
    requestId: string,
): Promise<JoinedHelpRow> {
    const rows = await selectRequests(db, [requestId])
    return orNotFound(
        rows.find(
            (row) =>
                row.org_id === orgId &&
                (role !== 'patroller' || row.helper_id === id),
        ),
    )
}

interface OpenedRequest {
    readonly id: string
    readonly helperName: string
    readonly isNew: boolean
}

/** For an emergency that this transaction has locked. Where the helper was asked already, that request is returned. */
export async function openRequest(
    db: Db,
    operator: Member,
    alertId: string,
    { helperId, number }: HelpAsk,
    now: number,
): Promise<OpenedRequest> {
    const latest = await selectLatestRequest(db, alertId, helperId)
    if (latest && (!latest.ended_at || latest.number >= number))
        return { id: latest.id, helperName: latest.helper_name, isNew: false }
    const { name, isInEmergency } = orNotFound(
        await selectHelper(db, operator.orgId, helperId),
    )
    if (isInEmergency) throw new HttpError(409, 'helperInEmergency', { name })
    const { id } = await insertRequest(db, {
        alert_id: alertId,
        helper_id: helperId,
        helper_name: name,
        number: (latest?.number ?? 0) + 1,
        asked_by: operator.id,
        asked_by_name: operator.name,
        asked_at: new Date(now),
        answer_due_at: new Date(now + HELP_ANSWER_TIME),
    })
    await publishRequests(db, [id])
    return { id, helperName: name, isNew: true }
}

/** Locks a request, and stores and publishes its update. One that has ended gets none. Lock its alert first, or not at all. */
export async function changeRequest<Update extends { change: HelpChange }>(
    db: Db,
    id: string,
    getUpdate: (request: HelpRow) => Promise<Update | null> | Update | null,
): Promise<Update | null> {
    const request = await lockRequest(db, id)
    const update = request.ended_at ? null : await getUpdate(request)
    if (update)
        await publishRequests(
            db,
            await updateActiveRequests(db, { id }, update.change),
        )
    return update
}

/** Passes a change in an emergency on to its helpers, and stands them all down when it is resolved. */
export async function updateHelpers(
    db: Db,
    before: AlertRow,
    after: AlertRow,
): Promise<void> {
    if (after.type !== 'emergency' || before.resolved_at) return
    const isSame = SHOWN_TO_HELPERS.every((column) =>
        isDeepStrictEqual(before[column], after[column]),
    )
    if (isSame && !after.resolved_at) return
    const change: HelpChange = after.resolved_at
        ? { ended_at: after.resolved_at, end_reason: 'resolved' }
        : {}
    await publishRequests(
        db,
        await updateActiveRequests(db, { alert_id: after.id }, change),
    )
}
