import {
    findCheckpoint,
    isRepeatedTagRead,
    evaluateAttempt,
    type AttemptInput,
} from '@wardline/domain/rounds/attempts'
import type { Attempt, Round } from '@wardline/domain/rounds/schemas'
import {
    getOpeningTime,
    roundDisplayStatus,
} from '@wardline/domain/rounds/status'
import { applyAttempt, getGapEnd } from '@wardline/domain/rounds/transitions'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { type Arrival, toServerTime } from '@wardline/domain/time/capture'
import { MINUTE } from '@wardline/domain/time/units'
import { addToTimelines, raiseAlert } from '../alerts/operations.ts'
import { photoAsProof } from '../photos/operations.ts'
import { claimId } from '../platform/clientIds.ts'
import type { Context } from '../platform/context.ts'
import { orNotFound, Refusal } from '../platform/httpError.ts'
import { checkpointWithTag } from '../sites/operations.ts'
import { insertAttempt, selectRoundOfAttempt } from './evidenceQueries.ts'
import { raiseLateCheckpoint } from './overdue.ts'
import { type Step, type StepCall, takeStep } from './steps.ts'
import { roundAsWalked } from './walking.ts'

const PHOTO_ALLOWANCE = MINUTE

/**
 * The round's opening. A photo is timed by its own upload, so where the phone's clock was changed on the way, this
 * moves back by as much as the two readings of the attempt's time differ. There is no latest time: a slow upload
 * makes a photo look later than it was.
 */
function earliestPhoto({ round, capture }: Step, arrival: Arrival): Date {
    const corrected = toServerTime(capture.at, arrival)
    const slack =
        PHOTO_ALLOWANCE +
        Math.abs((capture.reckonedAt ?? corrected) - corrected)
    return new Date(getOpeningTime(round) - slack)
}

/** A photo that cannot prove this visit counts as none. */
async function withOwnPhoto(
    step: Step,
    offer: AttemptInput,
    arrival: Arrival,
): Promise<AttemptInput> {
    if (offer.kind !== 'verify' || offer.photoId === null) return offer
    const { db, patroller, round } = step
    const photoId = await photoAsProof(
        db,
        patroller,
        offer.photoId,
        round.id,
        earliestPhoto(step, arrival),
    )
    return { ...offer, photoId }
}

/** The attempt as it is stored, or null where this patroller has sent it before. */
async function store(
    { db, round, patroller, clientId }: Step,
    judged: Attempt,
): Promise<Attempt | null> {
    const { id } = await claimId(db, patroller.id, 'attempts', clientId)
    const attempt = { ...judged, id }
    if (await insertAttempt(db, round.id, attempt)) return attempt
    if ((await selectRoundOfAttempt(db, id)) !== round.id)
        throw new Refusal(409, 'clientIdInUse')
    return null
}

async function raiseMismatch(
    { db, patroller, round, now }: Step,
    checkpoint: Checkpoint,
    readUid: string,
    { at, position }: Attempt,
): Promise<void> {
    const owner = await checkpointWithTag(db, patroller.orgId, readUid)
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

/** Work done offline shows only now whether the gap was kept. If it was, an alert raised meanwhile is told so. */
async function judgeGap(
    step: Step,
    attempt: Attempt,
    after: Round,
): Promise<void> {
    const { db, round, now } = step
    const dueAt = getGapEnd(round)
    if (dueAt === null || dueAt > now || getGapEnd(after) === dueAt) return
    if (attempt.at > dueAt) await raiseLateCheckpoint(db, step, now)
    // A new standing is told to all of the round's alerts when the step is saved.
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
export function visitCheckpoint(
    context: Context,
    call: StepCall,
    offer: AttemptInput,
): Promise<Round> {
    return takeStep(context, call, async (step) => {
        const walked = await roundAsWalked(step)
        const checkpoint = orNotFound(
            findCheckpoint(walked, offer.checkpointId),
        )
        const judged = orNotFound(
            evaluateAttempt(
                walked,
                await withOwnPhoto(step, offer, call.arrival),
                step.patroller,
                step.arrival,
            ),
        )
        const { tagUid, shortfalls, at } = judged
        const isStray =
            tagUid !== null &&
            shortfalls.includes('wrong_tag') &&
            !isRepeatedTagRead(walked, tagUid, at)
        if (offer.kind === 'wrongTag') {
            if (tagUid === checkpoint.nfcUid)
                throw new Refusal(400, 'tagIsTheRightOne')
            if (!isStray) return step.round
        }
        const attempt = await store(step, judged)
        if (!attempt) return step.round

        if (isStray) await raiseMismatch(step, checkpoint, tagUid, attempt)
        const after = applyAttempt(step.round, attempt)
        await judgeGap(step, attempt, after)
        return after
    })
}
