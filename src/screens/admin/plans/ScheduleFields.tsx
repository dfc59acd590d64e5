import { planForm } from '@wardline/domain/plans/forms'
import { WINDOW_MINUTES } from '@wardline/domain/plans/schemas'
import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChoiceChips } from '../../../components/forms/ChoiceChips'
import { DateField } from '../../../components/forms/DateField'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'
import { TitledPanel } from '../shared/TitledPanel'
import { toggleItem } from '../shared/toggleItem'
import { OvernightField } from './OvernightField'
import type { PlanControl } from './planControl'
import { StartTimesFields } from './StartTimesFields'
import { useNightChoice } from './useNightChoice'
import { useScheduleFormats, WEEKDAYS } from './useScheduleFormats'
import { WeekGrid } from './WeekGrid'

interface ScheduleFieldsProps {
    readonly control: PlanControl
    readonly timeZone: string
}

export function ScheduleFields({
    control,
    timeZone,
}: ScheduleFieldsProps): ReactNode {
    const { t } = useTranslation()
    const { weekday } = useScheduleFormats()
    const kind = useController({ control, name: 'recurrence.type' })
    const date = useController({ control, name: 'recurrence.date' })
    const days = useController({ control, name: 'recurrence.weekdays' })
    const isDaily = kind.field.value === 'daily'
    const night = useNightChoice(control)
    const [recurrence, typedWindow] = useWatch({
        control,
        name: ['recurrence', 'windowMin'],
    })
    const windowMin = planForm.shape.windowMin.safeParse(typedWindow).data

    return (
        <TitledPanel title={t('admin.plans.schedule')}>
            <ChoiceChips
                label={t('admin.plans.schedule')}
                choices={[
                    {
                        value: 'daily',
                        label: t('admin.plans.daily'),
                        icon: 'calendar-sync-outline',
                    },
                    {
                        value: 'once',
                        label: t('admin.plans.once'),
                        icon: 'calendar-outline',
                    },
                ]}
                chosen={[kind.field.value]}
                onPick={(type) => {
                    kind.field.onChange(type)
                    night.suggest()
                }}
            />
            {isDaily ? (
                <View>
                    <ChoiceChips
                        multiple
                        label={t('admin.plans.weekdays')}
                        choices={WEEKDAYS.map((value) => ({
                            value,
                            label: weekday(value),
                        }))}
                        chosen={days.field.value}
                        onPick={(day) => {
                            days.field.onChange(
                                toggleItem(days.field.value, day),
                            )
                            night.suggest()
                        }}
                    />
                    <FieldHelperText error={days.fieldState.error?.message} />
                </View>
            ) : (
                <DateField
                    label={t('admin.plans.date')}
                    value={date.field.value}
                    error={date.fieldState.error?.message}
                    onChange={date.field.onChange}
                />
            )}
            <StartTimesFields
                control={control}
                timeZone={timeZone}
                night={night}
            />
            <OvernightField recurrence={recurrence} onChoose={night.choose} />
            <WeekGrid
                recurrence={recurrence}
                windowMin={windowMin ?? WINDOW_MINUTES.min}
            />
        </TitledPanel>
    )
}
