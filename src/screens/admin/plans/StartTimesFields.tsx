import { sortInShiftOrder, getSortedTimes } from '@wardline/domain/plans/times'
import { type ReactNode, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'
import { TimeField } from '../../../components/forms/TimeField'
import { Notice } from '../../../components/Notice'
import { toggleItem } from '../shared/toggleItem'
import { formatZoneCity } from '../shared/formatTimeZone'
import { IntervalDialog } from './IntervalDialog'
import type { PlanControl } from './planControl'
import { RemovableChips } from './RemovableChips'

interface StartTimesFieldsProps {
    readonly control: PlanControl
    readonly timeZone: string
}

export function StartTimesFields({
    control,
    timeZone,
}: StartTimesFieldsProps): ReactNode {
    const { t } = useTranslation()
    const [isFilling, setIsFilling] = useState(false)
    const {
        field: { onChange },
        fieldState: { error },
    } = useController({ control, name: 'recurrence.times' })
    const {
        field: { onChange: setInvalid },
    } = useController({ control, name: 'recurrence.hasInvalidTime' })
    const recurrence = useWatch({ control, name: 'recurrence' })
    const times = getSortedTimes(recurrence)
    const crossesMidnight = sortInShiftOrder(times)[0] !== times[0]

    return (
        <>
            <View>
                <TimeField
                    label={t('admin.plans.addTime')}
                    value=""
                    error={error?.message}
                    onChange={(time) => {
                        onChange([...times, time])
                    }}
                    onInvalidChange={setInvalid}
                />
                <FieldHelperText
                    hint={t('admin.plans.timesHint', {
                        city: formatZoneCity(timeZone),
                    })}
                />
            </View>
            <RemovableChips
                items={times.map((time) => ({ id: time, name: time }))}
                onRemove={(time) => {
                    onChange(toggleItem(times, time))
                }}
            />
            {crossesMidnight && (
                <Notice
                    icon="weather-night"
                    tone="neutral"
                    text={t('admin.plans.afterMidnight')}
                />
            )}
            <ActionButton
                kind="tonal"
                icon="repeat"
                label={t('admin.plans.fill')}
                onPress={() => {
                    setIsFilling(true)
                }}
            />
            {isFilling && (
                <IntervalDialog
                    replaces={times.length > 0}
                    onFill={(filled) => {
                        onChange(filled)
                        setIsFilling(false)
                    }}
                    onDismiss={() => {
                        setIsFilling(false)
                    }}
                />
            )}
        </>
    )
}
