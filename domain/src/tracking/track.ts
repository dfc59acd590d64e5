import { metresBetween } from '../geo/distance.ts'
import { isZeroZero, type Position } from '../geo/position.ts'
import { MAX_ACCURACY_M } from '../rounds/evidence.ts'
import { SECOND } from '../time/units.ts'

export const TRACK_INTERVAL = 15 * SECOND
const TRACK_DISTANCE_M = 20
const MAX_RUNNING_SPEED_M_PER_S = 8
const MIN_MOVE_M = 5
/** A segment with this many fixes is kept, even where it follows a jump. */
const MIN_SEGMENT_FIXES = 5

/** A fix from the phone, or a position from a path that was already cleaned. */
type Reading = Position & { readonly mocked?: boolean }

/** Every 15 s or 20 m. Android may replay an old fix, which is never worth recording. */
export function shouldRecordFix(
    previous: Position | null,
    fix: Position,
): boolean {
    if (!previous) return true
    if (fix.at <= previous.at) return false
    return (
        fix.at - previous.at >= TRACK_INTERVAL ||
        metresBetween(previous, fix) >= TRACK_DISTANCE_M
    )
}

function isUsable({ mocked, accuracyM }: Reading): boolean {
    return !mocked && accuracyM !== null && accuracyM <= MAX_ACCURACY_M
}

/** How far apart two fixes can be when the phone has not moved. */
function getUncertaintyM(from: Position, to: Position): number {
    return Math.max(MIN_MOVE_M, (from.accuracyM ?? 0) + (to.accuracyM ?? 0))
}

function isJump(from: Position, to: Position): boolean {
    const maxTravelM =
        (Math.abs(to.at - from.at) / SECOND) * MAX_RUNNING_SPEED_M_PER_S
    return metresBetween(from, to) > maxTravelM + getUncertaintyM(from, to)
}

/** Out and straight back, at least one way faster than anyone runs. */
function isSpike(fix: Position, before?: Position, after?: Position): boolean {
    if (!before || !after) return false
    if (!isJump(before, fix) && !isJump(fix, after)) return false
    return (
        2 * metresBetween(before, after) <
        Math.min(metresBetween(before, fix), metresBetween(fix, after))
    )
}

interface Segment {
    readonly fixes: Position[]
    readonly first: Position
    last: Position
}

function splitAtJumps(fixes: readonly Position[]): Segment[] {
    const segments: Segment[] = []
    for (const fix of fixes) {
        const current = segments.at(-1)
        if (current && !isJump(current.last, fix)) {
            current.fixes.push(fix)
            current.last = fix
        } else segments.push({ fixes: [fix], first: fix, last: fix })
    }
    return segments
}

/** Works outwards from the longest segment, because the first fix of a walk is often its worst. */
function dropImplausibleSegments(segments: readonly Segment[]): Segment[] {
    const [longest] = [...segments].sort(
        (a, b) => b.fixes.length - a.fixes.length,
    )
    if (!longest) return []
    const kept = new Set([longest])
    const extend = (
        outwards: Segment[],
        near: 'first' | 'last',
        far: 'first' | 'last',
    ): void => {
        let edge = longest[far]
        for (const segment of outwards) {
            if (
                segment.fixes.length < MIN_SEGMENT_FIXES &&
                isJump(edge, segment[near])
            )
                continue
            kept.add(segment)
            edge = segment[far]
        }
    }
    const middle = segments.indexOf(longest)
    extend(segments.slice(middle + 1), 'first', 'last')
    extend(segments.slice(0, middle).reverse(), 'last', 'first')
    return segments.filter((segment) => kept.has(segment))
}

/** The path walked, oldest first, without poor fixes and impossible jumps. */
export function cleanTrack(fixes: readonly Reading[]): Position[] {
    const usable = fixes
        .filter((fix) => isUsable(fix) && !isZeroZero(fix))
        .map(({ lat, lng, accuracyM, at }) => ({ lat, lng, accuracyM, at }))
        .sort((a, b) => a.at - b.at)
    const withoutSpikes = usable.filter(
        (fix, index) => !isSpike(fix, usable[index - 1], usable[index + 1]),
    )
    return dropImplausibleSegments(splitAtJumps(withoutSpikes)).flatMap(
        (segment) => segment.fixes,
    )
}

/** A move counts once it is larger than the uncertainty of its two fixes, so standing still adds nothing. */
function getSegmentLength({ fixes, first, last }: Segment): number {
    let metres = 0
    let anchor = first
    for (const fix of fixes) {
        const moved = metresBetween(anchor, fix)
        if (moved <= getUncertaintyM(anchor, fix)) continue
        metres += moved
        anchor = fix
    }
    return metres === 0 ? 0 : metres + metresBetween(anchor, last)
}

/** In whole metres, without poor fixes, stationary jitter and impossible jumps. */
export function getDistanceWalked(fixes: readonly Reading[]): number {
    return Math.round(
        splitAtJumps(cleanTrack(fixes)).reduce(
            (metres, segment) => metres + getSegmentLength(segment),
            0,
        ),
    )
}
