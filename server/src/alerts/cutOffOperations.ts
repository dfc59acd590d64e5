import type { CutOff, EntryKind } from '@wardline/domain/alerts/schemas'
import { type Db, violatesConstraint } from '../db/database.ts'
import type { SkippedIds } from '../db/sql/dueRows.ts'
import type { Context } from '../platform/context.ts'
import { type Fired, fireNext } from '../platform/sweeper.ts'
import {
    ACCESS_IN_EMERGENCY,
    claimChangedCutOff,
    skipAccessInEmergencyCheck,
} from './cutOffQueries.ts'
import { applyAlertUpdate } from './updateOperations.ts'

/** Whether a commit was refused because it would deactivate, suspend or change the role of a patroller in an emergency. */
export function isCutOffError(error: unknown): boolean {
    return violatesConstraint(error, ACCESS_IN_EMERGENCY)
}

/** Lets this transaction do so all the same, once someone has seen the emergency and confirmed. */
export function allowCutOff(db: Db): Promise<void> {
    return skipAccessInEmergencyCheck(db)
}

function toEntryKind(before: CutOff | null, after: CutOff | null): EntryKind {
    if (after === null) return 'signed_in'
    return before === 'deactivated' ? 'reactivated' : after
}

/** Tells the desk when the patroller in an emergency can no longer be reached in the app, and when they are back. */
export function reportCutOffs(
    context: Context,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    return fireNext(
        context.db,
        (db) => claimChangedCutOff(db, new Date(now), skipped),
        (db, alert) =>
            applyAlertUpdate(
                db,
                alert,
                {
                    change: { cut_off: alert.cutOffNow },
                    entries: [
                        { kind: toEntryKind(alert.cut_off, alert.cutOffNow) },
                    ],
                },
                now,
            ),
    )
}
