import { metresBetween } from '../geo/distance.ts'
import type { Fix } from '../geo/position.ts'
import type { Checkpoint, Method } from '../sites/schemas.ts'
import { normaliseUid } from '../sites/tagUid.ts'
import { MINUTE, SECOND } from '../time/units.ts'
import type { RoundCheckpoint, Shortfall } from './schemas.ts'

export const MAX_ACCURACY_M = 50
export const MAX_FIX_AGE = 30 * SECOND
export const MAX_EVIDENCE_AGE = 3 * MINUTE
const ACCURACY_ALLOWANCE_M = 25

export interface Evidence {
    readonly tagUid: string | null
    readonly photoId: string | null
    readonly fix: Fix | null
}

export interface PositionResult {
    readonly shortfall: Shortfall | null
    /** Null unless the fix is current. */
    readonly distanceM: number | null
}

export interface EvidenceResult {
    /** Empty when every required method passes. */
    readonly shortfalls: Shortfall[]
    readonly distanceM: number | null
}

type Geofence = Pick<Checkpoint, 'lat' | 'lng' | 'radiusM'>

/** Null for a stale fix: screens and records show a position with no age, so it would say where the patroller no longer is. */
export function getCurrentFix(fix: Fix | null, at: number): Fix | null {
    return fix && Math.abs(at - fix.at) <= MAX_FIX_AGE ? fix : null
}

function findFixShortfall(
    fix: Fix,
    distanceM: number,
    radiusM: number,
): Shortfall | null {
    if (fix.mocked) return 'mocked_fix'
    if (fix.accuracyM === null || fix.accuracyM > MAX_ACCURACY_M)
        return 'weak_fix'
    return distanceM <= radiusM + Math.min(fix.accuracyM, ACCURACY_ALLOWANCE_M)
        ? null
        : 'out_of_range'
}

/** `at` is the moment of confirming, on the same clock as the fix: the phone's. */
export function evaluatePosition(
    geofence: Geofence,
    fix: Fix | null,
    at: number,
): PositionResult {
    if (!fix) return { shortfall: 'no_fix', distanceM: null }
    if (!getCurrentFix(fix, at))
        return { shortfall: 'stale_fix', distanceM: null }
    // Centimetres, so that the phone's and the server's trigonometry agree on the boundary.
    const distanceM = Math.round(metresBetween(geofence, fix) * 100) / 100
    return {
        shortfall: findFixShortfall(fix, distanceM, geofence.radiusM),
        distanceM,
    }
}

/** When and where a tag was read or a photo was taken, by the phone's clock. */
export interface Collected {
    readonly at: number
    readonly fix: Fix | null
}

export type RetakeReason = 'too_far' | 'too_old'

/** Why a tag or a photo cannot be confirmed now. Only a checkpoint that requires a position is known to be where its pin is. */
export function findRetakeReason(
    checkpoint: Checkpoint,
    { at, fix }: Collected,
    now: number,
): RetakeReason | null {
    if (
        checkpoint.methods.includes('geo') &&
        evaluatePosition(checkpoint, fix, at).shortfall === 'out_of_range'
    )
        return 'too_far'
    return Math.abs(now - at) > MAX_EVIDENCE_AGE ? 'too_old' : null
}

export function evaluateTag(
    { nfcUid, newNfcUid }: Pick<RoundCheckpoint, 'nfcUid' | 'newNfcUid'>,
    read: string | null,
): Shortfall | null {
    if (read === null) return 'no_tag'
    return [nfcUid, newNfcUid].includes(normaliseUid(read)) ? null : 'wrong_tag'
}

export function evaluateEvidence(
    checkpoint: RoundCheckpoint,
    evidence: Evidence,
    at: number,
): EvidenceResult {
    const { shortfall, distanceM } = evaluatePosition(
        checkpoint,
        evidence.fix,
        at,
    )
    const byMethod: Record<Method, Shortfall | null> = {
        nfc: evaluateTag(checkpoint, evidence.tagUid),
        photo: evidence.photoId === null ? 'no_photo' : null,
        geo: shortfall,
    }
    return {
        shortfalls: checkpoint.methods.flatMap(
            (required) => byMethod[required] ?? [],
        ),
        distanceM,
    }
}
