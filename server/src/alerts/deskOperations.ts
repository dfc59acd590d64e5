import type { NoteRequest } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { HttpError } from '../platform/httpError.ts'
import { selectEntryByClientId } from './timelineQueries.ts'
import {
    applyAcknowledge,
    applyNote,
    applyResolve,
    type Resolution,
} from './transitions.ts'
import {
    changeAlert,
    changeAlerts,
    type GetAlertUpdate,
} from './updateOperations.ts'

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

/** Makes no update where the alert's timeline already has this entry from this author. */
export function skipIfDuplicate(
    author: Member,
    { clientId, note }: Partial<NoteRequest>,
    getUpdate: GetAlertUpdate,
): GetAlertUpdate {
    return async (alert, now, db) => {
        const written =
            clientId &&
            (await selectEntryByClientId(db, alert.id, author.id, clientId))
        if (!written) return getUpdate(alert, now, db)
        if (note !== undefined && written.text !== note)
            throw new HttpError(409, 'clientIdInUse')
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

/** Those that someone has acknowledged or resolved meanwhile are returned unchanged. */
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
