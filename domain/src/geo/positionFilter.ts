import { MAX_ACCURACY_M } from '../rounds/evidence.ts'
import { CLOCK_SKEW_TOLERANCE } from '../time/capture.ts'
import { MINUTE, SECOND } from '../time/units.ts'
import { metresBetween } from './distance.ts'
import { isZeroZero, type Position } from './position.ts'

/** About 200 km/h. */
const FASTEST_M_PER_S = 55
/** For how long a position is preferred to vague fixes that do not contradict it. */
const STILL_RECENT = 2 * MINUTE
const CONFIRMATIONS_OF_A_JUMP = 2
/** A jump is confirmed among this many fixes, so a caller need hand in no more of those that were not believed. */
export const MAX_LOOKBACK_FIXES = 8

function isReachable(from: Position, to: Position): boolean {
    // Times are corrected one request at a time, so fixes that seem closer together than this may not be.
    const elapsed = Math.max(to.at - from.at, CLOCK_SKEW_TOLERANCE)
    const reachM = (elapsed / SECOND) * FASTEST_M_PER_S
    // Capped, or a fix could make any jump possible by claiming to be vague.
    const errorM =
        (from.accuracyM ?? 0) + Math.min(to.accuracyM ?? 0, MAX_ACCURACY_M)
    return metresBetween(from, to) <= reachM + errorM
}

function onlyBlurs(held: Position, fix: Position): boolean {
    const [heldM, radiusM] = [held.accuracyM ?? Infinity, fix.accuracyM ?? 0]
    return (
        fix.at - held.at < STILL_RECENT &&
        radiusM > (heldM > MAX_ACCURACY_M ? 2 * heldM : MAX_ACCURACY_M) &&
        radiusM >= metresBetween(held, fix)
    )
}

function keyOf({ lat, lng, accuracyM, at }: Position): string {
    return [lat, lng, accuracyM, at].join()
}

/** Oldest first, without repeats of each other or of the position held. */
function inOrder(
    held: Position | null,
    fixes: readonly Position[],
): Position[] {
    const distinct = new Map(fixes.map((fix) => [keyOf(fix), fix]))
    if (held) distinct.delete(keyOf(held))
    return [...distinct.values()]
        .map(({ lat, lng, accuracyM, at }) => ({ lat, lng, accuracyM, at }))
        .sort((one, other) => one.at - other.at)
}

/** Each position that is believed in turn, from the one held. */
function follow(held: Position | null, fixes: readonly Position[]): Position[] {
    const believed = held && !isZeroZero(held) ? [held] : []
    let passedOver: Position[] = []

    function isNews(fix: Position): boolean {
        const last = believed.at(-1)
        if (isZeroZero(fix)) return false
        return !last || (fix.at >= last.at && !onlyBlurs(last, fix))
    }

    function stepsTo(fix: Position): Position[] {
        const last = believed.at(-1)
        if (!isNews(fix)) return []
        if (!last || isReachable(last, fix)) return [fix]
        const agreeing = passedOver.filter(
            (earlier) => isNews(earlier) && isReachable(earlier, fix),
        )
        return agreeing.length < CONFIRMATIONS_OF_A_JUMP
            ? []
            : [...agreeing, fix]
    }

    for (const fix of inOrder(held, fixes)) {
        const steps = stepsTo(fix)
        believed.push(...steps)
        passedOver =
            steps.length > 0
                ? []
                : [...passedOver, fix].slice(-MAX_LOOKBACK_FIXES)
    }
    return believed
}

/**
 * Where someone is taken to be. `fixes` are the new ones and any that came since `held`, in any order.
 * 0, 0 is no position, and an older fix moves nothing. Nor does a vague one whose circle covers a recent position.
 * A jump that no car could make counts once two further fixes agree with it, which also corrects a wrong first fix.
 * Where nothing moves it, the result is `held` itself.
 */
export function getAcceptedPosition(
    held: Position | null,
    fixes: readonly Position[],
): Position | null {
    return follow(held, fixes).at(-1) ?? null
}

/** The way to a believed position, oldest first. What was believed for a while and then corrected is left out. */
export function buildTrail(
    position: Position,
    fixes: readonly Position[],
): Position[] {
    const earlier = fixes.filter(({ at }) => at < position.at)
    const trail = [position]
    let next = position
    for (const fix of follow(null, [...earlier, position]).reverse()) {
        if (fix.at === position.at || !isReachable(fix, next)) continue
        trail.push(fix)
        next = fix
    }
    return trail.reverse()
}
