import { metresBetween } from '../geo/distance.ts'
import { isZeroZero, type Position } from '../geo/position.ts'
import { MAX_SPEED_M_PER_S } from '../geo/positionFilter.ts'
import { MAX_ACCURACY_M } from '../rounds/evidence.ts'
import { MINUTE, SECOND } from '../time/units.ts'

export const TRACK_INTERVAL = 15 * SECOND
const TRACK_DISTANCE_M = 20
const MAX_RUNNING_SPEED_M_PER_S = 8
const MIN_MOVE_M = 5
/** A segment with this many fixes is kept, even where it follows a jump. */
const MIN_SEGMENT_FIXES = 5
/** A gap of this length between two kept segments has room for a drive with no fixes. */
const MIN_UNTRACKED_DRIVE = MINUTE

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

/** In m/s: the least that explains the two fixes. */
function getSpeed(from?: Position, to?: Position): number {
    if (!from || !to) return 0
    const movedM = metresBetween(from, to) - getUncertaintyM(from, to)
    return movedM > 0 ? movedM / (Math.abs(to.at - from.at) / SECOND) : 0
}

function isFasterThanRunning(from?: Position, to?: Position): boolean {
    return getSpeed(from, to) > MAX_RUNNING_SPEED_M_PER_S
}

/** Whether the move to this fix is impossible. A vehicle gains and loses speed over several fixes, and a bad fix at once. */
function isJump(fixes: readonly Position[], index: number): boolean {
    const speedTo = (to: number): number => getSpeed(fixes[to - 1], fixes[to])
    const speed = speedTo(index)
    if (speed <= MAX_RUNNING_SPEED_M_PER_S) return false
    const adjacent = Math.max(speedTo(index - 1), speedTo(index + 1))
    return speed > Math.min(MAX_SPEED_M_PER_S, 2 * adjacent)
}

/** Whether the fixes from `start` to `end` go out and straight back, at least one way faster than anyone runs. */
function isOutAndBack(
    fixes: readonly Position[],
    start: number,
    end: number,
): boolean {
    const [before, first] = [fixes[start - 1], fixes[start]]
    const [last, after] = [fixes[end], fixes[end + 1]]
    if (!before || !first || !last || !after) return false
    return (
        (isFasterThanRunning(before, first) ||
            isFasterThanRunning(last, after)) &&
        2 * metresBetween(before, after) <
            Math.min(metresBetween(before, first), metresBetween(last, after))
    )
}

/** How far a fix is from where a steady move through `from` and `to` would be at its time. */
function getDeviationM(fix: Position, from: Position, to: Position): number {
    const share = (fix.at - from.at) / (to.at - from.at)
    return metresBetween(fix, {
        lat: from.lat + share * (to.lat - from.lat),
        lng: from.lng + share * (to.lng - from.lng),
    })
}

/** A spike during a drive does not come back, since the vehicle has moved on. It leaves a course that the fixes around it keep. */
function isOffCourse(fixes: readonly Position[], index: number): boolean {
    const [earlier, before, fix, after, later] = [-2, -1, 0, 1, 2].map(
        (offset) => fixes[index + offset],
    )
    if (!before || !fix || !after) return false
    if (!isFasterThanRunning(before, fix) && !isFasterThanRunning(fix, after))
        return false
    const bendM = Math.max(
        getDeviationM(earlier ?? before, before, after),
        getDeviationM(later ?? after, before, after),
    )
    return (
        getDeviationM(fix, before, after) >
        2 * bendM + getUncertaintyM(before, after)
    )
}

/** Several wild fixes in a row are as fast as a drive, but whoever is on foot before and after them has gone nowhere. */
function countWildFixes(fixes: readonly Position[], start: number): number {
    const isFast = (from: number): boolean =>
        isFasterThanRunning(fixes[from], fixes[from + 1])
    if (!isFast(start - 1) || isFast(start - 2)) return 0
    for (let count = 2; count < MIN_SEGMENT_FIXES; count++) {
        const end = start + count - 1
        if (!isFast(end + 1) && isOutAndBack(fixes, start, end)) return count
    }
    return 0
}

function dropSpikes(fixes: readonly Position[]): Position[] {
    let wildUntil = 0
    return fixes.filter((_, index) => {
        if (index >= wildUntil) wildUntil = index + countWildFixes(fixes, index)
        return (
            index >= wildUntil &&
            !isOutAndBack(fixes, index, index) &&
            !isOffCourse(fixes, index)
        )
    })
}

interface Segment {
    readonly fixes: Position[]
    readonly first: Position
    last: Position
}

function splitAtJumps(fixes: readonly Position[]): Segment[] {
    const segments: Segment[] = []
    for (const [index, fix] of fixes.entries()) {
        const current = segments.at(-1)
        if (current && !isJump(fixes, index)) {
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
                isFasterThanRunning(edge, segment[near])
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

/** The path walked or driven, oldest first, without poor fixes and impossible jumps. */
export function cleanTrack(fixes: readonly Reading[]): Position[] {
    const usable = fixes
        .filter((fix) => isUsable(fix) && !isZeroZero(fix))
        .map(({ lat, lng, accuracyM, at }) => ({ lat, lng, accuracyM, at }))
        .sort((a, b) => a.at - b.at)
    return dropImplausibleSegments(splitAtJumps(dropSpikes(usable))).flatMap(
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

function getUntrackedDriveM(from: Position | undefined, to: Position): number {
    return from &&
        to.at - from.at >= MIN_UNTRACKED_DRIVE &&
        getSpeed(from, to) <= MAX_SPEED_M_PER_S
        ? metresBetween(from, to)
        : 0
}

/** Walked or driven, in whole metres, without poor fixes, stationary jitter and impossible jumps. */
export function getDistanceWalked(fixes: readonly Reading[]): number {
    const segments = splitAtJumps(cleanTrack(fixes))
    return Math.round(
        segments.reduce(
            (metres, segment, index) =>
                metres +
                getUntrackedDriveM(segments[index - 1]?.last, segment.first) +
                getSegmentLength(segment),
            0,
        ),
    )
}
