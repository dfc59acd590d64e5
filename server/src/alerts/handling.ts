import type { NoteRequest } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Member } from '../auth/admit.ts'
import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import { orNotFound, HttpError } from '../platform/httpError.ts'
import { lockAlerts } from './queries.ts'
import { applyAlertUpdate, type AlertUpdate } from './revising.ts'
import type { AlertRow } from './tables.ts'
import { selectEntryByClientId } from './timelineQueries.ts'
import {
    applyAcknowledge,
    applyNote,
    type Resolution,
    applyResolve,
} from './transitions.ts'
import { toAlert } from './wire.ts'

type GetAlertUpdate = (
    alert: AlertRow,
    now: number,
    db: Db,
) => Promise<AlertUpdate | null> | AlertUpdate | null

/** Decides on each alert under its lock. One refusal leaves them all as they were. */
function changeAlerts(
    { db, clock }: Context,
    { orgId }: Member,
    alertIds: readonly string[],
    getUpdate: GetAlertUpdate,
): Promise<Alert[]> {
    return db.transaction().execute(async (trx) => {
        const locked = await lockAlerts(trx, orgId, alertIds)
        const now = clock.now()
        const changed: Alert[] = []
        for (const alertId of alertIds) {
            const alert = orNotFound(locked.find(({ id }) => id === alertId))
            const update = await getUpdate(alert, now, trx)
            changed.push(
                toAlert(await applyAlertUpdate(trx, alert, update, now)),
            )
        }
        return changed
    })
}

export async function changeAlert(
    context: Context,
    member: Member,
    alertId: string,
    getUpdate: GetAlertUpdate,
): Promise<Alert> {
    const [alert] = await changeAlerts(context, member, [alertId], getUpdate)
    return orNotFound(alert)
}

function changeRoutineAlerts(
    context: Context,
    operator: Member,
    alertIds: readonly string[],
    getUpdate: GetAlertUpdate,
): Promise<Alert[]> {
    return changeAlerts(context, operator, alertIds, (alert, now, db) => {
        if (alert.type === 'emergency')
            throw new HttpError(409, 'emergencyAmongSeveral')
        return getUpdate(alert, now, db)
    })
}

/** Leaves an alert as it is where its timeline already has this note from this author. */
function skipIfDuplicate(
    author: Member,
    { clientId, note }: NoteRequest,
    getUpdate: GetAlertUpdate,
): GetAlertUpdate {
    return async (alert, now, db) => {
        const written =
            clientId &&
            (await selectEntryByClientId(db, alert.id, author.id, clientId))
        if (!written) return getUpdate(alert, now, db)
        if (written.text !== note) throw new HttpError(409, 'clientIdInUse')
        return null
    }
}

export function acknowledgeAlert(
    context: Context,
    operator: Member,
    alertId: string,
    presses: number | undefined,
): Promise<Alert> {
    return changeAlert(context, operator, alertId, (alert, now) =>
        applyAcknowledge(alert, operator, presses, now),
    )
}

export function addNote(
    context: Context,
    operator: Member,
    alertId: string,
    written: NoteRequest,
): Promise<Alert> {
    return changeAlert(
        context,
        operator,
        alertId,
        skipIfDuplicate(operator, written, (alert, now) =>
            applyNote(alert, operator, written, now),
        ),
    )
}

export function resolveAlert(
    context: Context,
    operator: Member,
    alertId: string,
    resolution: Resolution,
): Promise<Alert> {
    return changeAlert(
        context,
        operator,
        alertId,
        skipIfDuplicate(operator, resolution, (alert, now) =>
            applyResolve(alert, operator, resolution, now),
        ),
    )
}

/** Those that someone has taken or resolved meanwhile come back as they are. */
export function acknowledgeAlerts(
    context: Context,
    operator: Member,
    alertIds: readonly string[],
): Promise<Alert[]> {
    return changeRoutineAlerts(context, operator, alertIds, (alert, now) =>
        alert.status === 'open'
            ? applyAcknowledge(alert, operator, 0, now)
            : null,
    )
}

/** One that was resolved meanwhile, by a colleague or by itself, keeps the note on its timeline. */
export function resolveAlerts(
    context: Context,
    operator: Member,
    alertIds: readonly string[],
    written: NoteRequest,
): Promise<Alert[]> {
    return changeRoutineAlerts(
        context,
        operator,
        alertIds,
        skipIfDuplicate(operator, written, (alert, now) => {
            if (alert.status !== 'resolved')
                return applyResolve(
                    alert,
                    operator,
                    { ...written, presses: 0 },
                    now,
                )
            return alert.resolved_note === written.note
                ? null
                : applyNote(alert, operator, written, now)
        }),
    )
}
