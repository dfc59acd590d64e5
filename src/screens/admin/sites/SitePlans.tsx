import { plansApi } from '@wardline/domain/plans/api'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { QueryView } from '../../../components/QueryView'
import { AppText } from '../../../components/AppText'
import { useApiQuery } from '../../../context/useApiQuery'
import { PlanRow } from '../plans/PlanRow'

interface SitePlansProps {
    readonly siteId: string
    /** Shown above the plans, if there are any. */
    readonly heading?: string
    readonly onOpen?: (planId: string) => void
}

export function SitePlans({
    siteId,
    heading,
    onOpen,
}: SitePlansProps): ReactNode {
    const { t } = useTranslation()
    const { data, error, refetch } = useApiQuery(plansApi.list)
    const sitePlans = data?.plans.filter((plan) => plan.siteId === siteId)
    if (sitePlans?.length === 0)
        return <AppText tone="neutral">{t('admin.sites.noPlans')}</AppText>

    return (
        <QueryView query={{ data: sitePlans, error, refetch }}>
            {(plans) => (
                <View>
                    {heading ? (
                        <AppText variant="titleSmall">{heading}</AppText>
                    ) : null}
                    {plans.map((plan) => (
                        <PlanRow key={plan.id} plan={plan} onOpen={onOpen} />
                    ))}
                </View>
            )}
        </QueryView>
    )
}
