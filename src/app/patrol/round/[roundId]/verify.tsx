import type { ReactNode } from 'react'
import { VerifyScreen } from '../../../../screens/patrol/verify/VerifyScreen'
import { WithRound } from '../../../../screens/patrol/WithRound'

export default function VerifyRoute(): ReactNode {
    return <WithRound>{(round) => <VerifyScreen round={round} />}</WithRound>
}
