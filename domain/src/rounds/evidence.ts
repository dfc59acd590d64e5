import { metresBetween } from '../geo/distance.ts'
import type { Fix } from '../geo/position.ts'
import type { Checkpoint, Method } from '../sites/schemas.ts'
import { canonicalUid } from '../sites/tagUid.ts'
import { SECOND } from '../time/units.ts'
import type { Shortfall } from './schemas.ts'

export const WORST_ACCURACY_M = 50
export const OLDEST_FIX = 30 * SECOND
const ACCURACY_ALLOWANCE_M = 25

export interface Evidence {
    readonly tagUid: string | null
    readonly photoId: string | null
    readonly fix: Fix | null
}

export interface PositionVerdict {
    readonly shortfall: Shortfall | null
    readonly distanceM: number | null
}

export interface Verdict {
    /** Empty when every required method passes. */
    readonly shortfalls: Shortfall[]
    readonly distanceM: number | null
}

type Fence = Pick<Checkpoint, 'lat' | 'lng' | 'radiusM'>

function faultOfFix(
    fix: Fix,
    distanceM: number,
    radiusM: number,
    at: number,
): Shortfall | null {
    if (fix.mocked) return 'mocked_fix'
    if (Math.abs(at - fix.at) > OLDEST_FIX) return 'stale_fix'
    if (fix.accuracyM === null || fix.accuracyM > WORST_ACCURACY_M)
        return 'weak_fix'
    return distanceM <= radiusM + Math.min(fix.accuracyM, ACCURACY_ALLOWANCE_M)
        ? null
        : 'out_of_range'
}

/** `at` is the moment of confirming, on the same clock as the fix: the phone's. */
export function judgePosition(
    fence: Fence,
    fix: Fix | null,
    at: number,
): PositionVerdict {
    if (!fix) return { shortfall: 'no_fix', distanceM: null }
    // Centimetres, so that the phone's and the server's trigonometry agree on the boundary.
    const distanceM = Math.round(metresBetween(fence, fix) * 100) / 100
    return {
        shortfall: faultOfFix(fix, distanceM, fence.radiusM, at),
        distanceM,
    }
}

export function judgeTag(
    { nfcUid }: Pick<Checkpoint, 'nfcUid'>,
    read: string | null,
): Shortfall | null {
    if (read === null) return 'no_tag'
    return canonicalUid(read) === nfcUid ? null : 'wrong_tag'
}

export function judgeEvidence(
    checkpoint: Checkpoint,
    evidence: Evidence,
    at: number,
): Verdict {
    const { shortfall, distanceM } = judgePosition(checkpoint, evidence.fix, at)
    const byMethod: Record<Method, Shortfall | null> = {
        nfc: judgeTag(checkpoint, evidence.tagUid),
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
