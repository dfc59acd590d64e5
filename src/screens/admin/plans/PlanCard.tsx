import type { PlanOverview } from '@wardline/domain/plans/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { StatusStyle } from '../../../components/statusStyles'
import { StatusChip } from '../../../components/StatusChip'
import { AppText } from '../../../components/AppText'
import { useFormats } from '../../../i18n/formats'
import { useScheduleFormats } from './useScheduleFormats'

interface PlanCardProps {
    readonly plan: PlanOverview
}

export function PlanCard({ plan }: PlanCardProps): ReactNode {
    const { t } = useTranslation()
    const { dayAndTime } = useFormats()
    const { schedule } = useScheduleFormats()

    function getStatus(): StatusStyle & { label: string } {
        if (plan.paused)
            return {
                icon: 'pause',
                tone: 'warn',
                label: t('schedule.pause.status'),
            }
        if (plan.checkpointIds.length === 0)
            return {
                icon: 'map-marker-off-outline',
                tone: 'warn',
                label: t('admin.checkpointCount', { count: 0 }),
            }
        if (plan.nextStart === null)
            return {
                icon: 'check',
                tone: 'neutral',
                label: t('admin.plans.finished'),
            }
        if (!plan.staffed)
            return {
                icon: 'account-alert-outline',
                tone: 'bad',
                label: t('admin.plans.unstaffed'),
            }
        return {
            icon: 'clock-outline',
            tone: 'primary',
            label: t('admin.plans.next', {
                when: dayAndTime(plan.nextStart, plan.clock),
            }),
        }
    }

    return (
        <>
            <View>
                <AppText variant="titleMedium" numberOfLines={2}>
                    {plan.name}
                </AppText>
                <AppText tone="neutral" numberOfLines={1}>
                    {plan.siteName}
                </AppText>
                <AppText variant="bodySmall" tone="neutral">
                    {schedule(plan.recurrence)}
                </AppText>
            </View>
            <View className="flex-row">
                <StatusChip {...getStatus()} />
            </View>
        </>
    )
}
