import type { DialledCall } from '@wardline/domain/alerts/callsApi'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { skipIfDuplicate } from './deskOperations.ts'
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
