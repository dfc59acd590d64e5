import type { PlanOverview } from '@wardline/domain/plans/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { useScheduleFormats } from './useScheduleFormats'

interface PlanRowProps {
    readonly plan: PlanOverview
    readonly title?: string
    readonly onOpen?: (planId: string) => void
}

export function PlanRow({ plan, title, onOpen }: PlanRowProps): ReactNode {
    const { t } = useTranslation()
    const { schedule } = useScheduleFormats()
    return (
        <ListRow
            title={title ?? plan.name}
            detail={
                plan.paused
                    ? t('schedule.pause.status')
                    : schedule(plan.recurrence)
            }
            leading={
                <IconDisc
                    icon={plan.paused ? 'pause' : 'calendar-clock-outline'}
                    tone="neutral"
                />
            }
            onPress={
                onOpen &&
                (() => {
                    onOpen(plan.id)
                })
            }
        />
    )
}
