import type { Recurrence } from '@wardline/domain/plans/schemas'
import { getSortedTimes, isNextDay } from '@wardline/domain/plans/times'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChoiceChips } from '../../../components/forms/ChoiceChips'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'

/** A plan with no earlier time is plainly a day's, so it is not asked. */
const DAY_START = '09:00'

interface OvernightFieldProps {
    readonly recurrence: Recurrence
    readonly onChoose: (isOvernight: boolean) => void
}

export function OvernightField({
    recurrence,
    onChoose,
}: OvernightFieldProps): ReactNode {
    const { t } = useTranslation()
    const times = getSortedTimes(recurrence)
    const last = times.at(-1) ?? ''
    const chosen = last && isNextDay(recurrence, last) ? 'overnight' : 'sameDay'
    if (chosen === 'sameDay' && times.every((time) => time >= DAY_START))
        return null
    return (
        <View>
            <ChoiceChips
                label={t('schedule.nights.label')}
                choices={[
                    {
                        value: 'overnight',
                        label: t('schedule.nights.overnight'),
                        icon: 'weather-night',
                    },
                    {
                        value: 'sameDay',
                        label: t('schedule.nights.sameDay'),
                        icon: 'white-balance-sunny',
                    },
                ]}
                chosen={[chosen]}
                onPick={(picked) => {
                    onChoose(picked === 'overnight')
                }}
            />
            <FieldHelperText
                hint={t(`schedule.nights.hints.${chosen}`, { last })}
            />
        </View>
    )
}
