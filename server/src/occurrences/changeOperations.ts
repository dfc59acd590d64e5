import type { RevisedOccurrence } from '@wardline/domain/alerts/schemas'
import type { OccurrenceDraft } from '@wardline/domain/occurrences/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import { reviseOccurrenceAlert } from '../alerts/occurrenceOperations.ts'
import type { Tables } from '../db/tables.ts'
import { filterUsablePhotos } from '../photos/operations.ts'
import { loadRound } from '../rounds/readOperations.ts'
import type { Step } from '../rounds/stepOperations.ts'
import { updateOccurrence } from './queries.ts'

type OccurrenceRow = Tables['occurrences']

/** `photoIds` holds only the photos that have been uploaded. */
export interface SortedDraft extends OccurrenceDraft {
    readonly awaitedIds: string[]
}

export function toDraft(row: OccurrenceRow): OccurrenceDraft {
    const { category, severity, description } = row
    return { category, severity, description, photoIds: row.photo_ids }
}

/** A photo that has not come must not hold back the report, or its alert. */
export async function sortPhotos(
    { db, patroller, round }: Step,
    draft: OccurrenceDraft,
): Promise<SortedDraft> {
    const sorted: SortedDraft = { ...draft, photoIds: [], awaitedIds: [] }
    for (const id of draft.photoIds) {
        const [usable] = await filterUsablePhotos(db, patroller, [id], round.id)
        if (!usable) sorted.awaitedIds.push(id)
        else if (!sorted.photoIds.includes(usable)) sorted.photoIds.push(usable)
    }
    return sorted
}

export function reviseAlert(
    { db, now }: Step,
    stored: OccurrenceRow,
    { category, severity, description, photoIds, withdrawn }: RevisedOccurrence,
): Promise<void> {
    const change = {
        roundId: stored.round_id,
        occurrenceId: stored.id,
        before: toDraft(stored),
        after: { category, severity, description, photoIds, withdrawn },
    }
    return reviseOccurrenceAlert(db, change, now)
}

/** A write that went ahead of its photos is repeated once they are uploaded. Only photos that it named then can be attached. */
export async function attachAwaitedPhotos(
    step: Step,
    stored: OccurrenceRow,
): Promise<Round> {
    const { db, round } = step
    const draft = toDraft(stored)
    const { photoIds: arrived, awaitedIds } = await sortPhotos(step, {
        ...draft,
        photoIds: stored.awaited_photo_ids,
    })
    if (stored.deleted_at || arrived.length === 0) return round
    const photoIds = [...draft.photoIds, ...arrived]
    await updateOccurrence(db, stored.id, {
        photo_ids: photoIds,
        awaited_photo_ids: awaitedIds,
    })
    await reviseAlert(step, stored, { ...draft, photoIds, withdrawn: false })
    return loadRound(db, round.id)
}
