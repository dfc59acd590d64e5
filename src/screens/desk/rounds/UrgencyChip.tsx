import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RoundStatusChip } from '../../../components/RoundStatusChip'
import { StatusChip } from '../../../components/StatusChip'
import { useIsStale } from '../../../context/live/useIsStale'
import type { BoardRound } from '../../../services/live/roundUrgency'
import { URGENCY_STYLES } from '../../../components/desk/urgencyStyles'

/** A disconnected desk cannot know that a round is "On time", so it shows the round's status instead. */
export function UrgencyChip({ round, urgency }: BoardRound): ReactNode {
    const { t } = useTranslation()
    const isStale = useIsStale()
    return urgency && !(isStale && urgency === 'onTime') ? (
        <StatusChip
            {...URGENCY_STYLES[urgency]}
            label={t(`desk.rounds.urgencies.${urgency}`)}
        />
    ) : (
        <RoundStatusChip round={round} />
    )
}
