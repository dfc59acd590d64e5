import { type Failed, fireNext } from '../deadlines/rows.ts'
import { queueUrgentMail } from '../mail/operations.ts'
import type { Context } from '../platform/context.ts'
import { deskStaff } from '../users/operations.ts'
import { emergencyMail } from './emergencyMail.ts'
import {
    claimDueEscalation,
    claimDueNotification,
} from './escalationQueries.ts'
import { readAlertFile } from './inbox.ts'
import { revise } from './revising.ts'
import { mailing, notifyingAgain } from './transitions.ts'

/** Re-notifies open emergencies, and reminds the desk of acknowledged ones that it has left alone. */
export function notifyDesksAgain(
    context: Context,
    now: number,
    failed: Failed,
): Promise<number> {
    const { processId } = context.database
    return fireNext(
        context.db,
        (db) =>
            claimDueNotification(db, { processId, now: new Date(now), failed }),
        (db, alert) => revise(db, alert, notifyingAgain(alert, now), now),
    )
}

export function mailUnanswered(
    context: Context,
    now: number,
    failed: Failed,
): Promise<number> {
    const { processId } = context.database
    const { publicUrl } = context.settings
    return fireNext(
        context.db,
        (db) =>
            claimDueEscalation(db, { processId, now: new Date(now), failed }),
        async (db, alert) => {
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
        },
    )
}
