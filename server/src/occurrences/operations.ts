import type { Position } from '@wardline/domain/geo/position'
import type { occurrencesApi } from '@wardline/domain/occurrences/api'
import { findNearbyCheckpointName } from '@wardline/domain/occurrences/nearby'
import type { OccurrenceDraft } from '@wardline/domain/occurrences/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import { isLocked, wasSubmitted } from '@wardline/domain/rounds/transitions'
import { withServerTime } from '@wardline/domain/time/capture'
import { addToTimelines, raiseAlert } from '../alerts/operations.ts'
import { claimId, resolveRecordId } from '../db/clientIds.ts'
import { toTimingColumns } from '../db/columns.ts'
import type { Tables } from '../db/tables.ts'
import type { Call } from '../http/serve.ts'
import { filterUsablePhotos } from '../photos/operations.ts'
import type { Context } from '../platform/context.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { loadRound } from '../rounds/readOperations.ts'
import { recordStep, runStep, type Step } from '../rounds/stepOperations.ts'
import {
    insertOccurrence,
    selectOwnOccurrence,
    updateOccurrence,
} from './queries.ts'

type OccurrenceRow = Tables['occurrences']

function toColumns({
    category,
    severity,
    description,
    photoIds,
}: OccurrenceDraft): Pick<
    OccurrenceRow,
    'category' | 'severity' | 'description' | 'photo_ids'
> {
    return { category, severity, description, photo_ids: photoIds }
}

/** A photo that never came must not hold back the report, or its alert. */
async function withUsablePhotos(
    { db, patroller, round }: Step,
    draft: OccurrenceDraft,
): Promise<OccurrenceDraft> {
    const photoIds = await filterUsablePhotos(
        db,
        patroller,
        draft.photoIds,
        round.id,
    )
    return { ...draft, photoIds }
}

async function getOwnOccurrence(
    { db, round, patroller }: Step,
    id: string,
): Promise<OccurrenceRow> {
    return orNotFound(
        await selectOwnOccurrence(db, {
            id: await resolveRecordId(db, patroller.id, 'occurrences', id),
            round_id: round.id,
            user_id: patroller.id,
        }),
    )
}

/** One alert for an occurrence, which keeps what was reported when it first became high. */
async function raiseAlertIfHigh(
    { db, patroller, round, timing, now }: Step,
    occurrenceId: string,
    { category, severity, description, photoIds }: OccurrenceDraft,
    position: Position | null,
): Promise<void> {
    if (severity !== 'high') return
    await raiseAlert(
        db,
        {
            orgId: patroller.orgId,
            roundId: round.id,
            patrollerId: patroller.id,
            facts: {
                type: 'high_occurrence',
                occurrenceId,
                category,
                severity,
                description,
                photoIds,
            },
            onceKey: occurrenceId,
            raisedAt: timing.at,
            position,
        },
        now,
    )
}

function addToAlertTimeline(
    { db, patroller, round, now }: Step,
    occurrenceId: string,
    entry: { kind: 'occurrence_edited' | 'occurrence_deleted'; text?: string },
): Promise<void> {
    return addToTimelines(
        db,
        {
            roundId: round.id,
            types: ['high_occurrence'],
            onceKey: occurrenceId,
        },
        { ...entry, byId: patroller.id },
        now,
    )
}

function requireUnlocked({
    round,
    patroller,
    capture,
    timing,
    now,
}: Step): void {
    // An outbox sends in order, so nothing that follows its own Submit was captured before it.
    const followsSubmit =
        wasSubmitted(round) && round.patroller?.id === patroller.id
    // A clock that was set back cannot show that a change came before the end.
    const at = capture.unverified ? now : timing.at
    if (followsSubmit || isLocked(round, at))
        throw new HttpError(409, 'occurrenceLocked')
}

/** Accepted whatever the state of the round: an intruder does not wait for the window. */
export function reportOccurrence(
    context: Context,
    call: Call<typeof occurrencesApi.report>,
): Promise<Round> {
    const { fix } = call.body
    return runStep(context, call, async (step) => {
        const { db, round, patroller, clientId, timing } = step
        const draft = await withUsablePhotos(step, call.body)
        const { id } = await claimId(db, patroller.id, 'occurrences', clientId)
        const isNew = await insertOccurrence(db, {
            id,
            round_id: round.id,
            user_id: patroller.id,
            point: fix && { lat: fix.lat, lng: fix.lng },
            near_checkpoint: findNearbyCheckpointName(round, fix),
            ...toColumns(draft),
            ...toTimingColumns(timing),
        })
        if (!isNew) {
            await getOwnOccurrence(step, clientId)
            return round
        }
        await raiseAlertIfHigh(
            step,
            id,
            draft,
            fix && withServerTime(fix, step.arrival),
        )
        return loadRound(db, round.id)
    })
}

export function editOccurrence(
    context: Context,
    call: Call<typeof occurrencesApi.edit>,
): Promise<Round> {
    return runStep(context, call, async (step) => {
        const { db, round, clientId, timing } = step
        const {
            id,
            point,
            at,
            deleted_at: deletedAt,
        } = await getOwnOccurrence(step, call.params.occurrenceId)
        if (!(await recordStep(step, 'edit_occurrence'))) return round
        if (deletedAt) throw new HttpError(404, 'notFound')
        requireUnlocked(step)
        const draft = await withUsablePhotos(step, call.body)

        await updateOccurrence(db, id, {
            ...toColumns(draft),
            edited_at: new Date(timing.at),
            step_id: clientId,
        })
        await addToAlertTimeline(step, id, {
            kind: 'occurrence_edited',
            text: draft.description,
        })
        await raiseAlertIfHigh(
            step,
            id,
            draft,
            point && { ...point, accuracyM: null, at: at.getTime() },
        )
        return loadRound(db, round.id)
    })
}

export function deleteOccurrence(
    context: Context,
    call: Call<typeof occurrencesApi.remove>,
): Promise<Round> {
    return runStep(context, call, async (step) => {
        const { db, round, clientId, timing } = step
        const { id, deleted_at: deletedAt } = await getOwnOccurrence(
            step,
            call.params.occurrenceId,
        )
        if (deletedAt || !(await recordStep(step, 'delete_occurrence')))
            return round
        requireUnlocked(step)

        await updateOccurrence(db, id, {
            deleted_at: new Date(timing.at),
            step_id: clientId,
        })
        await addToAlertTimeline(step, id, { kind: 'occurrence_deleted' })
        return loadRound(db, round.id)
    })
}
