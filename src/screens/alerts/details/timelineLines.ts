import { buildLog } from '@wardline/domain/alerts/log'
import type { Alert, TimelineEntry } from '@wardline/domain/alerts/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { TFunction } from 'i18next'
import type { Tone } from '../../../theme/tokens'

export interface TimelineLine {
    readonly key: string
    readonly at: number
    readonly tone: Tone
    readonly text: string
    readonly remark?: string | null
}

type Kind = TimelineEntry['kind']

const TONES: Partial<Record<Kind, Tone>> = {
    raised: 'bad',
    pressed_again: 'bad',
    renotified: 'warn',
    mailed: 'warn',
    mail_failed: 'bad',
    reminded: 'warn',
    sent_by_mistake: 'warn',
    signed_out: 'warn',
    deactivated: 'warn',
    signed_in: 'good',
    acknowledged: 'primary',
    note: 'primary',
    contact_restored: 'good',
    help_asked: 'primary',
    help_on_the_way: 'good',
    help_arrived: 'good',
    help_unanswered: 'warn',
    help_declined: 'warn',
    help_own_emergency: 'warn',
    help_other_emergency: 'warn',
    help_cut_off: 'warn',
    resolved: 'good',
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
                          key: 'verified',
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
    return [
        ...findLastVerified(t, alert, round),
        ...buildLog(t, { alert, timeline: [...entries], messages: [] }).map(
            (line) => ({
                ...line,
                tone: TONES[line.entry?.kind ?? 'unknown'] ?? 'neutral',
            }),
        ),
    ]
}
