import { planForm } from '@wardline/domain/plans/forms'
import { WINDOW_MINUTES } from '@wardline/domain/plans/schemas'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextField } from '../../../components/forms/TextField'
import { Notice } from '../../../components/Notice'
import { TitledPanel } from '../shared/TitledPanel'
import type { PlanControl } from './planControl'

const limitsSchema = planForm.pick({ windowMin: true, maxGapMin: true })

interface LimitFieldsProps {
    readonly control: PlanControl
}

export function LimitFields({ control }: LimitFieldsProps): ReactNode {
    const { t } = useTranslation()
    const [windowMin, maxGapMin] = useWatch({
        control,
        name: ['windowMin', 'maxGapMin'],
    })
    const limits = limitsSchema.safeParse({ windowMin, maxGapMin }).data
    return (
        <TitledPanel title={t('admin.plans.limits')}>
            <TextField
                control={control}
                name="windowMin"
                label={t('admin.plans.window')}
                hint={t('admin.plans.windowHint', WINDOW_MINUTES)}
                inputMode="numeric"
            />
            <TextField
                control={control}
                name="maxGapMin"
                label={t('admin.plans.gap')}
                hint={t('admin.plans.gapHint')}
                inputMode="numeric"
            />
            {limits && limits.maxGapMin >= limits.windowMin && (
                <Notice
                    icon="clock-alert-outline"
                    tone="warn"
                    text={t('admin.plans.gapTooLong')}
                />
            )}
        </TitledPanel>
    )
}
