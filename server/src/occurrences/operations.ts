import type { Position } from '@wardline/domain/geo/position'
import type {
    OccurrenceReply,
    occurrencesApi,
} from '@wardline/domain/occurrences/api'
import { findNearbyCheckpointName } from '@wardline/domain/occurrences/nearby'
import type { OccurrenceDraft } from '@wardline/domain/occurrences/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import { isShared } from '@wardline/domain/rounds/status'
import { isLocked, wasSubmitted } from '@wardline/domain/rounds/transitions'
import { withServerTime } from '@wardline/domain/time/capture'
import { raiseAlert } from '../alerts/operations.ts'
import { claimId, resolveRecordId } from '../db/clientIds.ts'
import { toTimingColumns } from '../db/columns.ts'
import type { Tables } from '../db/tables.ts'
import type { Call } from '../http/serve.ts'
import type { Context } from '../platform/context.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { isDeskConnected } from '../presence/operations.ts'
import { loadRound } from '../rounds/readOperations.ts'
import {
    recordStep,
    runStep,
    type Step,
    type StepCall,
} from '../rounds/stepOperations.ts'
import {
    attachAwaitedPhotos,
    reviseAlert,
    type SortedDraft,
    sortPhotos,
    toDraft,
} from './changeOperations.ts'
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
    awaitedIds,
}: SortedDraft): Pick<
    OccurrenceRow,
    'category' | 'severity' | 'description' | 'photo_ids' | 'awaited_photo_ids'
> {
    return {
        category,
        severity,
        description,
        photo_ids: photoIds,
        awaited_photo_ids: awaitedIds,
    }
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

/** The reply to a report of high severity says whether any desk is there to see it. */
async function runDraftStep(
    context: Context,
    call: StepCall & { readonly body: OccurrenceDraft },
    apply: (step: Step) => Promise<Round>,
): Promise<OccurrenceReply> {
    const round = await runStep(context, call, apply)
    if (call.body.severity !== 'high') return round
    const deskConnected = await isDeskConnected(context.db, {
        orgId: call.caller.orgId,
        processId: context.database.processId,
        now: new Date(context.clock.now()),
    })
    return { ...round, noDesk: !deskConnected }
}

function requireUnlocked({
    round,
    patroller,
    capture,
    timing,
    now,
}: Step): void {
    // An outbox sends in order, so nothing that follows its own Submit was captured before it.
    // On a shared round, the Submit may be a colleague's.
    const followsSubmit =
        wasSubmitted(round) &&
        !isShared(round) &&
        round.patroller?.id === patroller.id
    // A clock that was set back cannot show that a change came before the end.
    const at = capture.unverified ? now : timing.at
    if (followsSubmit || isLocked(round, at))
        throw new HttpError(409, 'occurrenceLocked')
}

/** Accepted whatever the state of the round: an intruder does not wait for the window. */
export function reportOccurrence(
    context: Context,
    call: Call<typeof occurrencesApi.report>,
): Promise<OccurrenceReply> {
    const { fix } = call.body
    return runDraftStep(context, call, async (step) => {
        const { db, round, patroller, clientId, timing } = step
        const draft = await sortPhotos(step, call.body)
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
        if (!isNew)
            return attachAwaitedPhotos(
                step,
                await getOwnOccurrence(step, clientId),
            )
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
): Promise<OccurrenceReply> {
    return runDraftStep(context, call, async (step) => {
        const { db, round, clientId, timing } = step
        const stored = await getOwnOccurrence(step, call.params.occurrenceId)
        const { id, point, at, deleted_at: deletedAt } = stored
        if (!(await recordStep(step, 'edit_occurrence')))
            return attachAwaitedPhotos(step, stored)
        if (deletedAt) throw new HttpError(404, 'notFound')
        requireUnlocked(step)
        const draft = await sortPhotos(step, call.body)

        await updateOccurrence(db, id, {
            ...toColumns(draft),
            edited_at: new Date(timing.at),
            step_id: clientId,
        })
        await reviseAlert(step, stored, { ...draft, withdrawn: false })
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
        const stored = await getOwnOccurrence(step, call.params.occurrenceId)
        const { id, deleted_at: deletedAt } = stored
        if (deletedAt || !(await recordStep(step, 'delete_occurrence')))
            return round
        requireUnlocked(step)

        await updateOccurrence(db, id, {
            deleted_at: new Date(timing.at),
            step_id: clientId,
        })
        await reviseAlert(step, stored, { ...toDraft(stored), withdrawn: true })
        return loadRound(db, round.id)
    })
}
