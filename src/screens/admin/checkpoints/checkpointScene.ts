import type { Point } from '@wardline/domain/geo/position'
import type { Checkpoint, Site } from '@wardline/domain/sites/schemas'
import { joinScenes, type MapScene } from '../../../components/map/scene'
import { createSiteScene, getPointsAround } from '../shared/scenes'

// Wider than most radii, so that the circle is seen to grow and the map does not zoom with it.
const MAP_RADIUS_M = 70

/** The checkpoint being edited among the site's others, and what the map should frame. */
export function createCheckpointScene(
    site: Site,
    others: readonly Checkpoint[],
    {
        point,
        radiusM,
        label,
    }: { point: Point | null; radiusM: number; label: string },
): { scene: MapScene; focus: Point[] } {
    const backdrop = createSiteScene(site, others, { backdrop: true })
    if (!point)
        return {
            scene: backdrop,
            focus: [...getPointsAround(site, MAP_RADIUS_M), ...others],
        }
    return {
        scene: joinScenes(backdrop, {
            markers: [
                {
                    id: 'edited',
                    point,
                    kind: 'pin',
                    tone: 'primary',
                    accessibilityLabel: label,
                },
            ],
            circles: [
                { id: 'edited', centre: point, radiusM, tone: 'primary' },
            ],
        }),
        focus: getPointsAround(point, Math.max(radiusM, MAP_RADIUS_M)),
    }
}
