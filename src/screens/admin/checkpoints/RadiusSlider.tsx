import Slider from '@react-native-community/slider'
import { RADIUS_M } from '@wardline/domain/sites/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconAction } from '../../../components/IconAction'
import { AppText } from '../../../components/AppText'
import { useFormats } from '../../../i18n/formats'
import { usePalette } from '../../../theme/paperThemes'
import { sizes } from '../../../theme/tokens'

const STEP_M = 5

interface RadiusSliderProps {
    readonly value: number
    readonly onChange: (metres: number) => void
}

export function RadiusSlider({
    value,
    onChange,
}: RadiusSliderProps): ReactNode {
    const { t } = useTranslation()
    const { distance } = useFormats()
    const { primary, hairline } = usePalette()
    const { min, max } = RADIUS_M
    return (
        <View>
            <View className="flex-row items-center justify-between px-1">
                <AppText tone="neutral">
                    {t('admin.checkpoints.radius')}
                </AppText>
                <AppText variant="titleMedium" tabular aria-live="polite">
                    {distance(value)}
                </AppText>
            </View>
            <View className="flex-row items-center">
                <IconAction
                    icon="minus"
                    label={t('admin.checkpoints.smaller')}
                    disabled={value <= min}
                    onPress={() => {
                        onChange(Math.max(min, value - STEP_M))
                    }}
                />
                <Slider
                    aria-label={t('admin.checkpoints.radius')}
                    aria-valuemin={min}
                    aria-valuemax={max}
                    aria-valuenow={value}
                    aria-valuetext={distance(value)}
                    minimumValue={min}
                    maximumValue={max}
                    step={STEP_M}
                    value={value}
                    tapToSeek
                    minimumTrackTintColor={primary.foreground}
                    maximumTrackTintColor={hairline}
                    thumbTintColor={primary.foreground}
                    style={{ flex: 1, height: sizes.target }}
                    onValueChange={onChange}
                />
                <IconAction
                    icon="plus"
                    label={t('admin.checkpoints.larger')}
                    disabled={value >= max}
                    onPress={() => {
                        onChange(Math.min(max, value + STEP_M))
                    }}
                />
            </View>
        </View>
    )
}
