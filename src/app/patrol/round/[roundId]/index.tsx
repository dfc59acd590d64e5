import type { ReactNode } from 'react'
import { RoundScreen } from '../../../../screens/patrol/round/RoundScreen'
import { WithRound } from '../../../../screens/patrol/WithRound'

export default function RoundRoute(): ReactNode {
    return <WithRound>{(round) => <RoundScreen round={round} />}</WithRound>
}
