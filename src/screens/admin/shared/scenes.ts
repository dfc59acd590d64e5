import { offsetPoint } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import type { Checkpoint, Site } from '@wardline/domain/sites/schemas'
import { createRoundScene } from '../../../components/map/roundScene'
import type { MapMarker, MapScene } from '../../../components/map/scene'

/** As a backdrop, the checkpoints are grey and lose the numbers that tie them to the site's list. */
export function createSiteScene(
    site: Site,
    checkpoints: readonly Checkpoint[],
    { backdrop = false } = {},
): MapScene {
    const tone = backdrop ? 'neutral' : 'primary'
    return {
        routes: [],
        markers: [
            {
                id: site.id,
                point: site,
                kind: 'pin',
                tone: 'neutral',
                hollow: true,
                label: backdrop ? site.name : undefined,
                accessibilityLabel: site.name,
            },
            ...checkpoints.map((checkpoint, index): MapMarker => ({
                id: checkpoint.id,
                point: checkpoint,
                kind: 'checkpoint',
                tone,
                hollow: backdrop,
                text: backdrop ? undefined : String(index + 1),
                label: checkpoint.name,
            })),
        ],
        circles: checkpoints.map((checkpoint) => ({
            id: checkpoint.id,
            centre: checkpoint,
            radiusM: checkpoint.radiusM,
            tone,
        })),
    }
}

/** A route as its patroller will first see it. */
export function createRouteScene(route: readonly Checkpoint[]): MapScene {
    return createRoundScene(
        route.map((checkpoint, index) => ({
            checkpoint,
            seq: index + 1,
            status: 'pending',
        })),
    )
}

/** What the map must frame to show this far on every side of a point. */
export function getPointsAround(centre: Point, metres: number): Point[] {
    return [0, 90, 180, 270].map((bearing) =>
        offsetPoint(centre, metres, bearing),
    )
}
