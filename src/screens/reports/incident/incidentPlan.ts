import { metresBetween } from '@wardline/domain/geo/distance'
import type { Position } from '@wardline/domain/geo/position'
import type { Visit } from '@wardline/domain/rounds/schemas'
import { getInitials } from '../../../components/IconDisc'
import type { MapMarker } from '../../../components/map/scene'
import { ALERT_TYPE_STYLES } from '../../../components/statusStyles'
import { getPatrollerName } from '../../../i18n/formatAlert'
import type { ReportLocale } from '../../../services/reports/figures'
import { isEmergency } from '../../../stores/liveStore'
import type { PlanTrail, SitePlan } from '../sitePlan'
import type { Incident } from './fetchIncident'

/** Nearer than this, two positions are one place. */
const SAME_PLACE_M = 15
/** The plan shows this much of a helper's approach, so that one who came from afar does not shrink the site to a dot. */
const APPROACH_M = 400

/** Where the patroller first was, and where they last were if that is elsewhere. */
export function getEndPositions({ alert, trail }: Incident): Position[] {
    const last = alert.position
    if (!last) return []
    const first = trail[0] ?? last
    return metresBetween(first, last) > SAME_PLACE_M ? [first, last] : [first]
}

function getPatrollerMarkers(
    { t, formats }: ReportLocale,
    incident: Incident,
): MapMarker[] {
    const { alert } = incident
    const name = getPatrollerName(t, alert)
    return getEndPositions(incident).map((point, index) => ({
        id: `position ${index}`,
        point,
        label: `${name}, ${formats.moment(point.at, alert.clock, alert.raisedAt)}`,
        ...(index === 0 && isEmergency(alert)
            ? {
                  kind: 'emergency',
                  tone: 'emergency',
                  text: t('desk.rounds.urgencies.sos'),
              }
            : {
                  kind: 'patroller',
                  tone: ALERT_TYPE_STYLES[alert.facts.type].tone,
                  text: getInitials(name),
              }),
    }))
}

/** Null where nothing about the alert has a position. */
export function getIncidentPlan(
    locale: ReportLocale,
    incident: Incident,
): SitePlan | null {
    const { t, formats } = locale
    const { alert, round, site, path, trail, helpers } = incident
    const name = getPatrollerName(t, alert)
    // As they stood when the alert was raised.
    const visits = (round?.visits ?? []).map((visit): Visit =>
        visit.attempt && visit.attempt.at > alert.raisedAt
            ? { ...visit, status: 'pending' }
            : visit,
    )
    const markers = getPatrollerMarkers(locale, incident)
    const trails: PlanTrail[] = [
        {
            label: t('incident.plan.before', { name }),
            tone: 'primary',
            points: path.filter(({ at }) => at <= alert.raisedAt),
        },
        {
            label: t('incident.plan.during', { name }),
            tone: 'bad',
            points: trail,
        },
    ]
    const helpersWithTrail = helpers.filter((help) => help.trail.length > 0)
    for (const [
        index,
        { helper, trail: points },
    ] of helpersWithTrail.entries()) {
        const tone = index % 2 === 0 ? 'good' : 'warn'
        const focus = points.filter(
            (point) =>
                metresBetween(point, alert.position ?? site ?? point) <=
                APPROACH_M,
        )
        trails.push({
            label: t('incident.plan.helper', { name: helper.name }),
            tone,
            points,
            focus,
        })
        if (focus[0])
            markers.push({
                id: `helper ${index}`,
                kind: 'patroller',
                tone,
                point: focus[0],
                text: getInitials(helper.name),
                label: `${helper.name}, ${formats.moment(focus[0].at, alert.clock, alert.raisedAt)}`,
            })
    }
    if (site && !round)
        markers.push({
            id: site.id,
            kind: 'pin',
            tone: 'neutral',
            point: site,
            label: site.name,
        })
    return visits.length + markers.length > 0
        ? { visits, trails, markers }
        : null
}
