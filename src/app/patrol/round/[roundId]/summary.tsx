import type { ReactNode } from 'react'
import { SummaryScreen } from '../../../../screens/patrol/summary/SummaryScreen'
import { RoundLoader } from '../../../../screens/patrol/RoundLoader'

export default function SummaryRoute(): ReactNode {
    return (
        <RoundLoader>{(round) => <SummaryScreen round={round} />}</RoundLoader>
    )
}
