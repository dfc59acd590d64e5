import type { ReactNode } from 'react'
import { SummaryScreen } from '../../../../screens/patrol/summary/SummaryScreen'
import { WithRound } from '../../../../screens/patrol/WithRound'

export default function SummaryRoute(): ReactNode {
    return <WithRound>{(round) => <SummaryScreen round={round} />}</WithRound>
}
