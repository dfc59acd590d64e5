import type { Point } from '@wardline/domain/geo/position'
import type { Visit } from '@wardline/domain/rounds/schemas'
import type { RoundTracks } from '@wardline/domain/tracking/schemas'
import { VISIT_STATUS_STYLES } from '../statusStyles'
import type { MapRoute, MapScene } from './scene'

/** A round's checkpoints with their radii, the planned route between them, and each patroller's path. */
export function createRoundScene(
    visits: readonly Pick<Visit, 'seq' | 'checkpoint' | 'status'>[],
    path: readonly Point[] = [],
    otherPaths: RoundTracks['otherPaths'] = [],
): MapScene {
    const next = visits.find(({ status }) => status === 'pending')
    return {
        markers: visits.map(({ seq, checkpoint, status }) => ({
            id: checkpoint.id,
            point: checkpoint,
            kind: 'checkpoint',
            tone:
                seq === next?.seq
                    ? 'primary'
                    : VISIT_STATUS_STYLES[status].tone,
            text: String(seq),
            label: checkpoint.name,
            hollow: status === 'pending',
        })),
        routes: [
            {
                id: 'planned',
                kind: 'planned',
                points: visits.map(({ checkpoint }) => checkpoint),
            },
            { id: 'walked', kind: 'walked', points: path },
            ...otherPaths.map((other): MapRoute => ({
                id: other.userId,
                kind: 'walkedByOther',
                points: other.path,
            })),
        ],
        circles: visits.map(({ checkpoint, status }) => ({
            id: checkpoint.id,
            centre: checkpoint,
            radiusM: checkpoint.radiusM,
            tone: VISIT_STATUS_STYLES[status].tone,
        })),
    }
}
