import type { Named } from '../api/fields.ts'
import type { Fix } from '../geo/position.ts'
import { normaliseUid } from '../sites/tagUid.ts'
import {
    type Arrival,
    type Capture,
    withServerTime,
    toTiming,
} from '../time/capture.ts'
import { SECOND } from '../time/units.ts'
import { evaluateEvidence, getCurrentFix } from './evidence.ts'
import type { Attempt, Round, RoundCheckpoint, Shortfall } from './schemas.ts'
import { isBeforeOpening } from './status.ts'
import { isTooLateForEvidence } from './transitions.ts'

const REPEATED_READ_WINDOW = 5 * SECOND

/** What a patroller did at a checkpoint: the body of the request of that name. */
export type AttemptInput = {
    readonly clientId: string
    readonly capture: Capture
    readonly checkpointId: string
    readonly fix: Fix | null
} & (
    | {
          readonly kind: 'verify'
          readonly tagUid: string | null
          readonly photoId: string | null
      }
    | { readonly kind: 'skip'; readonly reason: string }
    | { readonly kind: 'wrongTag'; readonly tagUid: string }
)

export function findCheckpoint(
    { visits }: Pick<Round, 'visits'>,
    checkpointId: string,
): RoundCheckpoint | undefined {
    return visits.find(({ checkpoint }) => checkpoint.id === checkpointId)
        ?.checkpoint
}

/** Evaluates an attempt against the round's own checkpoints and window. Null where the checkpoint is not on the round. */
export function evaluateAttempt(
    round: Round,
    input: AttemptInput,
    by: Named,
    arrival: Arrival,
): Attempt | null {
    const { kind, fix, capture, checkpointId } = input
    const checkpoint = findCheckpoint(round, checkpointId)
    if (!checkpoint) return null

    const timing = toTiming(capture, arrival)
    const tagUid = kind === 'skip' ? null : input.tagUid
    const photoId = kind === 'verify' ? input.photoId : null
    const result = evaluateEvidence(
        checkpoint,
        { tagUid, photoId, fix },
        capture.at,
    )
    const byKind: Record<AttemptInput['kind'], Shortfall[]> = {
        verify: result.shortfalls,
        skip: [],
        wrongTag: ['wrong_tag'],
    }
    const shortfalls = byKind[kind]
    if (
        isBeforeOpening(round, timing.at) ||
        isTooLateForEvidence(round, timing.at)
    )
        shortfalls.push('outside_window')
    const intendedOutcome = kind === 'skip' ? 'skipped' : 'verified'
    const currentFix = getCurrentFix(fix, capture.at)

    return {
        ...timing,
        id: input.clientId,
        checkpointId,
        by: { id: by.id, name: by.name },
        outcome: shortfalls.length === 0 ? intendedOutcome : 'failed',
        shortfalls,
        methods: kind === 'skip' ? [] : checkpoint.methods,
        tagUid,
        photoId,
        position: currentFix && withServerTime(currentFix, arrival),
        distanceM: result.distanceM,
        skipReason: kind === 'skip' ? input.reason : null,
    }
}

/** The tag that was just verified, read again because the phone is still held to it. */
export function isRepeatedTagRead(
    { visits }: Pick<Round, 'visits'>,
    tagUid: string,
    at: number,
): boolean {
    const read = normaliseUid(tagUid)
    return visits.some(
        ({ attempt }) =>
            attempt?.tagUid === read &&
            Math.abs(at - attempt.at) < REPEATED_READ_WINDOW,
    )
}
