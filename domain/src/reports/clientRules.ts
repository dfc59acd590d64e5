import type { Landmark } from '../alerts/place.ts'
import type { Alert } from '../alerts/schemas.ts'
import { metresBetween } from '../geo/distance.ts'
import type { Point } from '../geo/position.ts'

/** As far as the widest checkpoint reaches. */
const ON_SITE_DISTANCE_M = 200

/** The nearest checkpoint, where the point is close to it or, on a round, lies between it and another. */
export function findOnSite(
    point: Point,
    checkpoints: readonly Landmark[],
    isOnRound: boolean,
): Landmark | undefined {
    const ranked = checkpoints
        .map((checkpoint) => ({
            checkpoint,
            away: metresBetween(checkpoint, point),
        }))
        .sort((one, other) => one.away - other.away)
    const [nearest] = ranked
    if (!nearest || nearest.away <= ON_SITE_DISTANCE_M)
        return nearest?.checkpoint
    const isBetween = ranked.some(
        ({ checkpoint, away }) =>
            Math.hypot(nearest.away, away) <=
            metresBetween(nearest.checkpoint, checkpoint),
    )
    return isOnRound && isBetween ? nearest.checkpoint : undefined
}

/**
 * Null for an alert that a site's client is not told of: a routine one, a false alarm, a test, or a call from off the site.
 * Otherwise it names the checkpoint nearest to the call, where that is known.
 *
 * An emergency's position follows the patroller, to hospital too, so its earlier ones are given as `trail`, oldest first.
 */
export function toClientEmergency(
    { facts, resolved, sentByMistake, round, position }: Alert,
    trail: readonly Point[],
    checkpoints: readonly Landmark[],
): { near: string | null } | null {
    const isReal = resolved?.outcome
        ? resolved.outcome === 'real'
        : !sentByMistake
    if (facts.type !== 'emergency' || !isReal) return null
    if (!position) return round && { near: null }
    for (const point of [...trail, position]) {
        const checkpoint = findOnSite(point, checkpoints, round !== null)
        if (checkpoint) return { near: checkpoint.name }
    }
    return null
}
