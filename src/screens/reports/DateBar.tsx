import {
    type Preset,
    getPresetRange,
    PRESETS,
    type Range,
    isSameRange,
    shiftRange,
} from '@wardline/domain/reports/range'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { IconAction } from '../../components/IconAction'
import { AppText } from '../../components/AppText'
import { formatRange } from '../../services/reports/formatRange'
import { DateRangeDialog } from './DateRangeDialog'
import { useReportLocale } from './useReportLocale'

interface DateBarProps {
    readonly range: Range
    /** The site's clock now. */
    readonly wallTime: Date
    readonly onChoose: (choice: Preset | Range) => void
}

export function DateBar({
    range,
    wallTime,
    onChoose,
}: DateBarProps): ReactNode {
    const { t, formats } = useReportLocale()
    const [isChoosing, setIsChoosing] = useState(false)
    const preset = PRESETS.find((candidate) =>
        isSameRange(getPresetRange(candidate, wallTime), range),
    )
    const presetName = t(`reports.presets.${preset ?? 'custom'}`)

    return (
        <View className="flex-row items-center">
            <IconAction
                icon="chevron-left"
                label={t('reports.range.earlier')}
                onPress={() => {
                    onChoose(shiftRange(range, -1))
                }}
            />
            <AppText
                variant="titleSmall"
                centred
                aria-live="polite"
                style={{ flex: 1 }}
            >
                {formatRange(
                    range,
                    formats.locale,
                    !range.from.startsWith(String(wallTime.getUTCFullYear())),
                )}
            </AppText>
            <IconAction
                icon="chevron-right"
                label={t('reports.range.later')}
                onPress={() => {
                    onChoose(shiftRange(range, 1))
                }}
            />
            <ActionButton
                kind="tonal"
                label={presetName}
                accessibilityLabel={t('reports.range.change', {
                    preset: presetName,
                })}
                onPress={() => {
                    setIsChoosing(true)
                }}
            />
            {isChoosing && (
                <DateRangeDialog
                    range={range}
                    preset={preset}
                    onChoose={(choice) => {
                        setIsChoosing(false)
                        onChoose(choice)
                    }}
                    onDismiss={() => {
                        setIsChoosing(false)
                    }}
                />
            )}
        </View>
    )
}
