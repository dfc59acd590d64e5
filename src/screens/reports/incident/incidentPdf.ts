import { buildLog } from '@wardline/domain/alerts/log'
import { html } from '@wardline/domain/text/html'
import {
    type ExportJob,
    sharePdf,
} from '../../../services/reports/exportReport'
import {
    formatDateTime,
    renderFacts,
} from '../../../services/reports/pdfTemplate'
import { renderSitePlan } from '../sitePlan'
import { fetchIncident } from './fetchIncident'
import { type IncidentLocale, renderIncidentLog } from './incidentLog'
import { getIncidentPlan } from './incidentPlan'
import { renderIncidentSummary } from './incidentSummary'
import { getResponseTimes } from './responseTimes'

export async function exportIncident(
    job: ExportJob & IncidentLocale,
    alertId: string,
): Promise<void> {
    const { t } = job
    const incident = await fetchIncident(job, alertId)
    const log = buildLog(t, incident)
    const { patroller, site, raisedAt } = incident.alert
    const subject = [formatDateTime(raisedAt, job), (patroller ?? site)?.name]
        .filter(Boolean)
        .join(', ')
    const formatMoment = (at: number): string =>
        formatDateTime(at, job, 'exactTime', raisedAt)
    const plan = getIncidentPlan(job, incident)
    const planSection =
        plan &&
        html`<h2>${t('incident.plan.title')}</h2>
            ${renderSitePlan(job, plan)}`
    const content = html`${renderFacts(getResponseTimes(job, incident), 'figures')}
        <h2>${t('incident.summary')}</h2>
        ${renderIncidentSummary(job, incident, log)} ${planSection}
        <h2>${t('incident.log.title', { subject })}</h2>
        ${renderIncidentLog({ ...job, formatMoment }, log, incident.photos)}
        <p style="margin-top: 10pt"><small>${t('incident.method')}</small></p>`

    const heading = t('incident.title')
    const file = `${heading}, ${subject}`
    await sharePdf(job, {
        copy: 'internal',
        heading,
        about: raisedAt,
        file,
        content,
    })
}
