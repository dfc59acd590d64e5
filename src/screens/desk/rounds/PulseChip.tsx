import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RoundStatusChip } from '../../../components/RoundStatusChip'
import { StatusChip } from '../../../components/StatusChip'
import { useIsStale } from '../../../context/live/useIsStale'
import type { WatchedRound } from '../../../services/live/roundPulse'
import { PULSE_EMBLEMS } from './pulseEmblems'

/** A desk that is cut off cannot vouch for "On time", and gives the round's plain status. */
export function PulseChip({ round, pulse }: WatchedRound): ReactNode {
    const { t } = useTranslation()
    const isStale = useIsStale()
    return pulse && !(isStale && pulse === 'onTime') ? (
        <StatusChip
            {...PULSE_EMBLEMS[pulse]}
            label={t(`desk.rounds.urgencies.${pulse}`)}
        />
    ) : (
        <RoundStatusChip round={round} />
    )
}
