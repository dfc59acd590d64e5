import { reportsApi } from '@wardline/domain/reports/api'
import { toClientRecord } from '@wardline/domain/reports/clientRecord'
import type { RoundRecord } from '@wardline/domain/reports/record'
import { listWalkers, roundDisplayStatus } from '@wardline/domain/rounds/status'
import { html, type Html } from '@wardline/domain/text/html'
import { ROUND_STATUS_STYLES } from '../../components/statusStyles'
import { formatPatrollerNames } from '../../i18n/formatPatrollerNames'
import {
    type ExportJob,
    fetchStampedPhotos,
    sharePdf,
} from '../../services/reports/exportReport'
import { renderHighlights } from '../../services/reports/highlightsPdf'
import {
    formatDateTime,
    getToneColor,
    type PdfCopy,
    type PhotoSources,
    renderFacts,
    renderPhotos,
    renderUserText,
} from '../../services/reports/pdfTemplate'
import { lightPalette } from '../../theme/tokens'
import {
    type IncidentLocale,
    renderLogLine,
} from '../reports/incident/incidentLog'
import {
    findPath,
    getColleagueTone,
    renderSitePlan,
    type SitePlan,
} from '../reports/sitePlan'
import { getAttemptMarkers } from './attemptEntries'
import { fetchClientHighlights } from './clientHighlights'
import { getRecordEntries, getRoundFigures } from './recordEntries'
import {
    type RecordEntry,
    type RecordLocale,
    type RecordMark,
    toRecordLocale,
} from './recordEntry'

const STYLES: Html = {
    markup: `<style>
.mark { display: inline-block; margin-left: 4pt; padding: 0 5pt; border-radius: 4pt; font-weight: 600; }
.notes { color: ${lightPalette.muted}; }
tbody.logged { break-inside: auto; }
tbody.logged > tr:first-child { break-inside: avoid; break-after: avoid; }
td.log { padding-top: 0; }
td.log table { border-left: 1.5pt solid ${lightPalette.hairline}; }
td.log tbody { border-bottom: none; }
td.log td { padding-block: 1.5pt; }
td.log .whole { width: 1%; }
td.log .long:last-child { color: ${lightPalette.muted}; }
</style>`,
}

function getRoundPlan(locale: RecordLocale, record: RoundRecord): SitePlan {
    return {
        visits: record.round.visits,
        markers: getAttemptMarkers(locale, record),
        trails: listWalkers(record.round).map(({ id, name }, index) => ({
            label: name,
            tone: index === 0 ? 'primary' : getColleagueTone(index - 1),
            points: findPath(record, id),
        })),
    }
}

function listPhotoIds({ pictures = [], log }: RecordEntry): string[] {
    return [
        ...pictures.map(({ photoId }) => photoId),
        ...(log?.lines.flatMap(({ message }) => message?.photoId ?? []) ?? []),
    ]
}

function renderMark({ label, tone }: RecordMark): Html {
    const { foreground, background } = lightPalette[tone]
    return html`<span
        class="mark"
        style="color: ${foreground}; background: ${background}"
        >${label}</span
    >`
}

function renderEntry(
    locale: IncidentLocale & RecordLocale,
    entry: RecordEntry,
    photos: PhotoSources,
): Html {
    const { at, tone, title, details, quote, notes, marks, pictures, log } =
        entry
    const logLocale = { ...locale, formatMoment: locale.exactMoment }
    const lines =
        log?.lines.map((line) => renderLogLine(logLocale, line, photos)) ?? []
    const logRow =
        lines.length > 0 &&
        html`<tr>
            <td></td>
            <td class="log">
                <table>
                    ${lines}
                </table>
            </td>
        </tr>`
    return html`<tbody class="${logRow && 'logged'}">
        <tr>
            <td class="whole">${locale.exactMoment(at)}</td>
            <td style="width: 100%">
                <b style="color: ${getToneColor(tone)}">${title}</b>
                ${marks?.map(renderMark)} ${details && renderUserText(details)}
                ${quote && renderUserText(quote)}
                <div class="notes">${notes?.map(renderUserText)}</div>
                ${pictures && renderPhotos(pictures, photos)}
            </td>
        </tr>
        ${logRow}
    </tbody>`
}

/** Reads the record anew, since the screen that asks may be behind. */
export async function exportRecord(
    job: ExportJob & IncidentLocale,
    roundId: string,
    copy: PdfCopy,
): Promise<void> {
    const { t } = job
    const whole = await job.api.call(reportsApi.record, { params: { roundId } })
    const record = copy === 'internal' ? whole : toClientRecord(whole)
    const highlights =
        copy === 'client'
            ? await fetchClientHighlights(job, record.round, whole.alerts)
            : []
    const { round } = record
    const locale = { ...job, ...toRecordLocale(job, round) }
    const entries = getRecordEntries(locale, record)
    const photos = await fetchStampedPhotos(job, entries.flatMap(listPhotoIds))

    const displayStatus = roundDisplayStatus(round)
    const planned = formatDateTime(round.scheduledStart, job)
    const facts = [
        {
            label: t('reports.record.window'),
            value: `${planned} – ${locale.moment(round.windowEnd)}`,
        },
        { label: t('reports.columns.timeZone'), value: round.clock.timeZone },
        { label: t('reports.patroller'), value: formatPatrollerNames(round) },
    ]
    const result = {
        label: t('reports.columns.result'),
        value: t(`common.roundStatuses.${displayStatus}`),
        tone: ROUND_STATUS_STYLES[displayStatus].tone,
    }
    const opening =
        highlights.length > 0 &&
        html`<h2>${t('clientReport.highlights.title')}</h2>
            ${renderHighlights(highlights)}`
    const content = html`${STYLES}${renderFacts(facts, 'facts')}
        ${renderFacts([result, ...getRoundFigures(locale, record)], 'figures')}
        ${opening}
        <h2>${t('incident.plan.title')}</h2>
        ${renderSitePlan(job, getRoundPlan(locale, record))}
        <h2>${t('reports.record.timeline')}</h2>
        <table>
            <thead>
                <tr>
                    <th>${t('reports.columns.time')}</th>
                    <th>${t('reports.columns.what')}</th>
                </tr>
            </thead>
            ${entries.map((entry) => renderEntry(locale, entry, photos))}
        </table>`

    await sharePdf(job, {
        copy,
        heading: t('reports.record.heading', { site: round.site.name }),
        subheading: round.name,
        about: round.scheduledStart,
        file: `${round.name}, ${round.site.name}, ${planned}`,
        content,
    })
}
