import { metresBetween } from '../geo/distance.ts'
import { isZeroZero, type Point, type Position } from '../geo/position.ts'
import { MAX_ACCURACY_M } from '../rounds/evidence.ts'

/** One fix in three lies outside its stated accuracy, and about one in a hundred outside twice that. */
const DOUBT_FACTOR = 2
const BEST_ACCURACY_M = 5

/** Where a patroller has stayed since they last moved. */
export interface Anchor extends Point {
    readonly doubtM: number
    /** Null until they first move. */
    readonly movedAt: number | null
}

function getDoubtM({ accuracyM }: Position): number {
    return DOUBT_FACTOR * Math.max(BEST_ACCURACY_M, accuracyM ?? MAX_ACCURACY_M)
}

function isAway(anchor: Anchor, fix: Position): boolean {
    return metresBetween(anchor, fix) > anchor.doubtM + getDoubtM(fix)
}

function toAnchor(fix: Position, movedAt: number | null): Anchor {
    return { lat: fix.lat, lng: fix.lng, doubtM: getDoubtM(fix), movedAt }
}

/**
 * The anchor after these fixes, which follow `previous` in time. A move is two fixes in a row that are further from
 * the anchor than both could be wrong, so neither jitter nor one stray fix is a move.
 */
export function moveAnchor(
    anchor: Anchor | null,
    previous: Position | null,
    fixes: readonly Position[],
): Anchor | null {
    let [current, last] = [anchor, previous]
    for (const fix of fixes) {
        if (isZeroZero(fix) || (last && fix.at <= last.at)) continue
        if (current && last && isAway(current, fix) && isAway(current, last))
            current = toAnchor(fix, fix.at)
        // A vague anchor would hide every move within its circle.
        else if (!current || 2 * getDoubtM(fix) < current.doubtM)
            current = toAnchor(fix, current?.movedAt ?? null)
        last = fix
    }
    return current
}
