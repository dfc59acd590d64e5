import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Db } from '../db/database.ts'
import type { AlertChange, AlertRow } from '../db/tables/alerts.ts'
import type { Member } from '../db/tables/users.ts'
import { updateHelpers } from '../help/operations.ts'
import type { Context } from '../platform/context.ts'
import { orNotFound } from '../platform/httpError.ts'
import { toAlert } from './mappers.ts'
import { lockAlerts, updateAlert } from './queries.ts'
import { insertEntries, type NewEntry } from './timelineQueries.ts'

/** A change to an alert, with the entries for its timeline. */
export interface AlertUpdate {
    readonly change: AlertChange
    readonly entries: readonly NewEntry[]
}

/** Updates an alert that this transaction has locked. With no update, it stays as it is. */
export async function applyAlertUpdate(
    db: Db,
    alert: AlertRow,
    update: AlertUpdate | null,
    now: number,
): Promise<AlertRow> {
    if (!update) return alert
    await insertEntries(db, alert.id, update.entries, now)
    const updated = await updateAlert(db, alert.id, update.change)
    await updateHelpers(db, alert, updated)
    return updated
}

export type GetAlertUpdate = (
    alert: AlertRow,
    now: number,
    db: Db,
) => Promise<AlertUpdate | null> | AlertUpdate | null

/** Locks the alerts and updates each, in one transaction. One error leaves them all unchanged. */
export function changeAlerts(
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
