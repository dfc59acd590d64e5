import { html, type Html } from '@wardline/domain/text/html'
import { type SiteClock, toWallTime } from '@wardline/domain/time/siteClock'
import { formatOffsetSuffix } from '../../i18n/formats'
import { createLogoSvg } from '../../theme/logo'
import { lightPalette, type Tone } from '../../theme/tokens'
import type { ReportLocale } from './figures'
import { formatWallDate } from './formatRange'

const { text, muted, hairline, raised, primary, onPrimary, warn } = lightPalette

// Each row is a tbody of its own, so that it stays on one page with the lines that belong under it.
const STYLES = `
@page { margin: 15mm 14mm 17mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${muted}; } @bottom-left { font: 8pt sans-serif; color: ${muted}; } }
* { box-sizing: border-box; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
body { margin: 0; font: 9pt/1.4 Inter, -apple-system, Roboto, "Segoe UI", Arial, sans-serif; color: ${text}; font-variant-numeric: tabular-nums; }
header { display: flex; gap: 10pt; align-items: center; padding-bottom: 9pt; border-bottom: 2pt solid ${primary.foreground}; }
header svg { width: 38pt; flex: none; }
header .subject { flex: 1; color: ${muted}; overflow-wrap: anywhere; }
header .issuer { max-width: 36%; text-align: right; overflow-wrap: anywhere; }
.internal { margin-top: 8pt; padding: 5pt 9pt; border-radius: 6pt; color: ${warn.foreground}; background: ${warn.background}; }
h1 { margin: 0; font-size: 17pt; line-height: 1.2; color: ${text}; }
h2 { margin: 16pt 0 6pt; font-size: 12pt; break-after: avoid; overflow-wrap: anywhere; }
p { margin: 0; }
dl { display: flex; flex-wrap: wrap; gap: 6pt 24pt; margin: 10pt 0; break-inside: avoid; }
dt, small, figcaption { color: ${muted}; font-size: 8pt; }
dd { margin: 0; font-weight: 600; }
dl.figures { display: grid; grid-template-columns: repeat(auto-fit, minmax(22%, 1fr)); gap: 6pt; }
dl.figures div { padding: 7pt 9pt; border: 0.75pt solid ${hairline}; border-radius: 8pt; }
dl.figures dd { font-size: 16pt; }
table { width: 100%; border-collapse: collapse; font-size: 8pt; }
thead { display: table-header-group; break-after: avoid; }
tbody { break-inside: avoid; border-bottom: 0.5pt solid ${hairline}; }
th { background: ${raised}; color: ${muted}; text-align: left; }
th, td { padding: 3.5pt 5pt; vertical-align: top; }
.typed { white-space: pre-wrap; overflow-wrap: break-word; unicode-bidi: plaintext; }
.long { overflow-wrap: anywhere; }
.whole { white-space: nowrap; }
.photos { display: flex; gap: 6pt; }
figure { margin: 4pt 0 2pt; }
.plan { break-inside: avoid; }
.plan > svg { display: block; border-radius: 8pt; }
.plan figcaption { display: flex; flex-wrap: wrap; gap: 2pt 14pt; margin-top: 4pt; }
.plan figcaption svg { width: 20pt; }
dl.grid { display: grid; grid-template-columns: repeat(3, 1fr); gap: 7pt 12pt; overflow-wrap: anywhere; }
dd small { display: block; font-weight: 400; }
.card { display: grid; gap: 3pt; margin: 8pt 0; padding: 8pt 10pt; border: 0.75pt solid ${hairline}; border-radius: 8pt; break-inside: avoid; }
.gallery img { height: 42mm; }
.unbroken { break-inside: avoid; }
.footnote { margin-top: 2pt; color: ${muted}; font-size: 8pt; overflow-wrap: anywhere; }
.bar { display: flex; width: 45mm; height: 6pt; margin-top: 2.5pt; border-radius: 3pt; overflow: hidden; }
.badge { flex: none; padding: 2pt 6pt; border-radius: 5pt; font-size: 8pt; }
.highlights { margin: 0; padding: 4pt 10pt; border: 0.75pt solid ${hairline}; border-radius: 10pt; box-decoration-break: clone; }
.highlights li { display: flex; gap: 9pt; align-items: center; padding: 4pt 0; break-inside: avoid; }
.highlights svg { flex: none; width: 24pt; border-radius: 50%; fill: none; stroke: currentColor; stroke-width: 2.2; stroke-linecap: round; stroke-linejoin: round; }
.highlights div { flex: 1; min-width: 0; overflow-wrap: anywhere; }
.highlights small, .times small { display: block; }
.times { table-layout: fixed; border-collapse: separate; border-spacing: 2pt; margin-bottom: 6pt; font-size: 7.5pt; line-height: 1.25; }
.times tbody { break-inside: auto; }
.times tr { break-inside: avoid; }
.times th, .times td { padding: 4pt 0; border-radius: 4pt; background: none; color: ${text}; text-align: center; vertical-align: middle; overflow-wrap: anywhere; }
.times.dense tbody tr > * { padding: 1.5pt 0; }
.times thead th { padding: 2pt 0; vertical-align: bottom; }
.times small { font-size: 6.5pt; font-weight: 400; }
.times th:first-child { text-align: left; }
.times tbody th { font-weight: 400; }
.times .walkers { break-before: avoid; }
.times .walkers > * { color: ${muted}; }
sup { margin-left: 1pt; line-height: 0; }
img { display: block; height: 32mm; max-width: 56mm; object-fit: contain; border-radius: 4pt; }
`

/** Data URIs of photos, by id. */
export type PhotoSources = ReadonlyMap<string, string>

export interface Picture {
    readonly photoId: string
    readonly caption?: string
}

export interface Fact {
    readonly label: string
    readonly value: string | number
    readonly detail?: string
    readonly tone?: Tone
}

export interface PdfHeader extends ReportLocale {
    readonly organisation: string
    readonly now: number
    readonly clock: SiteClock
}

/** A client's copy holds nothing that the firm wrote for itself, and nothing of another site. Any other is internal. */
export type PdfCopy = 'client' | 'internal'

export interface PdfDocument {
    readonly copy: PdfCopy
    readonly heading: string
    readonly subheading?: string
    /** The moment that the header's clock is for, where that is not now. */
    readonly about?: number
    /** Its name as a file. */
    readonly file: string
    readonly content: Html
}

export function getToneColor(tone: Tone | undefined): string {
    return tone ? lightPalette[tone].foreground : text
}

/** Text in a tone, on that tone's ground. */
export function getToneStyle(tone: Tone | undefined): string {
    return tone
        ? `color: ${lightPalette[tone].foreground}; background: ${lightPalette[tone].background}`
        : ''
}

export function formatDateTime(
    at: number,
    { clock, formats }: Pick<PdfHeader, 'clock' | 'formats'>,
    precision: 'time' | 'exactTime' = 'time',
    beside = at,
): string {
    const date = formatWallDate(
        toWallTime(at, clock).getTime(),
        formats.locale,
        {
            day: 'numeric',
            month: 'short',
            year: 'numeric',
        },
    )
    return `${date} ${formats[precision](at, clock)}${formatOffsetSuffix(at, clock, beside)}`
}

/** What a person wrote, with its line breaks. Only a word too long for any column is broken. */
export function renderUserText(typed: string): Html {
    const classes = typed.split(/\s/).some((word) => word.length > 20)
        ? 'typed long'
        : 'typed'
    // prettier-ignore
    return html`<p class="${classes}">${typed}</p>`
}

export function renderFacts(
    facts: readonly Fact[],
    look: 'facts' | 'grid' | 'figures',
): Html {
    const items = facts.map(
        ({ label, value, detail, tone }) =>
            html`<div>
                <dt>${label}</dt>
                <dd style="color: ${getToneColor(tone)}">
                    ${value}<small>${detail}</small>
                </dd>
            </div>`,
    )
    return html`<dl class="${look}">${items}</dl>`
}

/** Each of `rows` is one or more `tr`, which stay on one page. */
export function renderTable(
    title: string,
    headings: readonly string[],
    rows: readonly Html[],
    intro?: Html,
): Html {
    const head = headings.map((heading) => html`<th>${heading}</th>`)
    const bodies = rows.map(
        (row) =>
            html`<tbody>
                ${row}
            </tbody>`,
    )
    return html`<h2>${title}</h2>
        <div style="break-after: avoid">${intro}</div>
        <table>
            <thead>
                <tr>
                    ${head}
                </tr>
            </thead>
            ${bodies}
        </table>`
}

export function renderPhotos(
    pictures: readonly Picture[],
    sources: PhotoSources,
): Html {
    const figures = pictures.map(
        ({ photoId, caption }) =>
            html`<figure>
                <img alt="" src="${sources.get(photoId)}" />
                <figcaption>${caption}</figcaption>
            </figure>`,
    )
    return html`<div class="photos">${figures}</div>`
}

/** A whole document under the Wardline heading. Phones and browsers print the same one. */
export function renderPdfDocument(
    header: PdfHeader,
    { copy, heading, subheading, about, file, content }: PdfDocument,
): string {
    const { t, formats, organisation, now } = header
    const mark = copy === 'internal' && t('reports.copy.internal')
    const footer = JSON.stringify(mark ? `Wardline · ${mark}` : 'Wardline')
    const styles: Html = {
        markup: `<style>${STYLES}@page { @bottom-left { content: ${footer}; } }</style>`,
    }
    const warning =
        mark &&
        html`<p class="internal">
            <b>${mark}</b> · ${t('reports.copy.notForClients')}
        </p>`
    return html`<!doctype html>
        <html lang="${formats.locale}">
            <head>
                <meta charset="utf-8" />
                <title>${file}</title>
                ${styles}
            </head>
            <body>
                <header>
                    ${{ markup: createLogoSvg(primary.foreground, onPrimary) }}
                    <div class="subject">
                        <h1>${heading}</h1>
                        <p>${subheading}</p>
                    </div>
                    <div class="issuer">
                        <p><b>${organisation}</b></p>
                        <small
                            >${t('reports.pdf.made', { moment: formatDateTime(now, header, 'time', about) })}</small
                        >
                    </div>
                </header>
                ${warning} ${content}
            </body>
        </html>`.markup
}
