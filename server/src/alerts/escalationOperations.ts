import type { SkippedIds } from '../db/sql/dueRows.ts'
import type { Context } from '../platform/context.ts'
import { type Fired, fireNext } from '../platform/sweeper.ts'
import { claimDueDigest, markDigested } from './digestQueries.ts'
import {
    claimDueEscalation,
    claimDueNotification,
    clearNoDeskMailed,
} from './escalationQueries.ts'
import { queueAlertMail } from './mailOperations.ts'
import { updateAlert } from './queries.ts'
import { applyMailQueued, applyRenotify } from './transitions.ts'
import { applyAlertUpdate } from './updateOperations.ts'

/** Re-notifies open emergencies, and reminds the desk of acknowledged ones that it has left alone. */
export function renotifyDesks(
    context: Context,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    const { processId } = context.database
    return fireNext(
        context.db,
        (db) =>
            claimDueNotification(db, {
                processId,
                now: new Date(now),
                skipped,
            }),
        (db, alert) =>
            applyAlertUpdate(db, alert, applyRenotify(alert, now), now),
    )
}

export async function queueEscalationMail(
    context: Context,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    const { processId } = context.database
    const sweep = { processId, now: new Date(now), skipped }
    await clearNoDeskMailed(context.db, sweep)
    return fireNext(
        context.db,
        (db) => claimDueEscalation(db, sweep),
        async (db, alert) => {
            const { id, org_id } = alert
            await queueAlertMail(
                db,
                { kind: 'emergency', org_id, alert_ids: [id] },
                now,
            )
            await updateAlert(db, id, applyMailQueued(alert, now))
        },
    )
}

/** A digest takes every serious alert that has not been mailed, so the organisation's next is ten minutes off or more. */
export function queueDigest(
    context: Context,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    const { processId } = context.database
    return fireNext(
        context.db,
        (db) => claimDueDigest(db, { processId, now: new Date(now), skipped }),
        async (db, { id, org_id }) => {
            const ids = await markDigested(db, org_id, new Date(now))
            const others = ids.filter((other) => other !== id)
            await queueAlertMail(
                db,
                { kind: 'digest', org_id, alert_ids: [id, ...others] },
                now,
            )
        },
    )
}
