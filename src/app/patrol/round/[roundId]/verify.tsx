import type { ReactNode } from 'react'
import { VerifyScreen } from '../../../../screens/patrol/verify/VerifyScreen'
import { RoundLoader } from '../../../../screens/patrol/RoundLoader'

export default function VerifyRoute(): ReactNode {
    return (
        <RoundLoader>{(round) => <VerifyScreen round={round} />}</RoundLoader>
    )
}
