import {
    type Preset,
    type Range,
    shiftRange,
} from '@wardline/domain/reports/range'
import { type ReactNode, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { IconAction } from '../../components/IconAction'
import { AppText } from '../../components/AppText'
import { formatRange } from '../../services/reports/formatRange'
import { DateRangeDialog } from './DateRangeDialog'
import { useReportLocale } from './useReportLocale'

const MIN_STEPPER_WIDTH = 180

interface DateBarProps {
    readonly range: Range
    readonly preset: Preset | undefined
    /** The site's clock now. */
    readonly wallTime: Date
    readonly onChoose: (choice: Preset | Range) => void
}

export function DateBar({
    range,
    preset,
    wallTime,
    onChoose,
}: DateBarProps): ReactNode {
    const { t, formats } = useReportLocale()
    const { fontScale } = useWindowDimensions()
    const [isChoosing, setIsChoosing] = useState(false)
    const presetName = t(`reports.presets.${preset ?? 'custom'}`)

    return (
        <View className="flex-row flex-wrap items-center">
            <View
                className="shrink grow flex-row items-center"
                style={{ flexBasis: MIN_STEPPER_WIDTH * fontScale }}
            >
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
                        !range.from.startsWith(
                            String(wallTime.getUTCFullYear()),
                        ),
                    )}
                </AppText>
                <IconAction
                    icon="chevron-right"
                    label={t('reports.range.later')}
                    onPress={() => {
                        onChoose(shiftRange(range, 1))
                    }}
                />
            </View>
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
