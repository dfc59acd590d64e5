import type { LogLine } from '@wardline/domain/alerts/log'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { Timing } from '@wardline/domain/time/capture'
import { MINUTE } from '@wardline/domain/time/units'
import {
    type StatusStyle,
    SYNCED_LATE_STYLE,
} from '../../components/statusStyles'
import type { ReportLocale } from '../../services/reports/figures'
import type { Picture } from '../../services/reports/pdfTemplate'

export const LATE_AFTER = 2 * MINUTE

export const CORRECTION_STYLE: StatusStyle = {
    icon: 'undo-variant',
    tone: 'warn',
}

/** What a reader must know before relying on an entry, such as a late sync or a withdrawal. */
export interface RecordMark extends StatusStyle {
    readonly label: string
}

/** One entry on a round's timeline, formatted for the screen and the PDF alike. */
export interface RecordEntry extends StatusStyle {
    readonly key: string
    readonly at: number
    readonly title: string
    readonly details?: string
    /** What someone wrote. */
    readonly quote?: string | null
    /** Lines under the quote, such as its earlier wordings. */
    readonly notes?: readonly string[]
    readonly marks?: readonly RecordMark[]
    readonly pictures?: readonly Picture[]
    readonly log?: { readonly alert: Alert; readonly lines: readonly LogLine[] }
}

/** Its times have a date on any day but the round's own. */
export interface RecordLocale extends ReportLocale {
    readonly moment: (at: number) => string
    readonly exactMoment: (at: number) => string
}

export function toRecordLocale(
    { t, formats }: ReportLocale,
    { clock, scheduledStart }: Round,
): RecordLocale {
    return {
        t,
        formats,
        moment: (at) => formats.moment(at, clock, scheduledStart),
        exactMoment: (at) => formats.exactMoment(at, clock, scheduledStart),
    }
}

export function toLateMark(
    { t, moment }: RecordLocale,
    receivedAt: number,
): RecordMark {
    return {
        ...SYNCED_LATE_STYLE,
        label: t('reports.record.receivedLate', { moment: moment(receivedAt) }),
    }
}

export function getTimingMarks(
    locale: RecordLocale,
    { at, receivedAt, timeUnverified }: Timing,
): RecordMark[] {
    const marks =
        receivedAt - at > LATE_AFTER ? [toLateMark(locale, receivedAt)] : []
    if (timeUnverified)
        marks.push({
            ...SYNCED_LATE_STYLE,
            label: locale.t('common.timeUnverified'),
        })
    return marks
}
