import { planForm } from '@wardline/domain/plans/forms'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../../components/AppText'
import { TitledPanel } from '../shared/TitledPanel'
import { NextRounds } from './NextRounds'
import type { PlanControl } from './planControl'

const timetableSchema = planForm.pick({
    siteId: true,
    recurrence: true,
    windowMin: true,
})

interface DraftPreviewProps {
    readonly control: PlanControl
    readonly planId?: string
}

export function DraftPreview({
    control,
    planId,
}: DraftPreviewProps): ReactNode {
    const { t } = useTranslation()
    const timetable = useWatch({
        control,
        compute: (values) => timetableSchema.safeParse(values).data ?? null,
    })
    return (
        <TitledPanel title={t('admin.plans.nextRounds')}>
            {timetable ? (
                <NextRounds {...timetable} planId={planId} />
            ) : (
                <AppText tone="neutral">
                    {t('admin.plans.previewIncomplete')}
                </AppText>
            )}
        </TitledPanel>
    )
}
