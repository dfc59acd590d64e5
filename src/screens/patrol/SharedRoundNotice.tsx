import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import {
    hasEnded,
    isShared,
    isWalkedBy,
    listWalkers,
} from '@wardline/domain/rounds/status'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/Notice'
import { useMembership } from '../../context/useMembership'

interface SharedRoundNoticeProps {
    readonly round: RoundSummary
}

/** Explains checkpoints, or an end, that did not come from this phone. */
export function SharedRoundNotice({
    round,
}: SharedRoundNoticeProps): ReactNode {
    const { t } = useTranslation()
    const { user } = useMembership()
    if (!isShared(round) || !isWalkedBy(round, user.id)) return null
    const names = listWalkers(round)
        .filter(({ id }) => id !== user.id)
        .map(({ name }) => name)
        .join(', ')
    return (
        <Notice
            icon="account-multiple-outline"
            tone="primary"
            text={t(
                hasEnded(round) ? 'sync.shared.ended' : 'sync.shared.live',
                { names },
            )}
        />
    )
}
