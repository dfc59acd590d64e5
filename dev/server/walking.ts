import { randomUUID } from 'node:crypto'
import type { CallOf } from '@wardline/domain/api/endpoint'
import type { Fix, Point } from '@wardline/domain/geo/position'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { trackingApi } from '@wardline/domain/tracking/api'
import { uploadPhoto } from './depot.ts'
import type { Actor } from './firm.ts'

// Each step is what a phone would send just now. Its last argument replaces parts of the body,
// so `actor.stamp(at)` there makes it a step that was captured earlier.

type Changes<Step extends 'start' | 'verify' | 'skip' | 'wrongTag' | 'submit'> =
    Partial<CallOf<(typeof roundsApi)[Step]>['body']>

export const STRAY_TAG = '04DEADBEEF0001'

export function fixAt({ lat, lng }: Point, at: number): Fix {
    return { lat, lng, accuracyM: 8, at, mocked: false }
}

/** Counted from 1. */
export function stopOf(round: Round, seq: number): Checkpoint {
    const visit = round.visits[seq - 1]
    if (!visit) throw new Error(`${round.name} has no checkpoint ${seq}.`)
    return visit.checkpoint
}

function standingAt(
    actor: Actor,
    checkpoint: Checkpoint,
    at?: number,
): ReturnType<Actor['stamp']> & { checkpointId: string; fix: Fix } {
    const stamp = actor.stamp(at)
    return {
        ...stamp,
        checkpointId: checkpoint.id,
        fix: fixAt(checkpoint, stamp.capture.at),
    }
}

export function startRound(
    actor: Actor,
    round: Round,
    changes: Changes<'start'> = {},
): Promise<Round> {
    return actor.call(roundsApi.start, {
        params: { roundId: round.id },
        body: { ...actor.stamp(), itineraryId: round.itineraryId, ...changes },
    })
}

/** Offers all the evidence that the checkpoint asks for. */
export async function verifyVisit(
    actor: Actor,
    round: Round,
    seq: number,
    changes: Changes<'verify'> = {},
): Promise<Round> {
    const checkpoint = stopOf(round, seq)
    const standing = standingAt(actor, checkpoint, changes.capture?.at)
    const photoId =
        checkpoint.methods.includes('photo') && changes.photoId === undefined
            ? await uploadPhoto(actor, checkpoint.name, round.id, standing.fix)
            : null
    return actor.call(roundsApi.verify, {
        params: { roundId: round.id },
        body: { ...standing, tagUid: checkpoint.nfcUid, photoId, ...changes },
    })
}

export function skipVisit(
    actor: Actor,
    round: Round,
    seq: number,
    changes: Changes<'skip'> = {},
): Promise<Round> {
    return actor.call(roundsApi.skip, {
        params: { roundId: round.id },
        body: {
            ...standingAt(actor, stopOf(round, seq), changes.capture?.at),
            reason: 'Blocked by a parked lorry',
            ...changes,
        },
    })
}

export function readWrongTag(
    actor: Actor,
    round: Round,
    seq: number,
    changes: Changes<'wrongTag'> = {},
): Promise<Round> {
    return actor.call(roundsApi.wrongTag, {
        params: { roundId: round.id },
        body: {
            ...standingAt(actor, stopOf(round, seq), changes.capture?.at),
            tagUid: STRAY_TAG,
            ...changes,
        },
    })
}

/** A high-severity intrusion at the first checkpoint, unless changed. */
export function reportOccurrence(
    actor: Actor,
    round: Round,
    changes: Partial<CallOf<typeof occurrencesApi.report>['body']> = {},
): Promise<Round> {
    const stamp = actor.stamp(changes.capture?.at)
    return actor.call(occurrencesApi.report, {
        params: { roundId: round.id },
        body: {
            ...stamp,
            category: 'intrusion',
            severity: 'high',
            description: 'Fence cut beside the gate, with fresh footprints.',
            photoIds: [],
            fix: fixAt(stopOf(round, 1), stamp.capture.at),
            ...changes,
        },
    })
}

export async function sendTrack(
    actor: Actor,
    round: Pick<Round, 'id'>,
    points: Fix[],
): Promise<void> {
    await actor.call(trackingApi.record, {
        params: { roundId: round.id },
        body: { clientId: randomUUID(), points },
    })
}

/** Sends one track point from a place, or from the checkpoint with that number. */
export function walkTo(
    actor: Actor,
    round: Round,
    place: Point | number,
): Promise<void> {
    const point = typeof place === 'number' ? stopOf(round, place) : place
    return sendTrack(actor, round, [fixAt(point, actor.stamp().capture.at)])
}

export function submitRound(
    actor: Actor,
    round: Round,
    changes: Changes<'submit'> = {},
): Promise<Round> {
    return actor.call(roundsApi.submit, {
        params: { roundId: round.id },
        body: { ...actor.stamp(), ...changes },
    })
}

/** From Start to Submit, with every checkpoint verified. */
export async function walkRound(actor: Actor, round: Round): Promise<Round> {
    await startRound(actor, round)
    for (const { seq } of round.visits) {
        await walkTo(actor, round, seq)
        await verifyVisit(actor, round, seq)
    }
    return submitRound(actor, round)
}
