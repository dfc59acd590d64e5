import type { RevisedOccurrence } from '@wardline/domain/alerts/schemas'
import type { OccurrenceDraft } from '@wardline/domain/occurrences/schemas'
import type { Db } from '../db/database.ts'
import { lockRoundAlerts } from './queries.ts'
import type { NewEntry } from './timelineQueries.ts'
import { applyAlertUpdate } from './updateOperations.ts'

interface OccurrenceChange {
    readonly roundId: string
    readonly occurrenceId: string
    readonly before: OccurrenceDraft
    readonly after: RevisedOccurrence
}

function countMissingPhotos(
    { photoIds }: OccurrenceDraft,
    other: OccurrenceDraft,
): number {
    return photoIds.filter((id) => !other.photoIds.includes(id)).length
}

function listChanges({ before, after }: OccurrenceChange): NewEntry[] {
    if (after.withdrawn) return [{ kind: 'occurrence_deleted' }]
    const added = countMissingPhotos(after, before)
    const removed = countMissingPhotos(before, after)
    const entries: NewEntry[] = []
    if (after.severity !== before.severity)
        entries.push({ kind: 'severity_changed', text: after.severity })
    if (after.category !== before.category)
        entries.push({ kind: 'category_changed', text: after.category })
    if (after.description !== before.description)
        entries.push({ kind: 'occurrence_edited', text: after.description })
    if (added > 0) entries.push({ kind: 'photos_added', count: added })
    if (removed > 0) entries.push({ kind: 'photos_removed', count: removed })
    return entries
}

/** Says on the occurrence's alert, if it has one, what changed. A withdrawal may be forced, so only the desk resolves it. */
export async function reviseOccurrenceAlert(
    db: Db,
    change: OccurrenceChange,
    now: number,
): Promise<void> {
    const entries = listChanges(change)
    const [alert] = await lockRoundAlerts(db, {
        roundId: change.roundId,
        types: ['high_occurrence'],
        onceKey: change.occurrenceId,
    })
    if (!alert || entries.length === 0) return
    const update = {
        // A resolved alert cannot change, though its timeline grows.
        change:
            alert.status === 'resolved'
                ? {}
                : { revised_occurrence: change.after },
        entries: entries.map((entry) => ({
            ...entry,
            byId: alert.patroller_id,
        })),
    }
    await applyAlertUpdate(db, alert, update, now)
}
