import { metresBetween } from '../geo/distance.ts'
import { isZeroZero, type Position } from '../geo/position.ts'
import { MAX_ACCURACY_M } from '../rounds/evidence.ts'
import { SECOND } from '../time/units.ts'

export const TRACK_INTERVAL = 15 * SECOND
const RECORD_EVERY_M = 20
const SPRINT_M_PER_S = 8
const LEAST_MOVE_M = 5
/** So many fixes that agree with each other are believed, however the patroller got there. */
const CONVINCING_STRETCH = 5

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
        metresBetween(previous, fix) >= RECORD_EVERY_M
    )
}

function isSound({ mocked, accuracyM }: Reading): boolean {
    return !mocked && accuracyM !== null && accuracyM <= MAX_ACCURACY_M
}

/** How far apart two fixes can be when the phone has not moved. */
function doubtM(from: Position, to: Position): number {
    return Math.max(LEAST_MOVE_M, (from.accuracyM ?? 0) + (to.accuracyM ?? 0))
}

function isJump(from: Position, to: Position): boolean {
    const reachM = (Math.abs(to.at - from.at) / SECOND) * SPRINT_M_PER_S
    return metresBetween(from, to) > reachM + doubtM(from, to)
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

interface Stretch {
    readonly fixes: Position[]
    readonly first: Position
    last: Position
}

function splitAtJumps(fixes: readonly Position[]): Stretch[] {
    const stretches: Stretch[] = []
    for (const fix of fixes) {
        const current = stretches.at(-1)
        if (current && !isJump(current.last, fix)) {
            current.fixes.push(fix)
            current.last = fix
        } else stretches.push({ fixes: [fix], first: fix, last: fix })
    }
    return stretches
}

/** Works outwards from the longest stretch, because the first fix of a walk is often its worst. */
function believable(stretches: readonly Stretch[]): Stretch[] {
    const [longest] = [...stretches].sort(
        (a, b) => b.fixes.length - a.fixes.length,
    )
    if (!longest) return []
    const kept = new Set([longest])
    const extend = (
        outwards: Stretch[],
        near: 'first' | 'last',
        far: 'first' | 'last',
    ): void => {
        let edge = longest[far]
        for (const stretch of outwards) {
            if (
                stretch.fixes.length < CONVINCING_STRETCH &&
                isJump(edge, stretch[near])
            )
                continue
            kept.add(stretch)
            edge = stretch[far]
        }
    }
    const middle = stretches.indexOf(longest)
    extend(stretches.slice(middle + 1), 'first', 'last')
    extend(stretches.slice(0, middle).reverse(), 'last', 'first')
    return stretches.filter((stretch) => kept.has(stretch))
}

/** The path walked, oldest first, without poor fixes and impossible jumps. */
export function cleanTrack(fixes: readonly Reading[]): Position[] {
    const sound = fixes
        .filter((fix) => isSound(fix) && !isZeroZero(fix))
        .map(({ lat, lng, accuracyM, at }) => ({ lat, lng, accuracyM, at }))
        .sort((a, b) => a.at - b.at)
    const steady = sound.filter(
        (fix, index) => !isSpike(fix, sound[index - 1], sound[index + 1]),
    )
    return believable(splitAtJumps(steady)).flatMap((stretch) => stretch.fixes)
}

/** A move counts once it is larger than the doubt in its two fixes, so standing still adds nothing. */
function lengthOf({ fixes, first, last }: Stretch): number {
    let metres = 0
    let anchor = first
    for (const fix of fixes) {
        const moved = metresBetween(anchor, fix)
        if (moved <= doubtM(anchor, fix)) continue
        metres += moved
        anchor = fix
    }
    return metres === 0 ? 0 : metres + metresBetween(anchor, last)
}

/** In whole metres, without poor fixes, standing jitter and impossible jumps. */
export function getDistanceWalked(fixes: readonly Reading[]): number {
    return Math.round(
        splitAtJumps(cleanTrack(fixes)).reduce(
            (metres, stretch) => metres + lengthOf(stretch),
            0,
        ),
    )
}
