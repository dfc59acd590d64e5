import type { RoundRecord } from '@wardline/domain/reports/schemas'
import { roundDisplayStatus } from '@wardline/domain/rounds/status'
import { html, type Html } from '@wardline/domain/text/html'
import { ROUND_STATUS_STYLES } from '../../components/statusStyles'
import { getMarkerColours } from '../../components/map/MarkerDot'
import { placeMarkers } from '../../components/map/placement'
import { createRoundScene } from '../../components/map/roundScene'
import type { MapRoute } from '../../components/map/scene'
import { toPolyline } from '../../components/map/ShapeLayer'
import { fitCamera, getScenePoints } from '../../components/map/viewport'
import { formatPatrollerNames } from '../../services/reports/columns'
import {
    fetchPhotos,
    type ExportJob,
} from '../../services/reports/exportReport'
import {
    renderFacts,
    formatDateTime,
    getToneColor,
    renderPdfDocument,
    renderPhotos,
    renderUserText,
} from '../../services/reports/pdfTemplate'
import {
    getRoundFigures,
    getRecordEntries,
} from '../../services/reports/recordEntries'
import { lightPalette } from '../../theme/tokens'
import { getRecordEntryStyle } from './RecordEntryRow'

const MAP_SIZE = { width: 860, height: 340 }
// Beyond this many, full-size photos would make a document too large for a phone to print.
const MAX_STAMPED_PHOTOS = 40

function renderMap({ round, path, otherPaths }: RoundRecord): Html {
    const { mapBackground, muted, primary, text } = lightPalette
    const scene = {
        ...createRoundScene(round.visits, path, otherPaths),
        circles: [],
    }
    const view = {
        ...fitCamera(getScenePoints(scene), MAP_SIZE),
        ...MAP_SIZE,
    }
    const strokes: Partial<Record<MapRoute['kind'], string>> = {
        planned: `stroke: ${muted}; stroke-width: 1.5; stroke-dasharray: 3 7`,
        walked: `stroke: ${primary.foreground}; stroke-width: 3`,
        walkedByOther: `stroke: ${text}; stroke-width: 1.5`,
    }
    const routes = scene.routes.map(
        (route) =>
            html`<polyline
                points="${toPolyline(route, view)}"
                fill="none"
                stroke-linejoin="round"
                style="${strokes[route.kind]}"
            />`,
    )
    const markers = placeMarkers(scene, view).map(
        ({ marker, at, labelBox }) => {
            const { background, foreground, border } = getMarkerColours(
                marker,
                lightPalette,
            )
            const label =
                labelBox &&
                html`<text
                    x="${labelBox.left + labelBox.width / 2}"
                    y="${labelBox.top + 12}"
                    fill="${muted}"
                    >${marker.label}</text
                >`
            return html`<circle
                    cx="${at.x}"
                    cy="${at.y}"
                    r="12"
                    fill="${background}"
                    stroke="${border}"
                /><text
                    x="${at.x}"
                    y="${at.y + 4}"
                    fill="${foreground}"
                    font-weight="600"
                    >${marker.text}</text
                >${label}`
        },
    )
    return html`<svg
        viewBox="0 0 ${view.width} ${view.height}"
        font-size="12"
        text-anchor="middle"
        style="background: ${mapBackground}; border-radius: 8pt"
    >
        ${routes}${markers}
    </svg>`
}

export async function exportRecord(
    job: ExportJob,
    record: RoundRecord,
): Promise<void> {
    const { t, formats } = job
    const { round } = record
    const entries = getRecordEntries(record, job)
    const photoIds = new Set(
        entries.flatMap(({ pictures = [] }) =>
            pictures.map(({ photoId }) => photoId),
        ),
    )
    const copy = photoIds.size > MAX_STAMPED_PHOTOS ? 'thumbnail' : 'stamped'
    job.expect(photoIds.size)
    const photos = await fetchPhotos(
        job,
        new Map([...photoIds].map((photoId) => [photoId, copy])),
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
        ${renderMap(record)}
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
    await job.fileSharer.sharePdf(
        file,
        renderPdfDocument(job, { heading, file }, content),
    )
}
