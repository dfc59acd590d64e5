import { findCause } from '@wardline/domain/alerts/causes'
import { ownerLeftReason } from '@wardline/domain/alerts/handover'
import type { Alert, TimelineEntry } from '@wardline/domain/alerts/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { RoundDisplayStatus } from '@wardline/domain/rounds/status'
import type { TFunction } from 'i18next'
import { formatCause } from '../../../i18n/formatAlert'
import { formatCallee } from '../../../i18n/formatCallee'
import { isEmergency } from '../../../stores/liveStore'
import type { Tone } from '../../../theme/tokens'

export interface TimelineLine {
    readonly key: number
    readonly at: number
    readonly tone: Tone
    readonly text: string
    readonly remark?: string | null
}

type Kind = TimelineEntry['kind']

const TONES: Partial<Record<Kind, Tone>> = {
    raised: 'bad',
    pressed_again: 'bad',
    raised_for: 'bad',
    said_ok: 'warn',
    renotified: 'warn',
    mailed: 'warn',
    mail_failed: 'bad',
    reminded: 'warn',
    sent_by_mistake: 'warn',
    signed_out: 'warn',
    deactivated: 'warn',
    signed_in: 'good',
    acknowledged: 'primary',
    taken_over: 'primary',
    owner_left: 'warn',
    note: 'primary',
    contact_restored: 'good',
    resolved: 'good',
}

/** Consecutive entries of these kinds collapse into one line, at the time of the last. */
const COLLAPSED_KINDS = new Set<Kind>(['shown', 'renotified'])
const MAX_ADDRESSES = 3

function formatEntry(
    t: TFunction,
    alert: Alert,
    { kind, by, text, count, callee }: TimelineEntry,
    repeats: number,
): string {
    switch (kind) {
        case 'raised':
            return isEmergency(alert)
                ? t('alerts.timeline.pressed')
                : t('alerts.timeline.raised')
        case 'raised_for': {
            const cause = findCause(alert, count ?? 1)
            return cause ? formatCause(t, cause) : t('alerts.timeline.raised')
        }
        case 'said_ok':
            return t('causes.pressedOk', { name: by?.name ?? '' })
        case 'shown':
        case 'mailed':
        case 'mail_failed':
            return t(`alerts.timeline.${kind}`, { count: count ?? 1 })
        case 'renotified':
            return t('alerts.timeline.renotified', { count: repeats })
        case 'resolved':
            return by
                ? t('alerts.timeline.resolved', { name: by.name })
                : t('alerts.timeline.resolvedItself')
        case 'acknowledged':
        case 'note':
            return t(`alerts.timeline.${kind}`, { name: by?.name ?? '' })
        case 'taken_over':
            return t('handover.takenOver', {
                name: by?.name ?? '',
                former: text ?? '',
            })
        case 'owner_left':
            return t('handover.rangAgain', {
                reason: t(
                    `handover.left.${ownerLeftReason.catch('away').parse(text)}`,
                    { name: by?.name ?? '' },
                ),
            })
        case 'dialled':
            return t('calls.log.dialled', {
                name: by?.name ?? '',
                callee: formatCallee(t, callee ?? { role: 'other', name: '' }),
            })
        case 'unknown':
            return by
                ? t('alerts.timeline.unknownBy', { name: by.name })
                : t('alerts.timeline.unknown')
        default:
            return t(`alerts.timeline.${kind}`)
    }
}

function formatRemark(
    t: TFunction,
    { kind, by, text }: TimelineEntry,
): string | null {
    if (kind === 'synced_late' && text)
        return t(`common.roundStatuses.${text as RoundDisplayStatus}`, {
            defaultValue: '',
        })
    if (kind === 'mail_failed' && text) {
        const addresses = text.split(', ')
        const listed = addresses.slice(0, MAX_ADDRESSES).join('\n')
        return addresses.length > MAX_ADDRESSES ? `${listed}\n…` : listed
    }
    if (kind === 'taken_over' || kind === 'owner_left') return null
    // An unknown entry with no author may hold an internal code as its text.
    return kind === 'unknown' && !by ? null : text
}

/** The last checkpoint that was verified before the alert. */
function findLastVerified(
    t: TFunction,
    alert: Alert,
    round: Round | undefined,
): TimelineLine[] {
    return (round?.visits ?? [])
        .flatMap(({ attempt, checkpoint }): TimelineLine[] =>
            attempt?.outcome === 'verified' && attempt.at <= alert.raisedAt
                ? [
                      {
                          key: -1,
                          at: attempt.at,
                          tone: 'good',
                          text: t('alerts.timeline.verified', {
                              checkpoint: checkpoint.name,
                          }),
                      },
                  ]
                : [],
        )
        .sort((one, other) => one.at - other.at)
        .slice(-1)
}

export function buildTimelineLines(
    t: TFunction,
    alert: Alert,
    entries: readonly TimelineEntry[],
    round: Round | undefined,
): TimelineLine[] {
    const lines = findLastVerified(t, alert, round)
    let repeats = 0
    for (const [index, entry] of entries.entries()) {
        const { seq, kind, at } = entry
        repeats += 1
        if (COLLAPSED_KINDS.has(kind) && entries[index + 1]?.kind === kind)
            continue
        lines.push({
            key: seq,
            at,
            tone: TONES[kind] ?? 'neutral',
            text: formatEntry(t, alert, entry, repeats),
            remark: formatRemark(t, entry),
        })
        repeats = 0
    }
    return lines
}
