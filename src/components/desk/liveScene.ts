import type { Alert } from '@wardline/domain/alerts/schemas'
import type { TFunction } from 'i18next'
import { ALERT_TYPE_STYLES } from '../statusStyles'
import { getInitials } from '../IconDisc'
import { joinScenes, type MapMarker, type MapScene } from '../map/scene'
import { formatAlertTitle, getPatrollerName } from '../../i18n/formatAlert'
import type { Formats } from '../../i18n/formats'
import { STALE_AFTER, type BoardRound } from '../../services/live/roundUrgency'
import type { PositionsByRound } from '../../stores/boardStore'
import { isActiveEmergency } from '../../stores/liveStore'
import { URGENCY_STYLES } from './urgencyStyles'

export interface Lettering {
    readonly t: TFunction
    readonly formats: Formats
    readonly now: number
}

/** A stale marker gives up the surname, so that a long name cannot push its age out of the label. */
function labelOf(
    { t, formats, now }: Lettering,
    name: string,
    seenAt: number,
): string {
    if (now - seenAt <= STALE_AFTER) return name
    return t('desk.markers.stale', {
        name: name.split(' ', 1).join(''),
        ago: formats.ago(now - seenAt),
    })
}

/** A marker has the id of its round. Whoever has an emergency on the map is shown by that alone. */
export function patrollerMarkers(
    lettering: Lettering,
    rounds: readonly BoardRound[],
    positions: PositionsByRound,
    alerts: readonly Alert[],
): MapMarker[] {
    const calling = new Set(
        alerts
            .filter((alert) => isActiveEmergency(alert) && alert.position)
            .map(({ patroller }) => patroller?.id),
    )
    return rounds.flatMap(({ round: { id, patroller, status }, urgency }) => {
        const point = positions.get(id)
        if (
            !point ||
            !patroller ||
            !urgency ||
            status !== 'in_progress' ||
            calling.has(patroller.id)
        )
            return []
        return {
            id,
            point,
            kind: 'patroller',
            tone: URGENCY_STYLES[urgency].tone,
            text: getInitials(patroller.name),
            label: labelOf(lettering, patroller.name, point.at),
            hollow: lettering.now - point.at > STALE_AFTER,
            // An SOS that came with no position must still stay out of every cluster.
            ...(urgency === 'sos' && {
                kind: 'emergency',
                tone: 'emergency',
                text: lettering.t('desk.rounds.urgencies.sos'),
            }),
        }
    })
}

function sceneOfAlert(lettering: Lettering, alert: Alert): Partial<MapScene> {
    const { t } = lettering
    const { id, position } = alert
    if (!position) return {}
    if (!isActiveEmergency(alert)) {
        const { tone } = ALERT_TYPE_STYLES[alert.facts.type]
        return {
            markers: [
                {
                    id,
                    point: position,
                    kind: 'pin',
                    tone,
                    accessibilityLabel: formatAlertTitle(t, alert),
                },
            ],
        }
    }
    const label = labelOf(lettering, getPatrollerName(t, alert), position.at)
    return {
        markers: [
            {
                id,
                label,
                point: position,
                kind: 'emergency',
                tone: 'emergency',
                text: t('desk.rounds.urgencies.sos'),
                accessibilityLabel: t('desk.markers.emergency', {
                    name: label,
                }),
            },
        ],
        circles: position.accuracyM
            ? [
                  {
                      id,
                      centre: position,
                      radiusM: position.accuracyM,
                      tone: 'emergency',
                  },
              ]
            : [],
    }
}

/** A marker has the id of its alert: SOS for an unresolved emergency, and otherwise a pin where it happened. */
export function sceneOfAlerts(
    lettering: Lettering,
    alerts: readonly Alert[],
): MapScene {
    return joinScenes(...alerts.map((alert) => sceneOfAlert(lettering, alert)))
}
