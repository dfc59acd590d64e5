import type { Db } from '../db/database.ts'
import { updateAlert } from './queries.ts'
import type { AlertChange, AlertRow } from './tables.ts'
import { insertEntries, type NewEntry } from './timelineQueries.ts'

/** A change to an alert, with what its timeline is to say about it. */
export interface AlertUpdate {
    readonly change: AlertChange
    readonly entries: readonly NewEntry[]
}

/** Revises an alert that this transaction has locked. With no revision, it stays as it is. */
export async function applyAlertUpdate(
    db: Db,
    alert: AlertRow,
    update: AlertUpdate | null,
    now: number,
): Promise<AlertRow> {
    if (!update) return alert
    await insertEntries(db, alert.id, update.entries, now)
    return updateAlert(db, alert.id, update.change)
}
