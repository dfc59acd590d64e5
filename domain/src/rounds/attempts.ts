import type { Named } from '../api/fields.ts'
import type { Fix } from '../geo/position.ts'
import type { Checkpoint } from '../sites/schemas.ts'
import { canonicalUid } from '../sites/tagUid.ts'
import {
    type Arrival,
    type Capture,
    correctedPosition,
    timingOf,
} from '../time/capture.ts'
import { SECOND } from '../time/units.ts'
import { judgeEvidence } from './evidence.ts'
import type { Attempt, Round, Shortfall } from './schemas.ts'
import { isBeforeOpening } from './standing.ts'
import { isLocked } from './transitions.ts'

const ECHO_LASTS = 5 * SECOND

/** What a patroller did at a checkpoint: the body of the request of that name. */
export type Offer = {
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

export function checkpointOn(
    { visits }: Pick<Round, 'visits'>,
    checkpointId: string,
): Checkpoint | undefined {
    return visits.find(({ checkpoint }) => checkpoint.id === checkpointId)
        ?.checkpoint
}

/** Judges an offer by the round's own checkpoints and window. Null where the checkpoint is not on the round. */
export function judgeOffer(
    round: Round,
    offer: Offer,
    by: Named,
    arrival: Arrival,
): Attempt | null {
    const { kind, fix, capture, checkpointId } = offer
    const checkpoint = checkpointOn(round, checkpointId)
    if (!checkpoint) return null

    const timing = timingOf(capture, arrival)
    const tagUid = kind === 'skip' ? null : offer.tagUid
    const photoId = kind === 'verify' ? offer.photoId : null
    const verdict = judgeEvidence(
        checkpoint,
        { tagUid, photoId, fix },
        capture.at,
    )
    const byKind: Record<Offer['kind'], Shortfall[]> = {
        verify: verdict.shortfalls,
        skip: [],
        wrongTag: ['wrong_tag'],
    }
    const shortfalls = byKind[kind]
    if (isBeforeOpening(round, timing.at) || isLocked(round, timing.at))
        shortfalls.push('outside_window')
    const sought = kind === 'skip' ? 'skipped' : 'verified'

    return {
        ...timing,
        id: offer.clientId,
        checkpointId,
        by: { id: by.id, name: by.name },
        outcome: shortfalls.length === 0 ? sought : 'failed',
        shortfalls,
        methods: kind === 'skip' ? [] : checkpoint.methods,
        tagUid,
        photoId,
        position: fix && correctedPosition(fix, arrival),
        distanceM: verdict.distanceM,
        skipReason: kind === 'skip' ? offer.reason : null,
    }
}

/** The tag that was just verified, read again because the phone is still held to it. */
export function isEcho(
    { visits }: Pick<Round, 'visits'>,
    tagUid: string,
    at: number,
): boolean {
    const read = canonicalUid(tagUid)
    return visits.some(
        ({ attempt }) =>
            attempt?.tagUid === read && Math.abs(at - attempt.at) < ECHO_LASTS,
    )
}
