import type { Alert } from '@wardline/domain/alerts/schemas'
import type { HelpRequest } from '@wardline/domain/help/schemas'
import { isShared } from '@wardline/domain/rounds/status'
import type { TFunction } from 'i18next'
import { ALERT_TYPE_STYLES } from '../statusStyles'
import { getInitials } from '../IconDisc'
import { joinScenes, type MapMarker, type MapScene } from '../map/scene'
import {
    formatAlertTitle,
    getFirstName,
    getPatrollerName,
} from '../../i18n/formatAlert'
import type { Formats } from '../../i18n/formats'
import { STALE_AFTER, type BoardRound } from '../../services/live/roundUrgency'
import type { PositionsByRound } from '../../stores/boardStore'
import { isActiveEmergency } from '../../stores/liveStore'
import { URGENCY_STYLES } from './urgencyStyles'

export interface LabelContext {
    readonly t: TFunction
    readonly formats: Formats
    readonly now: number
}

/** A stale marker drops the surname, so that a long name cannot push its age out of the label. */
function formatMarkerLabel(
    { t, formats, now }: LabelContext,
    name: string,
    seenAt: number,
): string {
    if (now - seenAt <= STALE_AFTER) return name
    return t('desk.markers.stale', {
        name: getFirstName(name),
        ago: formats.ago(now - seenAt),
    })
}

/** A shared round's marker is its first patroller's, who need not be the one calling for help. */
function getMarkerUrgency(
    { round, urgency }: BoardRound,
    alerts: readonly Alert[],
): BoardRound['urgency'] {
    if (urgency !== 'sos' || !isShared(round)) return urgency
    const isCalling = alerts
        .filter(isActiveEmergency)
        .some(({ patroller }) => patroller?.id === round.patroller?.id)
    return isCalling ? urgency : 'onTime'
}

/** A marker has the id of its round. A patroller who is on the map as an emergency or a helper gets no second marker. */
export function createPatrollerMarkers(
    labelContext: LabelContext,
    rounds: readonly BoardRound[],
    positions: PositionsByRound,
    alerts: readonly Alert[],
    helpers: readonly HelpRequest[],
): MapMarker[] {
    const drawnAlready = new Set([
        ...helpers.map(({ helper }) => helper.id),
        ...alerts
            .filter((alert) => isActiveEmergency(alert) && alert.position)
            .map(({ patroller }) => patroller?.id),
    ])
    return rounds.flatMap((boardRound) => {
        const { id, patroller, status } = boardRound.round
        const urgency = getMarkerUrgency(boardRound, alerts)
        const point = positions.get(id)
        if (
            !point ||
            !patroller ||
            !urgency ||
            status !== 'in_progress' ||
            drawnAlready.has(patroller.id)
        )
            return []
        return {
            id,
            point,
            kind: 'patroller',
            tone: URGENCY_STYLES[urgency].tone,
            text: getInitials(patroller.name),
            label: formatMarkerLabel(labelContext, patroller.name, point.at),
            hollow: labelContext.now - point.at > STALE_AFTER,
            // An SOS that came with no position must still stay out of every cluster.
            ...(urgency === 'sos' && {
                kind: 'emergency',
                tone: 'emergency',
                text: labelContext.t('desk.rounds.urgencies.sos'),
            }),
        }
    })
}

function createAlertScene(
    labelContext: LabelContext,
    alert: Alert,
): Partial<MapScene> {
    const { t } = labelContext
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
    const label = formatMarkerLabel(
        labelContext,
        getPatrollerName(t, alert),
        position.at,
    )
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
export function createAlertsScene(
    labelContext: LabelContext,
    alerts: readonly Alert[],
): MapScene {
    return joinScenes(
        ...alerts.map((alert) => createAlertScene(labelContext, alert)),
    )
}

/** A marker has the id of its request, and a line to the emergency until the helper has arrived. */
export function createHelperScene(
    labelContext: LabelContext,
    { id, helper, position, stage }: HelpRequest,
    emergency: Alert | undefined,
): Partial<MapScene> {
    if (!position) return {}
    const isStale = labelContext.now - position.at > STALE_AFTER
    const progress = stage === 'arrived' ? stage : 'on_the_way'
    const to = stage === 'on_the_way' && emergency?.position
    return {
        markers: [
            {
                id,
                point: position,
                kind: 'patroller',
                tone: 'good',
                text: getInitials(helper.name),
                label: isStale
                    ? formatMarkerLabel(labelContext, helper.name, position.at)
                    : labelContext.t(`help.desk.markers.${progress}`, {
                          name: helper.name.split(' ', 1).join(''),
                      }),
                hollow: isStale,
            },
        ],
        routes: to ? [{ id, kind: 'heading', points: [position, to] }] : [],
    }
}
