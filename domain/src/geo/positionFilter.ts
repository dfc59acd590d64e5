import { MAX_ACCURACY_M } from '../rounds/evidence.ts'
import { CLOCK_SKEW_TOLERANCE } from '../time/capture.ts'
import { MINUTE, SECOND } from '../time/units.ts'
import { metresBetween } from './distance.ts'
import { isZeroZero, type Position } from './position.ts'

/** About 200 km/h. */
export const MAX_SPEED_M_PER_S = 55
/** For how long a position is preferred to inaccurate fixes that do not contradict it. */
const MAX_RECENT_AGE = 2 * MINUTE
const MIN_JUMP_CONFIRMATIONS = 2
/** A jump is confirmed among this many fixes, so a caller need pass no more rejected ones than this. */
export const MAX_LOOKBACK_FIXES = 8

function isReachable(from: Position, to: Position): boolean {
    // Times are corrected one request at a time, so fixes that seem closer together than this may not be.
    const elapsed = Math.max(to.at - from.at, CLOCK_SKEW_TOLERANCE)
    const maxTravelM = (elapsed / SECOND) * MAX_SPEED_M_PER_S
    // Capped, or a fix could make any jump possible by reporting a poor accuracy.
    const errorM =
        (from.accuracyM ?? 0) + Math.min(to.accuracyM ?? 0, MAX_ACCURACY_M)
    return metresBetween(from, to) <= maxTravelM + errorM
}

function isOnlyLessAccurate(current: Position, fix: Position): boolean {
    const [currentM, radiusM] = [
        current.accuracyM ?? Infinity,
        fix.accuracyM ?? 0,
    ]
    return (
        fix.at - current.at < MAX_RECENT_AGE &&
        radiusM > (currentM > MAX_ACCURACY_M ? 2 * currentM : MAX_ACCURACY_M) &&
        radiusM >= metresBetween(current, fix)
    )
}

function toKey({ lat, lng, accuracyM, at }: Position): string {
    return [lat, lng, accuracyM, at].join()
}

/** Oldest first, without repeats of each other or of the current position. */
function sortDistinct(
    current: Position | null,
    fixes: readonly Position[],
): Position[] {
    const distinct = new Map(fixes.map((fix) => [toKey(fix), fix]))
    if (current) distinct.delete(toKey(current))
    return [...distinct.values()]
        .map(({ lat, lng, accuracyM, at }) => ({ lat, lng, accuracyM, at }))
        .sort((one, other) => one.at - other.at)
}

/** Each accepted position, oldest first, starting with the current one. */
function filterFixes(
    current: Position | null,
    fixes: readonly Position[],
): Position[] {
    const accepted = current && !isZeroZero(current) ? [current] : []
    let rejected: Position[] = []

    function isCandidate(fix: Position): boolean {
        const last = accepted.at(-1)
        if (isZeroZero(fix)) return false
        return !last || (fix.at >= last.at && !isOnlyLessAccurate(last, fix))
    }

    function getNewlyAccepted(fix: Position): Position[] {
        const last = accepted.at(-1)
        if (!isCandidate(fix)) return []
        if (!last || isReachable(last, fix)) return [fix]
        const agreeing = rejected.filter(
            (earlier) => isCandidate(earlier) && isReachable(earlier, fix),
        )
        return agreeing.length < MIN_JUMP_CONFIRMATIONS
            ? []
            : [...agreeing, fix]
    }

    for (const fix of sortDistinct(current, fixes)) {
        const newlyAccepted = getNewlyAccepted(fix)
        accepted.push(...newlyAccepted)
        rejected =
            newlyAccepted.length > 0
                ? []
                : [...rejected, fix].slice(-MAX_LOOKBACK_FIXES)
    }
    return accepted
}

/**
 * Someone's position, with outliers filtered out. `fixes` are the new ones and any that came since `current`, in any order.
 * 0, 0 is no position, and an older fix moves nothing. Nor does an inaccurate one whose circle covers a recent position.
 * A jump that no car could make counts once two further fixes agree with it, which also corrects a wrong first fix.
 * Where nothing moves it, the result is `current` itself.
 */
export function getAcceptedPosition(
    current: Position | null,
    fixes: readonly Position[],
): Position | null {
    return filterFixes(current, fixes).at(-1) ?? null
}

/** The path to an accepted position, oldest first. What was accepted for a while and then corrected is left out. */
export function buildTrail(
    position: Position,
    fixes: readonly Position[],
): Position[] {
    const earlier = fixes.filter(({ at }) => at < position.at)
    const trail = [position]
    let next = position
    for (const fix of filterFixes(null, [...earlier, position]).reverse()) {
        if (fix.at === position.at || !isReachable(fix, next)) continue
        trail.push(fix)
        next = fix
    }
    return trail.reverse()
}
