import type { ReactNode } from 'react'
import { OccurrenceScreen } from '../../../../screens/occurrences/OccurrenceScreen'
import { WithRound } from '../../../../screens/patrol/WithRound'

export default function OccurrenceRoute(): ReactNode {
    return (
        <WithRound>{(round) => <OccurrenceScreen round={round} />}</WithRound>
    )
}
