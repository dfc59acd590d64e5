import type { Point } from '@wardline/domain/geo/position'
import Supercluster from 'supercluster'
import type { MapMarker } from './scene'
import { isInside, toPixel, type Viewport } from './viewport'

const CLUSTER_RADIUS_PX = 36
const MAX_DOTS_IN_VIEW = 50

export interface MarkerCluster {
    readonly id: string
    readonly point: Point
    readonly members: readonly MapMarker[]
}

export interface Grouping {
    readonly singles: readonly MapMarker[]
    readonly clusters: readonly MarkerCluster[]
}

/** Clusters patrollers whose markers would overlap at this whole zoom level. An emergency is never clustered. */
export function groupMarkers(
    markers: readonly MapMarker[],
    level: number,
    selectedId?: string | null,
): Grouping {
    const isClusterable = ({ kind, id }: MapMarker): boolean =>
        kind === 'patroller' && id !== selectedId
    // Positions change twice a second, so only the level on screen is worked out.
    const index = new Supercluster<{ marker: MapMarker }, object>({
        minZoom: level,
        maxZoom: level,
        radius: CLUSTER_RADIUS_PX,
        extent: 256,
    }).load(
        markers.filter(isClusterable).map((marker) => ({
            type: 'Feature',
            properties: { marker },
            geometry: {
                type: 'Point',
                coordinates: [marker.point.lng, marker.point.lat],
            },
        })),
    )
    const singles = markers.filter((marker) => !isClusterable(marker))
    const clusters: MarkerCluster[] = []
    for (const { properties, geometry } of index.getClusters(
        [-180, -90, 180, 90],
        level,
    )) {
        if ('marker' in properties) {
            singles.push(properties.marker)
            continue
        }
        const [lng = 0, lat = 0] = geometry.coordinates
        const members = index
            .getLeaves(properties.cluster_id, Infinity)
            .map((leaf) => leaf.properties.marker)
        clusters.push({
            id: `around ${String(members[0]?.id)}`,
            point: { lat, lng },
            members,
        })
    }
    return { singles, clusters }
}

/** Clusters at lower zoom levels until few enough dots are in view. */
export function groupForView(
    markers: readonly MapMarker[],
    view: Viewport,
    selectedId?: string | null,
): Grouping {
    for (let level = Math.floor(view.zoom); ; level -= 1) {
        const grouping = groupMarkers(markers, level, selectedId)
        const dots = [
            ...grouping.clusters,
            ...grouping.singles.filter(({ kind }) => kind === 'patroller'),
        ]
        if (
            level === 0 ||
            dots.filter(({ point }) => isInside(view, toPixel(view, point), 0))
                .length <= MAX_DOTS_IN_VIEW
        )
            return grouping
    }
}

/** Patrollers on one spot cannot be told apart by zooming, so each press on their cluster picks the next. */
export function nextMember(
    { members }: MarkerCluster,
    selectedId?: string | null,
): MapMarker | undefined {
    const inOrder = [...members].sort((one, other) =>
        one.id < other.id ? -1 : 1,
    )
    return inOrder.find(({ id }) => id > (selectedId ?? '')) ?? inOrder[0]
}
