import type { LogLine } from '@wardline/domain/alerts/log'
import { html, type Html } from '@wardline/domain/text/html'
import { ALERT_TYPE_STYLES } from '../../../components/statusStyles'
import {
    formatAlertLocation,
    formatAlertTitle,
    formatSelfResolution,
} from '../../../i18n/formatAlert'
import { formatEvidence } from '../../../i18n/formatEvidence'
import {
    type Fact,
    formatDateTime,
    getToneColor,
    type PdfHeader,
    renderFacts,
    renderPhotos,
    renderUserText,
} from '../../../services/reports/pdfTemplate'
import type { Tone } from '../../../theme/tokens'
import { getAlertAccount } from '../alertAccount'
import type { Incident } from './fetchIncident'
import { getEndPositions } from './incidentPlan'

type OptionalFact = Omit<Fact, 'value'> & { value: string | null | undefined }

function renderCard(
    title: string,
    tone: Tone,
    texts: (string | null | undefined)[],
): Html {
    return html`<div class="card">
        <b style="color: ${getToneColor(tone)}">${title}</b>
        ${texts.map((text) => text && renderUserText(text))}
    </div>`
}

function getPositionFacts(
    header: PdfHeader,
    incident: Incident,
): OptionalFact[] {
    const { t, formats, clock } = header
    const { alert, site } = incident
    const positions = getEndPositions(incident)
    if (positions.length === 0)
        return [
            {
                label: t('reports.columns.position'),
                value: t('incident.facts.noPosition'),
            },
            {
                label: t('incident.facts.sitePosition'),
                value: site && formats.coordinates(site),
            },
        ]
    const labels =
        positions.length > 1
            ? [
                  t('incident.facts.firstPosition'),
                  t('incident.facts.lastPosition'),
              ]
            : []
    return [
        ...positions.map((position, index) => ({
            label: labels[index] ?? t('reports.columns.position'),
            value: formats.coordinates(position),
            detail: [
                formats.exactMoment(position.at, clock, alert.raisedAt),
                position.accuracyM !== null &&
                    t('alerts.details.accuracy', {
                        distance: formats.distance(position.accuracyM),
                    }),
            ]
                .filter(Boolean)
                .join(' · '),
        })),
        {
            label: t('incident.facts.place'),
            value:
                alert.place && formatAlertLocation(t, { ...alert, site: null }),
        },
    ]
}

function getFacts(header: PdfHeader, incident: Incident): Fact[] {
    const { t, formats } = header
    const { alert, round, timeline, helpers, siteAddress } = incident
    const listNames = (names: string[]): string =>
        [...new Set(names)].join(', ')
    const facts: OptionalFact[] = [
        {
            label: t('incident.facts.raised'),
            value: formatDateTime(alert.raisedAt, header, 'exactTime'),
        },
        {
            label: t('alertLog.received'),
            value: formatDateTime(alert.receivedAt, header, 'exactTime'),
        },
        { label: t('reports.columns.timeZone'), value: alert.clock.timeZone },
        { label: t('reports.patroller'), value: alert.patroller?.name },
        { label: t('reports.site'), value: alert.site?.name },
        { label: t('admin.sites.address'), value: siteAddress },
        ...getPositionFacts(header, incident),
        {
            label: t('reports.columns.round'),
            value: alert.round ? null : t('alerts.details.outsideRound'),
        },
        ...formatEvidence(t, formats, alert, round),
        {
            label: t('incident.facts.operators'),
            value: listNames(
                timeline.flatMap(({ kind, by }) =>
                    by && (kind === 'acknowledged' || kind === 'taken_over')
                        ? by.name
                        : [],
                ),
            ),
        },
        {
            label: t('incident.facts.helpers'),
            value: listNames(
                helpers.flatMap(({ helper, acceptedAt }) =>
                    acceptedAt === null ? [] : helper.name,
                ),
            ),
        },
    ]
    return facts.flatMap(({ value, ...fact }) =>
        value ? { ...fact, value } : [],
    )
}

/** What happened, when, where and to whom, and how it ended. */
export function renderIncidentSummary(
    header: PdfHeader,
    incident: Incident,
    log: readonly LogLine[],
): Html {
    const { t } = header
    const { alert, evidencePhotoIds, photos } = incident
    const resolution = log.find(({ entry }) => entry?.kind === 'resolved')
    const { sentence, correction, isVoid } = getAlertAccount(
        header,
        incident,
        incident.round,
    )
    const cause = renderCard(
        formatAlertTitle(t, alert),
        isVoid ? 'neutral' : ALERT_TYPE_STYLES[alert.facts.type].tone,
        [
            correction,
            sentence,
            ...incident.timeline
                .filter(({ kind }) =>
                    ['raised', 'raised_for', 'pressed_again'].includes(kind),
                )
                .map(
                    ({ text }) => text && t('alerts.details.quoted', { text }),
                ),
        ],
    )
    const outcome = resolution
        ? renderCard(resolution.text, 'good', [
              alert.resolved?.note ?? formatSelfResolution(t, alert),
          ])
        : renderCard(t('incident.unresolved'), 'warn', [
              t('incident.unresolvedHint'),
          ])
    return html`${cause}${renderFacts(getFacts(header, incident), 'grid')}
    ${renderPhotos(
        evidencePhotoIds.map((photoId) => ({ photoId })),
        photos,
    )}${outcome}`
}
