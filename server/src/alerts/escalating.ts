import { queueUrgentMail } from '../mail/operations.ts'
import type { Context } from '../platform/context.ts'
import { deskStaff } from '../users/operations.ts'
import { emergencyMail } from './emergencyMail.ts'
import {
    claimDueEscalations,
    claimDueNotifications,
} from './escalationQueries.ts'
import { readAlertFile } from './inbox.ts'
import { revise } from './revising.ts'
import { mailing, notifyingAgain } from './transitions.ts'

/** Re-notifies open emergencies, and reminds the desk of acknowledged ones that it has left alone. */
export function notifyDesksAgain(
    context: Context,
    now: number,
): Promise<number> {
    return context.db.transaction().execute(async (db) => {
        const due = await claimDueNotifications(db, new Date(now))
        for (const alert of due)
            await revise(db, alert, notifyingAgain(alert, now), now)
        return due.length
    })
}

export function mailUnanswered(context: Context, now: number): Promise<number> {
    const { processId } = context.database
    const { publicUrl } = context.settings
    return context.db.transaction().execute(async (db) => {
        const due = await claimDueEscalations(db, processId, new Date(now))
        for (const alert of due) {
            const { org_id: orgId, deskConnected } = alert
            const file = await readAlertFile(db, orgId, alert.id)
            const staff = await deskStaff(db, orgId)
            await queueUrgentMail(
                db,
                staff.map((user) =>
                    emergencyMail({ ...file, deskConnected, publicUrl }, user),
                ),
            )
            await revise(db, alert, mailing(alert, staff.length, now), now)
        }
        return due.length
    })
}
