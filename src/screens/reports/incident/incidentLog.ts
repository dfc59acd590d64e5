import type { LogLine } from '@wardline/domain/alerts/log'
import { html, type Html } from '@wardline/domain/text/html'
import { SECOND } from '@wardline/domain/time/units'
import {
    type PdfHeader,
    type PhotoSources,
    renderPhotos,
    renderUserText,
} from '../../../services/reports/pdfTemplate'
import { lightPalette } from '../../../theme/tokens'

/** A message that took longer than this to arrive shows both times. */
const MAX_UNREMARKED_DELAY = 10 * SECOND

export interface IncidentLocale extends PdfHeader {
    readonly formatPhone: (number: string) => string
}

interface LogLocale extends IncidentLocale {
    readonly formatMoment: (at: number) => string
}

function formatDetails(
    locale: LogLocale,
    { entry, message, afterResolution }: LogLine,
): string {
    const { t, formatPhone } = locale
    const moment = (at: number): { moment: string } => ({
        moment: locale.formatMoment(at),
    })
    return [
        entry?.callee && formatPhone(entry.callee.number),
        message &&
            message.receivedAt - message.at > MAX_UNREMARKED_DELAY &&
            t('incident.log.received', moment(message.receivedAt)),
        message &&
            (message.seenAt === null
                ? t('incident.log.notSeen')
                : t('incident.log.seen', moment(message.seenAt))),
        // A note's own line says so.
        afterResolution &&
            entry?.kind !== 'note' &&
            t('incident.log.afterResolution'),
    ]
        .filter(Boolean)
        .join(' · ')
}

/** A row of three cells: the time, what happened, and who did it. */
export function renderLogLine(
    locale: LogLocale,
    line: LogLine,
    photos: PhotoSources,
): Html {
    const { at, text, remark, entry, message, afterResolution } = line
    const photoId = message?.photoId
    return html`<tbody
        style="background: ${afterResolution ? lightPalette.warn.background : 'none'}"
    >
        <tr>
            <td class="whole">${locale.formatMoment(at)}</td>
            <td style="width: 62%">
                <b>${text}</b>
                ${remark && renderUserText(remark)}
                <p><small>${formatDetails(locale, line)}</small></p>
                ${photoId && renderPhotos([{ photoId }], photos)}
            </td>
            <td class="long">${(message?.sender ?? entry?.by)?.name}</td>
        </tr>
    </tbody>`
}

export function renderIncidentLog(
    locale: LogLocale,
    log: readonly LogLine[],
    photos: PhotoSources,
): Html {
    const { t } = locale
    return html`<table>
        <thead>
            <tr>
                <th>${t('reports.columns.time')}</th>
                <th>${t('reports.columns.what')}</th>
                <th>${t('incident.log.by')}</th>
            </tr>
        </thead>
        ${log.map((line) => renderLogLine(locale, line, photos))}
    </table>`
}
