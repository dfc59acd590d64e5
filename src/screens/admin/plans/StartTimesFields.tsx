import { getSortedTimes } from '@wardline/domain/plans/times'
import { type ReactNode, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'
import { TimeField } from '../../../components/forms/TimeField'
import { toggleItem } from '../shared/toggleItem'
import { useFormats } from '../../../i18n/formats'
import { IntervalDialog } from './IntervalDialog'
import type { PlanControl } from './planControl'
import { RemovableChips } from './RemovableChips'
import type { NightChoice } from './useNightChoice'

interface StartTimesFieldsProps {
    readonly control: PlanControl
    readonly timeZone: string
    readonly night: NightChoice
}

export function StartTimesFields({
    control,
    timeZone,
    night,
}: StartTimesFieldsProps): ReactNode {
    const { t } = useTranslation()
    const { zoneCity } = useFormats()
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

    function setTimes(changed: string[]): void {
        onChange(changed)
        night.suggest(changed)
    }

    return (
        <>
            <View>
                <TimeField
                    label={t('admin.plans.addTime')}
                    value=""
                    error={error?.message}
                    onChange={(time) => {
                        setTimes([...times, time])
                    }}
                    onInvalidChange={setInvalid}
                />
                <FieldHelperText
                    hint={t('admin.plans.timesHint', {
                        city: zoneCity(timeZone),
                    })}
                />
            </View>
            <RemovableChips
                items={times.map((time) => ({ id: time, name: time }))}
                onRemove={(time) => {
                    setTimes(toggleItem(times, time))
                }}
            />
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
                        night.follow(filled)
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
