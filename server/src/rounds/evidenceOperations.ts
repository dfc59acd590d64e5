import {
    type AttemptInput,
    evaluateAttempt,
    findCheckpoint,
} from '@wardline/domain/rounds/attempts'
import type {
    Attempt,
    Round,
    RoundCheckpoint,
} from '@wardline/domain/rounds/schemas'
import { getOpeningTime } from '@wardline/domain/rounds/status'
import { toServerTime } from '@wardline/domain/time/capture'
import { MINUTE } from '@wardline/domain/time/units'
import { findProofPhoto } from '../photos/operations.ts'
import { orNotFound } from '../platform/httpError.ts'
import { wasTagRegistered } from './evidenceQueries.ts'
import { listWalkedCopies } from './startSubmitOperations.ts'
import type { Step } from './stepOperations.ts'

const PHOTO_TIME_TOLERANCE = MINUTE

/**
 * The round's opening. A photo is timed by its own upload, so where the phone's clock was changed on the way, this
 * moves back by as much as the two readings of the attempt's time differ. There is no latest time: a slow upload
 * makes a photo look later than it was.
 */
function getEarliestPhotoTime({
    round,
    capture,
    arrival: { receivedAt, phoneTime },
}: Step): Date {
    const corrected = toServerTime(capture.at, { receivedAt, phoneTime })
    const tolerance =
        PHOTO_TIME_TOLERANCE +
        Math.abs((capture.reckonedAt ?? corrected) - corrected)
    return new Date(getOpeningTime(round) - tolerance)
}

/** A photo that cannot prove this visit counts as none. */
async function withOwnPhoto(
    step: Step,
    input: AttemptInput,
): Promise<AttemptInput> {
    if (input.kind !== 'verify' || input.photoId === null) return input
    const { db, patroller, round } = step
    const photoId = await findProofPhoto(
        db,
        patroller,
        input.photoId,
        round.id,
        getEarliestPhotoTime(step),
    )
    return { ...input, photoId }
}

interface Evaluation {
    /** The copy of the round that the attempt was checked against. */
    readonly walked: Round
    readonly checkpoint: RoundCheckpoint
    readonly kind: AttemptInput['kind']
    readonly evaluated: Attempt
}

/** The tag that was read, if it has replaced the one that the round was issued with. */
async function findNewTag(
    { db, timing }: Step,
    { id, nfcUid }: RoundCheckpoint,
    input: AttemptInput,
): Promise<string | undefined> {
    const uid = input.kind === 'skip' ? null : input.tagUid
    if (uid === null || uid === nfcUid) return undefined
    return (await wasTagRegistered(db, id, uid, new Date(timing.at)))
        ? uid
        : undefined
}

async function evaluateOnCopy(
    step: Step,
    copy: Round,
    sent: AttemptInput,
): Promise<Evaluation | null> {
    const issued = findCheckpoint(copy, sent.checkpointId)
    if (!issued) return null
    const checkpoint = {
        ...issued,
        newNfcUid: await findNewTag(step, issued, sent),
    }
    const walked = {
        ...copy,
        visits: copy.visits.map((visit) =>
            visit.checkpoint === issued ? { ...visit, checkpoint } : visit,
        ),
    }
    // A phone that has not heard of the new tag reports it as a wrong one.
    const input: AttemptInput =
        sent.kind === 'wrongTag' && checkpoint.newNfcUid
            ? { ...sent, kind: 'verify', photoId: null }
            : sent
    const evaluated = evaluateAttempt(
        walked,
        input,
        step.patroller,
        step.arrival,
    )
    return evaluated && { walked, checkpoint, kind: input.kind, evaluated }
}

/** Evidence is good if it passes on any copy of the round that its phone has had. */
export async function evaluateStep(
    step: Step,
    sent: AttemptInput,
): Promise<Evaluation> {
    const input = await withOwnPhoto(step, sent)
    let failure: Evaluation | null = null
    for (const copy of await listWalkedCopies(step)) {
        const result = await evaluateOnCopy(step, copy, input)
        if (result && result.evaluated.outcome !== 'failed') return result
        failure ??= result
    }
    return orNotFound(failure)
}
