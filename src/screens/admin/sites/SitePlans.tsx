import { plansApi } from '@wardline/domain/plans/api'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { QueryView } from '../../../components/QueryView'
import { AppText } from '../../../components/AppText'
import { useApiQuery } from '../../../context/useApiQuery'
import { useScheduleWording } from '../plans/useScheduleFormats'

interface SitePlansProps {
    readonly siteId: string
    /** Stands above the plans, if there are any. */
    readonly lead?: string
    readonly onOpen?: (planId: string) => void
}

export function SitePlans({ siteId, lead, onOpen }: SitePlansProps): ReactNode {
    const { t } = useTranslation()
    const { schedule } = useScheduleWording()
    const { data, error, refetch } = useApiQuery(plansApi.list)
    const here = data?.plans.filter((plan) => plan.siteId === siteId)
    if (here?.length === 0)
        return <AppText tone="neutral">{t('admin.sites.noPlans')}</AppText>

    return (
        <QueryView query={{ data: here, error, refetch }}>
            {(plans) => (
                <View>
                    {lead ? (
                        <AppText variant="titleSmall">{lead}</AppText>
                    ) : null}
                    {plans.map(({ id, name, recurrence }) => (
                        <ListRow
                            key={id}
                            title={name}
                            detail={schedule(recurrence)}
                            leading={
                                <IconDisc
                                    icon="calendar-clock-outline"
                                    tone="neutral"
                                />
                            }
                            onPress={
                                onOpen &&
                                (() => {
                                    onOpen(id)
                                })
                            }
                        />
                    ))}
                </View>
            )}
        </QueryView>
    )
}
