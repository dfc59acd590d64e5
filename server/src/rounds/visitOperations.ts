import type { AttemptReply } from '@wardline/domain/rounds/api'
import {
    type AttemptInput,
    evaluateAttempt,
    findCheckpoint,
    isRepeatedTagRead,
} from '@wardline/domain/rounds/attempts'
import type { Attempt, Round, Shortfall } from '@wardline/domain/rounds/schemas'
import {
    getOpeningTime,
    roundDisplayStatus,
} from '@wardline/domain/rounds/status'
import { applyAttempt, getGapEnd } from '@wardline/domain/rounds/transitions'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { type Arrival, toServerTime } from '@wardline/domain/time/capture'
import { MINUTE } from '@wardline/domain/time/units'
import { addToTimelines, raiseAlert } from '../alerts/operations.ts'
import { claimId } from '../db/clientIds.ts'
import { findProofPhoto } from '../photos/operations.ts'
import type { Context } from '../platform/context.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { findCheckpointByTag } from '../sites/checkpointOperations.ts'
import { raiseMockedPosition } from '../tracking/mockedOperations.ts'
import { insertAttempt, selectStoredAttempt } from './evidenceQueries.ts'
import { raiseLateCheckpoint } from './overdueOperations.ts'
import { listWalkedCopies } from './startSubmitOperations.ts'
import { runStep, type Step, type StepCall } from './stepOperations.ts'

const PHOTO_TIME_TOLERANCE = MINUTE

/**
 * The round's opening. A photo is timed by its own upload, so where the phone's clock was changed on the way, this
 * moves back by as much as the two readings of the attempt's time differ. There is no latest time: a slow upload
 * makes a photo look later than it was.
 */
function getEarliestPhotoTime(
    { round, capture }: Step,
    arrival: Arrival,
): Date {
    const corrected = toServerTime(capture.at, arrival)
    const tolerance =
        PHOTO_TIME_TOLERANCE +
        Math.abs((capture.reckonedAt ?? corrected) - corrected)
    return new Date(getOpeningTime(round) - tolerance)
}

/** A photo that cannot prove this visit counts as none. */
async function withOwnPhoto(
    step: Step,
    input: AttemptInput,
    arrival: Arrival,
): Promise<AttemptInput> {
    if (input.kind !== 'verify' || input.photoId === null) return input
    const { db, patroller, round } = step
    const photoId = await findProofPhoto(
        db,
        patroller,
        input.photoId,
        round.id,
        getEarliestPhotoTime(step, arrival),
    )
    return { ...input, photoId }
}

/** An attempt that this patroller has sent before keeps its first result. */
async function storeAttempt(
    { db, round, patroller, clientId }: Step,
    evaluated: Attempt,
): Promise<{ attempt: Attempt; isNew: boolean }> {
    const { id } = await claimId(db, patroller.id, 'attempts', clientId)
    const attempt = { ...evaluated, id }
    if (await insertAttempt(db, round.id, attempt))
        return { attempt, isNew: true }
    const { round_id: roundId, shortfalls } = await selectStoredAttempt(db, id)
    if (roundId !== round.id) throw new HttpError(409, 'clientIdInUse')
    return { attempt: { ...attempt, shortfalls }, isNew: false }
}

/** Evidence that passes on any copy of the round that the phone has had is good. */
async function evaluateOnWalkedCopy(
    step: Step,
    input: AttemptInput,
): Promise<{ walked: Round; evaluated: Attempt }> {
    const results = (await listWalkedCopies(step)).flatMap((walked) => {
        const evaluated = evaluateAttempt(
            walked,
            input,
            step.patroller,
            step.arrival,
        )
        return evaluated ? { walked, evaluated } : []
    })
    return orNotFound(
        results.find(({ evaluated }) => evaluated.outcome !== 'failed') ??
            results[0],
    )
}

async function raiseMismatch(
    { db, patroller, round, now }: Step,
    checkpoint: Checkpoint,
    readUid: string,
    { at, position }: Attempt,
): Promise<void> {
    const owner = await findCheckpointByTag(db, patroller.orgId, readUid)
    await raiseAlert(
        db,
        {
            orgId: patroller.orgId,
            roundId: round.id,
            patrollerId: patroller.id,
            facts: {
                type: 'nfc_mismatch',
                checkpointName: checkpoint.name,
                expectedUid: checkpoint.nfcUid,
                readUid,
                tagBelongsTo: owner?.name ?? null,
            },
            onceKey: `${checkpoint.id} ${readUid}`,
            raisedAt: at,
            position,
        },
        now,
    )
}

/** Work done offline shows only now whether the gap was kept. If it was, an alert raised meanwhile gets an entry saying so. */
async function checkGap(
    step: Step,
    attempt: Attempt,
    after: Round,
): Promise<void> {
    const { db, round, now } = step
    const dueAt = getGapEnd(round)
    if (dueAt === null || dueAt > now || getGapEnd(after) === dueAt) return
    if (attempt.at > dueAt) await raiseLateCheckpoint(db, step, now)
    // If the status changes, all of the round's alerts get that entry when the step is saved.
    else if (roundDisplayStatus(after) === roundDisplayStatus(round))
        await addToTimelines(
            db,
            {
                roundId: round.id,
                types: ['late_checkpoint'],
                onceKey: String(dueAt),
            },
            { kind: 'synced_late', text: after.status },
            now,
        )
}

/** Evidence that fails is stored as a failed attempt, and not refused. */
export async function visitCheckpoint(
    context: Context,
    call: StepCall,
    input: AttemptInput,
): Promise<AttemptReply> {
    const failures: Shortfall[] = []
    const round = await runStep(context, call, async (step) => {
        const { walked, evaluated } = await evaluateOnWalkedCopy(
            step,
            await withOwnPhoto(step, input, call.arrival),
        )
        const checkpoint = orNotFound(
            findCheckpoint(walked, input.checkpointId),
        )
        const { tagUid, shortfalls, at } = evaluated
        const isWrongTag =
            tagUid !== null &&
            shortfalls.includes('wrong_tag') &&
            !isRepeatedTagRead(walked, tagUid, at)
        if (input.kind === 'wrongTag') {
            if (tagUid === checkpoint.nfcUid)
                throw new HttpError(400, 'tagIsTheRightOne')
            if (!isWrongTag) return step.round
        }
        const { attempt, isNew } = await storeAttempt(step, evaluated)
        failures.push(...attempt.shortfalls)
        if (!isNew) return step.round

        if (input.fix?.mocked)
            await raiseMockedPosition(
                step.db,
                step.patroller,
                walked.id,
                at,
                step.now,
            )
        if (isWrongTag) await raiseMismatch(step, checkpoint, tagUid, attempt)
        const after = applyAttempt(step.round, attempt)
        await checkGap(step, attempt, after)
        return after
    })
    return failures.length > 0 ? { ...round, shortfalls: failures } : round
}
