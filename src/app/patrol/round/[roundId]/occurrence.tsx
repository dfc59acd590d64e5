import type { ReactNode } from 'react'
import { OccurrenceScreen } from '../../../../screens/patrol/occurrences/OccurrenceScreen'
import { RoundLoader } from '../../../../screens/patrol/RoundLoader'

export default function OccurrenceRoute(): ReactNode {
    return (
        <RoundLoader>
            {(round) => <OccurrenceScreen round={round} />}
        </RoundLoader>
    )
}
