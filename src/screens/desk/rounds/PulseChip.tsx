import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StandingChip } from '../../../components/StandingChip'
import { StatusChip } from '../../../components/StatusChip'
import type { WatchedRound } from '../../../services/live/roundPulse'
import { PULSE_EMBLEMS } from './pulseEmblems'

export function PulseChip({ round, pulse }: WatchedRound): ReactNode {
    const { t } = useTranslation()
    return pulse ? (
        <StatusChip
            {...PULSE_EMBLEMS[pulse]}
            label={t(`desk.rounds.pulses.${pulse}`)}
        />
    ) : (
        <StandingChip round={round} />
    )
}
