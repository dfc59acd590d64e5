import { useQuery } from '@tanstack/react-query'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { isWaiting } from '@wardline/domain/rounds/status'
import { SECOND } from '@wardline/domain/time/units'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'
import { useServices } from '../../../context/ServicesContext'
import { formatPatrollerNames } from '../../../i18n/formatPatrollerNames'

interface DeliveryNoticeProps {
    readonly round: RoundSummary
}

/** Whether a waiting extra round has reached its patroller's phone. */
export function DeliveryNotice({ round }: DeliveryNoticeProps): ReactNode {
    const { t } = useTranslation()
    const extra = isWaiting(round) ? round.extra : null
    // A phone's read sends no event, so the round is polled until it has been fetched.
    useQuery({
        ...useServices().queries.getOptions(roundsApi.read, {
            params: { roundId: round.id },
        }),
        enabled: extra?.delivered === false,
        refetchInterval: 2 * SECOND,
    })
    if (!extra) return null
    const name = formatPatrollerNames(round)
    return extra.delivered ? (
        <Notice
            icon="check"
            tone="good"
            text={t('schedule.extra.delivered', { name })}
        />
    ) : (
        <Notice
            icon="clock-outline"
            tone="warn"
            text={t('schedule.extra.notDelivered', { name })}
        />
    )
}
