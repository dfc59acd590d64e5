import type { Point } from '@wardline/domain/geo/position'
import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import { html, type Html } from '@wardline/domain/text/html'
import type { RoundTracks } from '@wardline/domain/tracking/schemas'
import { createGridPath } from '../../components/map/GridBaseMap'
import { getMarkerColours } from '../../components/map/MarkerDot'
import {
    MARKER_SIZES,
    type PlacedMarker,
    placeMarkers,
} from '../../components/map/placement'
import { createRoundScene } from '../../components/map/roundScene'
import { getScaleBar } from '../../components/map/ScaleBar'
import { joinScenes, type MapMarker } from '../../components/map/scene'
import { toPolyline } from '../../components/map/ShapeLayer'
import { fitCamera, type Viewport } from '../../components/map/viewport'
import type { ReportLocale } from '../../services/reports/figures'
import { getToneColor } from '../../services/reports/pdfTemplate'
import { lightPalette, type Tone } from '../../theme/tokens'

const SIZE = { width: 860, height: 380 }
const { mapBackground, hairline, muted, text } = lightPalette

// Each has its own dashes, so that they can be told apart in black and white.
const STROKES = {
    neutral: 'stroke-width: 1.5; stroke-dasharray: 3 7',
    primary: 'stroke-width: 2.5',
    bad: 'stroke-width: 5',
    good: 'stroke-width: 3; stroke-dasharray: 10 6',
    warn: 'stroke-width: 4; stroke-dasharray: 0.1 7',
} satisfies Partial<Record<Tone, string>>

export interface PlanTrail {
    readonly label: string
    readonly tone: keyof typeof STROKES
    readonly points: readonly Point[]
    /** The part that the plan must show, where that is not all of it. */
    readonly focus?: readonly Point[]
}

export interface SitePlan {
    readonly visits: readonly Visit[]
    readonly trails: readonly PlanTrail[]
    readonly markers?: readonly MapMarker[]
}

export function getColleagueTone(index: number): PlanTrail['tone'] {
    return index % 2 === 0 ? 'good' : 'warn'
}

/** One person's path, from a round's tracks as the desk reads them. */
export function findPath(
    { round, path, otherPaths }: RoundTracks & { round: Round },
    userId: string,
): RoundTracks['path'] {
    if (userId === round.patroller?.id) return path
    return otherPaths.find((other) => other.userId === userId)?.path ?? []
}

function renderLine(points: string, tone: PlanTrail['tone']): Html {
    return html`<polyline
        points="${points}"
        fill="none"
        stroke="${getToneColor(tone)}"
        stroke-linecap="round"
        stroke-linejoin="round"
        style="${STROKES[tone]}"
    />`
}

function renderMarker({ marker, at, labelBox }: PlacedMarker): Html {
    const { background, foreground, border } = getMarkerColours(
        marker,
        lightPalette,
    )
    const label =
        labelBox &&
        html`<text
            x="${labelBox.left + labelBox.width / 2}"
            y="${labelBox.top + 12}"
            stroke="${mapBackground}"
            stroke-width="4"
            paint-order="stroke"
            fill="${text}"
            >${marker.label}</text
        >`
    const radius = marker.text ? MARKER_SIZES[marker.kind] / 2 - 2 : 7
    return html`<circle
            cx="${at.x}"
            cy="${at.y}"
            r="${radius}"
            fill="${background}"
            stroke="${border}"
            stroke-width="${marker.kind === 'attempt' ? 2 : 1}"
        />
        <text x="${at.x}" y="${at.y + 4}" fill="${foreground}" font-weight="600"
            >${marker.text}</text
        >
        ${label}`
}

function renderScaleAndNorth(
    { t, formats }: ReportLocale,
    view: Viewport,
): Html {
    const { metres, width } = getScaleBar(view)
    return html`<g transform="translate(16 ${view.height - 12})">
            <path
                d="M0 -6V0H${width}V-6"
                fill="none"
                stroke="${text}"
                stroke-width="1.5"
            />
            <text x="${width + 8}" text-anchor="start" fill="${text}"
                >${formats.distance(metres)}</text
            >
        </g>
        <g transform="translate(${view.width - 22} 24)" fill="${muted}">
            <text font-weight="600">${t('incident.plan.north')}</text>
            <path d="M0 5L6 22L0 18L-6 22Z" />
        </g>`
}

/** For a PDF: checkpoints, trails and markers drawn to scale, with a key. It needs no map tiles. */
export function renderSitePlan(
    locale: ReportLocale,
    { visits, trails, markers }: SitePlan,
): Html {
    const scene = {
        ...joinScenes(createRoundScene(visits), { markers }),
        circles: [],
    }
    const route: PlanTrail = {
        label: locale.t('incident.plan.planned'),
        tone: 'neutral',
        points: visits.map(({ checkpoint }) => checkpoint),
    }
    const lines = [route, ...trails].filter(({ points }) => points.length > 1)
    const shown = [
        ...scene.markers.map(({ point }) => point),
        ...lines.flatMap(({ points, focus = points }) => focus),
    ]
    const view = { ...fitCamera(shown, SIZE), ...SIZE }
    const key = lines.map(
        ({ label, tone }) =>
            html`<span
                ><svg viewBox="0 0 32 8">${renderLine('3,4 29,4', tone)}</svg>
                ${label}</span
            >`,
    )
    const attemptKey =
        markers?.some(({ kind }) => kind === 'attempt') &&
        html`<span
            ><svg viewBox="0 0 32 12">
                <circle
                    cx="22"
                    cy="6"
                    r="5"
                    fill="none"
                    stroke="${text}"
                    stroke-width="1.5"
                />
            </svg>
            ${locale.t('reports.record.markerKey')}</span
        >`
    return html`<figure class="plan">
        <svg
            viewBox="0 0 ${view.width} ${view.height}"
            font-size="12"
            text-anchor="middle"
            style="background: ${mapBackground}"
        >
            <path
                d="${createGridPath(view)}"
                stroke="${hairline}"
                stroke-opacity="0.6"
            />
            ${lines.map((line) => renderLine(toPolyline(line, view), line.tone))}
            ${placeMarkers(scene, view).map(renderMarker)}
            ${renderScaleAndNorth(locale, view)}
        </svg>
        <figcaption>${key}${attemptKey}</figcaption>
    </figure>`
}
