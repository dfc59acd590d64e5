import type { Named } from '@wardline/domain/api/fields'
import type { Round } from '@wardline/domain/rounds/schemas'
import {
    hasEnded,
    isCancelled,
    listWalkers,
} from '@wardline/domain/rounds/status'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/Notice'
import { CancellationNotice } from '../../components/rounds/CancellationNotice'
import { useMembership } from '../../context/useMembership'
import { useFormats } from '../../i18n/formats'
import { findOffRoundReason } from './agenda'

interface RoundOutcomeNoticeProps {
    readonly round: Round
}

function joinNames(people: readonly Named[]): string {
    return people.map(({ name }) => name).join(', ')
}

/** Says why this patroller cannot walk the round, who has it, and what to do. */
export function RoundOutcomeNotice({
    round,
}: RoundOutcomeNoticeProps): ReactNode {
    const { t } = useTranslation()
    const { time } = useFormats()
    const reason = findOffRoundReason(round, useMembership().user.id)
    const { status, progress } = round

    if (isCancelled(round)) return <CancellationNotice round={round} />
    if (reason === 'taken')
        return (
            <Notice
                icon="account-check-outline"
                tone="primary"
                text={t(
                    `patrol.outcome.${hasEnded(round) ? 'walked' : 'taken'}`,
                    {
                        names: joinNames(listWalkers(round)),
                    },
                )}
            />
        )
    if (reason)
        return (
            <Notice
                icon="calendar-remove-outline"
                tone="warn"
                text={t(`patrol.outcome.${reason}`, {
                    names: joinNames(round.assignees),
                })}
            />
        )
    if (status !== 'missed' && status !== 'incomplete') return null
    return (
        <Notice
            icon="timer-sand"
            tone="warn"
            text={t(`patrol.outcome.${status}`, {
                time: time(round.windowEnd, round.clock),
                count: progress.filter((visit) => visit === 'missed').length,
            })}
        />
    )
}
