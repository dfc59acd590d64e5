import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { hasEnded } from '@wardline/domain/rounds/status'
import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RoundCard } from '../../../components/RoundCard'
import { usePosition } from '../../../context/live/useBoard'
import { useNow } from '../../../context/useNow'
import { useFormats } from '../../../i18n/formats'
import type { BoardRound } from '../../../services/live/roundUrgency'
import { formatPatrollerNames } from '../../../i18n/formatPatrollerNames'
import { UrgencyChip } from './UrgencyChip'

/** The round's patroller, or its assignees until it starts. */
export function formatRoundPatrollers(
    t: TFunction,
    round: RoundSummary,
): string {
    return formatPatrollerNames(round) || t('desk.rounds.nobody')
}

/** When the patroller was last seen, or the time relative to the round's window. Updates every second. */
export function RoundTiming({ round }: Pick<BoardRound, 'round'>): ReactNode {
    const { t } = useTranslation()
    const { time, span, ago } = useFormats()
    const position = usePosition(round.id)
    const now = useNow()
    const { scheduledStart, windowEnd, clock } = round
    if (round.status === 'in_progress')
        return position
            ? t('desk.rounds.seen', { ago: ago(now - position.at) })
            : t('desk.rounds.notSeen')

    let timing: string = t('desk.rounds.left', {
        span: span(windowEnd - now),
    })
    if (hasEnded(round))
        timing = t('desk.rounds.ended', {
            time: time(round.endedAt ?? windowEnd, clock),
        })
    else if (round.cancellation)
        timing = t('schedule.cancel.at', {
            time: time(round.cancellation.at, clock),
        })
    else if (now < scheduledStart)
        timing = t('desk.rounds.startsIn', {
            span: span(scheduledStart - now),
        })
    return `${time(scheduledStart, clock)}–${time(windowEnd, clock)} · ${timing}`
}

interface BoardRoundCardProps extends BoardRound {
    readonly selected: boolean
    readonly onOpen: (roundId: string) => void
}

export function BoardRoundCard({
    round,
    urgency,
    selected,
    onOpen,
}: BoardRoundCardProps): ReactNode {
    const { t } = useTranslation()
    return (
        <RoundCard
            round={round}
            subtitle={formatRoundPatrollers(t, round)}
            footnote={
                <>
                    {round.site.name} · <RoundTiming round={round} />
                </>
            }
            chip={<UrgencyChip round={round} urgency={urgency} />}
            selected={selected}
            onPress={() => {
                onOpen(round.id)
            }}
        />
    )
}
