import { offsetPoint } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { createRoundScene } from '../../components/map/roundScene'
import { joinScenes, type MapMarker } from '../../components/map/scene'
import { SiteMap } from '../../components/map/SiteMap'
import { findNextVisit } from '../../components/rounds/nextVisit'
import { useWalkedPath } from '../../context/patroller/useWalkedPath'
import { useWide } from '../../theme/useWide'

interface RoundMapProps {
    readonly round: Round
    readonly position?: Point | null
    /** The checkpoint to highlight. Defaults to the next one. */
    readonly target?: Visit
}

function getRadiusBounds(checkpoint: Checkpoint): Point[] {
    return [0, 90, 180, 270].map((bearing) =>
        offsetPoint(checkpoint, checkpoint.radiusM, bearing),
    )
}

/** The planned route, the path walked and the patroller's own position. Names show only where there is room for them. */
export function RoundMap({
    round,
    position,
    target,
}: RoundMapProps): ReactNode {
    const { t } = useTranslation()
    const isWide = useWide()
    const { path, otherPaths } = useWalkedPath(round.id)
    const { markers, ...shapes } = createRoundScene(
        round.visits,
        path,
        otherPaths,
    )
    const targetId = (target ?? findNextVisit(round.visits))?.checkpoint.id
    const checkpoints = markers.map((marker): MapMarker => ({
        ...marker,
        ...(marker.hollow && {
            tone: marker.id === targetId ? 'primary' : 'neutral',
        }),
        label: isWide ? marker.label : undefined,
        accessibilityLabel: marker.label,
    }))
    const self: MapMarker[] = position
        ? [
              {
                  id: 'self',
                  kind: 'self',
                  tone: 'primary',
                  point: position,
                  accessibilityLabel: t('patrol.visit.you'),
              },
          ]
        : []

    return (
        <SiteMap
            scene={joinScenes(shapes, { markers: [...checkpoints, ...self] })}
            fitKey={round.id}
            focus={round.visits.flatMap(({ checkpoint }) =>
                isWide ? getRadiusBounds(checkpoint) : checkpoint,
            )}
            caption={isWide ? `${round.name} · ${round.site.name}` : undefined}
            controls={isWide}
        />
    )
}
