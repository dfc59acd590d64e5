import type { RecordedMessage } from '@wardline/domain/messages/schemas'
import type { Occurrence } from '@wardline/domain/occurrences/schemas'
import type { RoundRecord } from '@wardline/domain/reports/record'
import {
    CATEGORY_ICONS,
    SEVERITY_STYLES,
    type StatusStyle,
} from '../../components/statusStyles'
import { joinParts } from '../../i18n/joinParts'
import {
    CORRECTION_STYLE,
    getTimingMarks,
    type RecordEntry,
    type RecordLocale,
    type RecordMark,
} from './recordEntry'

const CHANGE_STYLES = {
    edited: { icon: 'pencil-outline', tone: 'neutral' },
    deleted: { icon: 'delete-outline', tone: 'warn' },
    withdrawn: CORRECTION_STYLE,
} satisfies Record<string, StatusStyle>

function markChange(
    { t, moment }: RecordLocale,
    change: keyof typeof CHANGE_STYLES,
    at: number | null,
): RecordMark[] {
    if (at === null) return []
    return [
        {
            ...CHANGE_STYLES[change],
            label: t(`reports.record.${change}`, { moment: moment(at) }),
        },
    ]
}

function toOccurrenceEntry(
    locale: RecordLocale,
    occurrence: Occurrence & { withdrawnAt?: number },
    { elsewhereOccurrenceIds }: RoundRecord,
): RecordEntry {
    const { t } = locale
    const { id, at, category, severity, withdrawnAt = null } = occurrence
    const elsewhere: RecordMark[] = elsewhereOccurrenceIds.includes(id)
        ? [
              {
                  icon: 'run-fast',
                  tone: 'neutral',
                  label: t('reports.record.elsewhere'),
              },
          ]
        : []
    return {
        key: id,
        at,
        icon: CATEGORY_ICONS[category],
        tone: withdrawnAt === null ? SEVERITY_STYLES[severity].tone : 'neutral',
        title: joinParts(
            t(`common.categories.${category}`),
            t(`common.severities.${severity}`),
        ),
        details: joinParts(
            occurrence.nearCheckpoint,
            t('reports.record.by', occurrence.by),
        ),
        quote: occurrence.description,
        marks: [
            ...elsewhere,
            ...markChange(locale, 'withdrawn', withdrawnAt),
            ...markChange(locale, 'edited', occurrence.editedAt),
            ...getTimingMarks(locale, occurrence),
        ],
        pictures: occurrence.photoIds.map((photoId) => ({ photoId })),
    }
}

function toMessageEntry(
    locale: RecordLocale,
    message: RecordedMessage,
): RecordEntry {
    const { t, moment } = locale
    const { id, at, sender, recipients, body, edits, photoId } = message
    const names = recipients.map(({ name }) => name).join(', ')
    return {
        key: id,
        at,
        icon: 'message-text-outline',
        tone: 'neutral',
        title: t('reports.record.message', sender),
        details: joinParts(
            message.fromDesk && names && t('messages.to.names', { names }),
        ),
        quote: body,
        notes: edits.map((edit) =>
            t('reports.record.before', {
                moment: moment(edit.at),
                body: edit.bodyBefore,
            }),
        ),
        marks: [
            ...markChange(locale, 'deleted', message.deletedAt),
            ...markChange(locale, 'edited', message.editedAt),
            ...getTimingMarks(locale, message),
        ],
        pictures: photoId ? [{ photoId }] : [],
    }
}

/** Occurrences and messages. A message in an emergency's log is repeated only where it was changed, for its earlier text. */
export function getWrittenEntries(
    locale: RecordLocale,
    record: RoundRecord,
): RecordEntry[] {
    const inLogs = new Set(
        record.alertLogs
            .flatMap(({ messages }) => messages)
            .map(({ id }) => id),
    )
    return [
        ...[...record.round.occurrences, ...record.withdrawnOccurrences].map(
            (occurrence) => toOccurrenceEntry(locale, occurrence, record),
        ),
        ...[
            ...record.messages.filter(
                ({ id, editedAt }) => editedAt !== null || !inLogs.has(id),
            ),
            ...record.deletedMessages,
        ].map((message) => toMessageEntry(locale, message)),
    ]
}
