import type { TimelineEntry } from '@wardline/domain/alerts/schemas'
import type { ReportLocale } from '../../../services/reports/figures'
import type { Fact } from '../../../services/reports/pdfTemplate'
import { isEmergency } from '../../../stores/liveStore'
import type { Incident } from './fetchIncident'

const STEPS = [
    'acknowledged',
    'dialled',
    'help_arrived',
    'resolved',
] as const satisfies TimelineEntry['kind'][]

/** From the server's receipt to the first entry of each step, as the organisation's reports count. */
export function getResponseTimes(
    { t, formats }: ReportLocale,
    { alert, timeline }: Pick<Incident, 'alert' | 'timeline'>,
): Fact[] {
    return STEPS.filter(
        (step) => step !== 'help_arrived' || isEmergency(alert),
    ).map((step) => {
        const label = t(`incident.steps.${step}`)
        const times = timeline
            .filter(({ kind }) => kind === step)
            .map(({ at }) => at)
        if (times.length === 0)
            return {
                label,
                value: '–',
                detail: t('incident.steps.none'),
                tone: 'neutral',
            }
        const at = Math.min(...times)
        return {
            label,
            value: formats.exactSpan(at - alert.receivedAt),
            detail: formats.exactMoment(at, alert.clock, alert.raisedAt),
        }
    })
}
