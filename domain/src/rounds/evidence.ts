import { metresBetween } from '../geo/distance.ts'
import type { Fix } from '../geo/position.ts'
import type { Checkpoint, Method } from '../sites/schemas.ts'
import { normaliseUid } from '../sites/tagUid.ts'
import { SECOND } from '../time/units.ts'
import type { Shortfall } from './schemas.ts'

export const MAX_ACCURACY_M = 50
export const MAX_FIX_AGE = 30 * SECOND
const ACCURACY_ALLOWANCE_M = 25

export interface Evidence {
    readonly tagUid: string | null
    readonly photoId: string | null
    readonly fix: Fix | null
}

export interface PositionResult {
    readonly shortfall: Shortfall | null
    readonly distanceM: number | null
}

export interface EvidenceResult {
    /** Empty when every required method passes. */
    readonly shortfalls: Shortfall[]
    readonly distanceM: number | null
}

type Geofence = Pick<Checkpoint, 'lat' | 'lng' | 'radiusM'>

function findFixShortfall(
    fix: Fix,
    distanceM: number,
    radiusM: number,
    at: number,
): Shortfall | null {
    if (fix.mocked) return 'mocked_fix'
    if (Math.abs(at - fix.at) > MAX_FIX_AGE) return 'stale_fix'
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
    // Centimetres, so that the phone's and the server's trigonometry agree on the boundary.
    const distanceM = Math.round(metresBetween(geofence, fix) * 100) / 100
    return {
        shortfall: findFixShortfall(fix, distanceM, geofence.radiusM, at),
        distanceM,
    }
}

export function evaluateTag(
    { nfcUid }: Pick<Checkpoint, 'nfcUid'>,
    read: string | null,
): Shortfall | null {
    if (read === null) return 'no_tag'
    return normaliseUid(read) === nfcUid ? null : 'wrong_tag'
}

export function evaluateEvidence(
    checkpoint: Checkpoint,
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
