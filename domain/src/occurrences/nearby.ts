import { metresBetween } from '../geo/distance.ts'
import type { Point } from '../geo/position.ts'
import type { Round } from '../rounds/schemas.ts'
import { RADIUS_M } from '../sites/schemas.ts'

/** The name of the round's closest checkpoint, unless even that one is too far away to describe the place. */
export function findNearbyCheckpointName(
    { visits }: Pick<Round, 'visits'>,
    point: Point | null,
): string | null {
    if (!point) return null
    const [closest] = visits
        .map(({ checkpoint }) => ({
            name: checkpoint.name,
            metres: metresBetween(checkpoint, point),
        }))
        .sort((a, b) => a.metres - b.metres)
    return closest && closest.metres <= RADIUS_M.max ? closest.name : null
}
