import type { Range } from '@wardline/domain/reports/range'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { DateField } from './DateField'
import { TimeField } from './TimeField'

interface RangeFieldsProps {
    readonly range: Range
    readonly onChange: (range: Range) => void
    /** Tells whether either time was left as text that is not one. */
    readonly onInvalidChange: (isInvalid: boolean) => void
}

export function RangeFields({
    range,
    onChange,
    onInvalidChange,
}: RangeFieldsProps): ReactNode {
    const { t } = useTranslation()
    const [invalid, setInvalid] = useState({ from: false, to: false })

    return (['from', 'to'] as const).map((end) => {
        const [date = '', time = ''] = range[end].split('T')
        return (
            <View key={end} className="flex-row flex-wrap gap-2">
                <View className="grow basis-44">
                    <DateField
                        label={t(`reports.range.${end}Date`)}
                        value={date}
                        onChange={(picked) => {
                            onChange({ ...range, [end]: `${picked}T${time}` })
                        }}
                    />
                </View>
                <View className="grow basis-24">
                    <TimeField
                        label={t(`reports.range.${end}Time`)}
                        value={time}
                        onChange={(picked) => {
                            onChange({ ...range, [end]: `${date}T${picked}` })
                        }}
                        onInvalidChange={(isInvalid) => {
                            const next = { ...invalid, [end]: isInvalid }
                            setInvalid(next)
                            onInvalidChange(next.from || next.to)
                        }}
                    />
                </View>
            </View>
        )
    })
}
