import type { Db } from '../db/database.ts'
import { updateAlert } from './queries.ts'
import type { AlertChange, AlertRow } from './tables.ts'
import { insertEntries, type NewEntry } from './timelineQueries.ts'

/** A change to an alert, with what its timeline is to say about it. */
export interface Revision {
    readonly change: AlertChange
    readonly entries: readonly NewEntry[]
}

/** Revises an alert that this transaction has locked. With no revision, it stays as it is. */
export async function revise(
    db: Db,
    alert: AlertRow,
    revision: Revision | null,
    now: number,
): Promise<AlertRow> {
    if (!revision) return alert
    await insertEntries(db, alert.id, revision.entries, now)
    return updateAlert(db, alert.id, revision.change)
}
