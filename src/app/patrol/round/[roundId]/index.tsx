import type { ReactNode } from 'react'
import { RoundScreen } from '../../../../screens/patrol/round/RoundScreen'
import { RoundLoader } from '../../../../screens/patrol/RoundLoader'

export default function RoundRoute(): ReactNode {
    return <RoundLoader>{(round) => <RoundScreen round={round} />}</RoundLoader>
}
