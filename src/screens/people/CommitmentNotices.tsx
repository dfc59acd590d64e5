import type { Commitments } from '@wardline/domain/accounts/usersApi'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { QueryResult } from '../../context/queryResult'
import { Notice } from '../../components/Notice'
import { UnstaffedRoundsNotice } from './UnstaffedRoundsNotice'

interface CommitmentNoticesProps {
    readonly userId: string
    readonly name: string
    readonly query: QueryResult<Commitments>
}

/** What someone would leave behind if they stopped patrolling now. */
export function CommitmentNotices({
    userId,
    name,
    query: { data, error, refetch },
}: CommitmentNoticesProps): ReactNode {
    const { t } = useTranslation()
    if (!data) {
        return error ? (
            <Notice
                icon="alert-circle-outline"
                tone="bad"
                text={error.message}
                action={{
                    label: t('common.retry'),
                    onPress: () => void refetch(),
                }}
            />
        ) : (
            <Notice
                icon="clock-outline"
                tone="neutral"
                text={t('people.checking')}
            />
        )
    }
    const plans = data.plansLeftWithNobody.map((plan) => plan.name)
    return (
        <>
            {data.liveEmergencies > 0 && (
                <Notice
                    icon="alarm-light"
                    tone="bad"
                    text={t('people.liveEmergency', { name })}
                />
            )}
            {data.liveRounds > 0 && (
                <Notice
                    icon="walk"
                    tone="warn"
                    text={t('people.liveRound', { name })}
                />
            )}
            {plans.length > 0 && (
                <Notice
                    icon="calendar-remove-outline"
                    tone="warn"
                    text={t('people.unstaffed', {
                        count: plans.length,
                        plans: plans.join(', '),
                    })}
                />
            )}
            <UnstaffedRoundsNotice
                userId={userId}
                rounds={data.roundsLeftWithNobody}
            />
        </>
    )
}
