import type { alertLog } from '../locales/en/alertLog.ts'
import type { ConversationMessage } from '../messages/conversation.ts'
import type { Category, Severity } from '../occurrences/schemas.ts'
import type { Callee } from './callee.ts'
import { findCause } from './causes.ts'
import { ownerLeftReason } from './handover.ts'
import type { Alert, TimelineEntry } from './schemas.ts'

type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key
type KeyIn<Section> = {
    [Key in keyof Section & string]: Section[Key] extends string
        ? Singular<Key>
        : `${Key}.${KeyIn<Section[Key]>}`
}[keyof Section & string]

/** The `t` of the app or of the server. Both have the `alertLog` section. */
export type TranslateLog = (
    key: `alertLog.${KeyIn<typeof alertLog>}`,
    values: Record<string, unknown>,
) => string

export interface LogText {
    /** What happened, and who did it. */
    readonly text: string
    /** What they wrote, or a detail. */
    readonly remark: string | null
}

interface EntryPlace {
    /** How many entries the line stands for. */
    readonly repeats: number
    readonly afterResolution: boolean
}

const MAX_ADDRESSES = 3
/** The `text` of these entries is part of their line, and so is no remark. */
const WORDED_IN_TEXT = new Set<TimelineEntry['kind']>([
    'taken_over',
    'owner_left',
    'severity_changed',
    'category_changed',
])

/** "Police", "Key holder · Dana Holt", or a patroller's name. */
export function formatCallee(
    t: TranslateLog,
    { role, name }: Pick<Callee, 'role' | 'name'>,
): string {
    const roleName = t(`alertLog.calleeRoles.${role}`, {})
    if (!name) return roleName
    return role === 'patroller' || role === 'other'
        ? name
        : `${roleName} · ${name}`
}

function formatEntryText(
    t: TranslateLog,
    alert: Alert,
    entry: TimelineEntry,
    { repeats, afterResolution }: EntryPlace,
): string {
    const { kind, by, text, callee } = entry
    const values = { name: by?.name ?? '', count: entry.count ?? 1 }
    switch (kind) {
        case 'raised':
            return t(
                `alertLog.${alert.facts.type === 'emergency' ? 'pressed' : kind}`,
                values,
            )
        case 'raised_for': {
            const cause = findCause(alert, values.count)
            return t(
                cause ? `alertLog.raised_for.${cause.kind}` : 'alertLog.raised',
                { operator: cause?.by?.name ?? '' },
            )
        }
        case 'taken_over':
            return t('alertLog.taken_over', { ...values, former: text ?? '' })
        case 'owner_left':
            return t('alertLog.owner_left', {
                reason: t(
                    `alertLog.ownerLeftReasons.${ownerLeftReason.catch('away').parse(text)}`,
                    values,
                ),
            })
        case 'dialled':
            return t('alertLog.dialled', {
                ...values,
                callee: formatCallee(t, callee ?? { role: 'other', name: '' }),
            })
        case 'severity_changed':
            return t('alertLog.severity_changed', {
                ...values,
                severity: t(`alertLog.severities.${text as Severity}`, {}),
            })
        case 'category_changed':
            return t('alertLog.category_changed', {
                ...values,
                category: t(`alertLog.categories.${text as Category}`, {}),
            })
        case 'renotified':
            return t('alertLog.renotified', { count: repeats })
        case 'note':
            return t(`alertLog.${afterResolution ? 'lateNote' : kind}`, values)
        case 'resolved':
            return t(
                `alertLog.resolved.${by ? (alert.resolved?.outcome ?? 'by') : 'itself'}`,
                values,
            )
        case 'unknown':
            return t(`alertLog.${by ? 'unknownBy' : kind}`, values)
        default:
            return t(`alertLog.${kind}`, { ...values, helper: text })
    }
}

function formatEntryRemark(
    t: TranslateLog,
    { kind, by, text }: TimelineEntry,
): string | null {
    if (kind.startsWith('help_')) return null
    if (kind === 'synced_late' && text)
        return t(
            `alertLog.roundNow.${text as keyof typeof alertLog.roundNow}`,
            {
                defaultValue: '',
            },
        )
    if (kind === 'mail_failed' && text) {
        const addresses = text.split(', ')
        const listed = addresses.slice(0, MAX_ADDRESSES).join('\n')
        return addresses.length > MAX_ADDRESSES ? `${listed}\n…` : listed
    }
    if (WORDED_IN_TEXT.has(kind)) return null
    // An unknown entry with no author may hold an internal code as its text.
    return kind === 'unknown' && !by ? null : text
}

export function formatEntry(
    t: TranslateLog,
    alert: Alert,
    entry: TimelineEntry,
    place: EntryPlace,
): LogText {
    return {
        text: formatEntryText(t, alert, entry, place),
        remark: formatEntryRemark(t, entry),
    }
}

export function formatMessage(
    t: TranslateLog,
    { patroller }: Alert,
    { sender, fromDesk, body, editedAt, deletedAt }: ConversationMessage,
): LogText {
    const values = { name: sender.name, patroller: patroller?.name, body }
    if (deletedAt !== null)
        return { text: t('alertLog.message.deleted', values), remark: null }
    return {
        text: t(`alertLog.message.${fromDesk ? 'fromDesk' : 'toDesk'}`, values),
        remark: editedAt === null ? body : t('alertLog.message.edited', values),
    }
}
