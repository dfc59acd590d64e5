import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { RoundCard } from '../../../components/RoundCard'
import { useMembership } from '../../../context/useMembership'
import { RoundWindow } from '../RoundWindow'

interface PatrolRoundCardProps {
    readonly round: RoundSummary
    readonly selected?: boolean
    readonly onPress: () => void
}

/** A round in a patroller's lists. It names the colleague who took it, if one did. */
export function PatrolRoundCard({
    round,
    ...card
}: PatrolRoundCardProps): ReactNode {
    const { user } = useMembership()
    const { site, patroller } = round
    return (
        <RoundCard
            round={round}
            subtitle={
                patroller && patroller.id !== user.id
                    ? `${site.name} · ${patroller.name}`
                    : site.name
            }
            footnote={<RoundWindow round={round} />}
            {...card}
        />
    )
}
