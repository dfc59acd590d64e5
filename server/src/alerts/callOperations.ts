import type { DialledCall } from '@wardline/domain/alerts/callsApi'
import { MIN_MAIL_INTERVAL } from '@wardline/domain/alerts/escalation'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Member } from '../db/tables/users.ts'
import { getOrganisation } from '../organisations/operations.ts'
import type { Context } from '../platform/context.ts'
import { HttpError } from '../platform/httpError.ts'
import { skipIfDuplicate } from './deskOperations.ts'
import { queueAlertMail } from './mailOperations.ts'
import { findSupervisorRequest } from './supervisorMail.ts'
import { selectTimeline } from './timelineQueries.ts'
import { applyDeskEntry } from './transitions.ts'
import { changeAlert } from './updateOperations.ts'

/** The request may arrive long after the call, so it takes the desk's time, within the alert's life so far. */
export function logCall(
    context: Context,
    operator: Member,
    alertId: string,
    call: DialledCall,
): Promise<Alert> {
    return changeAlert(
        context,
        operator,
        alertId,
        skipIfDuplicate(operator, call, (alert, now) => {
            const earliest = alert.received_at.getTime()
            const at = Math.min(Math.max(call.at, earliest), now)
            return applyDeskEntry(
                alert,
                { ...call, kind: 'dialled', byId: operator.id, at },
                now,
            )
        }),
    )
}

export function notifySupervisor(
    context: Context,
    operator: Member,
    alertId: string,
    clientId: string,
): Promise<Alert> {
    return changeAlert(
        context,
        operator,
        alertId,
        skipIfDuplicate(operator, { clientId }, async (alert, now, db) => {
            const { supervisor } = await getOrganisation(db, operator.orgId)
            if (!supervisor.email)
                throw new HttpError(409, 'noSupervisorAddress')
            const last = findSupervisorRequest(
                await selectTimeline(db, alertId),
            )
            if (last?.by && now - last.at < MIN_MAIL_INTERVAL)
                throw new HttpError(409, 'supervisorJustNotified', {
                    name: last.by.name,
                })
            await queueAlertMail(
                db,
                {
                    kind: 'supervisor',
                    org_id: alert.org_id,
                    alert_ids: [alertId],
                },
                now,
            )
            return applyDeskEntry(
                alert,
                { kind: 'supervisor_requested', byId: operator.id, clientId },
                now,
            )
        }),
    )
}
