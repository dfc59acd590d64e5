import type { RoundRecord } from '@wardline/domain/reports/schemas'
import { listWalkers, roundDisplayStatus } from '@wardline/domain/rounds/status'
import { html } from '@wardline/domain/text/html'
import { ROUND_STATUS_STYLES } from '../../components/statusStyles'
import { formatPatrollerNames } from '../../services/reports/columns'
import {
    fetchStampedPhotos,
    type ExportJob,
    sharePdf,
} from '../../services/reports/exportReport'
import {
    renderFacts,
    formatDateTime,
    getToneColor,
    renderPhotos,
    renderUserText,
} from '../../services/reports/pdfTemplate'
import {
    getRoundFigures,
    getRecordEntries,
} from '../../services/reports/recordEntries'
import { getRecordEntryStyle } from './RecordEntryRow'
import {
    findPath,
    getColleagueTone,
    renderSitePlan,
    type SitePlan,
} from './sitePlan'

function getRoundPlan(record: RoundRecord): SitePlan {
    return {
        visits: record.round.visits,
        trails: listWalkers(record.round).map(({ id, name }, index) => ({
            label: name,
            tone: index === 0 ? 'primary' : getColleagueTone(index - 1),
            points: findPath(record, id),
        })),
    }
}

export async function exportRecord(
    job: ExportJob,
    record: RoundRecord,
): Promise<void> {
    const { t, formats } = job
    const { round } = record
    const entries = getRecordEntries(record, job)
    const photos = await fetchStampedPhotos(
        job,
        entries.flatMap(({ pictures = [] }) =>
            pictures.map(({ photoId }) => photoId),
        ),
    )

    const displayStatus = roundDisplayStatus(round)
    const planned = formatDateTime(round.scheduledStart, {
        formats,
        clock: round.clock,
    })
    const facts = [
        { label: t('reports.columns.round'), value: round.name },
        { label: t('reports.site'), value: round.site.name },
        {
            label: t('reports.record.window'),
            value: `${planned}–${formats.time(round.windowEnd, round.clock)}`,
        },
        { label: t('reports.columns.timeZone'), value: round.clock.timeZone },
        { label: t('reports.patroller'), value: formatPatrollerNames(round) },
    ]
    const result = {
        label: t('reports.columns.result'),
        value: t(`common.roundStatuses.${displayStatus}`),
        tone: ROUND_STATUS_STYLES[displayStatus].tone,
    }
    const rows = entries.map(
        ({ at, kind, title, details, quote, caution, pictures = [] }) =>
            html`<tbody>
                <tr>
                    <td class="whole">${formats.exactTime(at, round.clock)}</td>
                    <td style="width: 100%">
                        <b
                            style="color: ${getToneColor(getRecordEntryStyle(kind).tone)}"
                            >${title}</b
                        >
                        <p>${details}</p>
                        ${quote && renderUserText(quote)}
                        <p style="color: ${getToneColor('warn')}">${caution}</p>
                        ${renderPhotos(pictures, photos)}
                    </td>
                </tr>
            </tbody>`,
    )
    const content = html`${renderFacts(facts, 'facts')}${renderFacts([result, ...getRoundFigures(round, job)], 'figures')}
        <h2>${t('reports.record.route')}</h2>
        ${renderSitePlan(job, getRoundPlan(record))}
        <h2>${t('reports.record.timeline')}</h2>
        <table>
            <thead>
                <tr>
                    <th>${t('reports.columns.time')}</th>
                    <th>${t('reports.columns.what')}</th>
                </tr>
            </thead>
            ${rows}
        </table>`

    const heading = t('reports.record.title')
    const file = `${round.name}, ${round.site.name}, ${planned}`
    await sharePdf(job, { copy: 'internal', heading, file, content })
}
