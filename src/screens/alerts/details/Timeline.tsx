import type { SiteClock } from '@wardline/domain/time/siteClock'
import { MINUTE } from '@wardline/domain/time/units'
import { Fragment, type ReactNode } from 'react'
import { View } from 'react-native'
import { CaptionDivider } from '../../../components/CaptionDivider'
import { AppText } from '../../../components/AppText'
import { useNow } from '../../../context/useNow'
import { useFormats } from '../../../i18n/formats'
import { usePalette } from '../../../theme/paperThemes'
import type { TimelineLine } from './timelineLines'

interface TimelineProps {
    readonly lines: readonly TimelineLine[]
    readonly clock: SiteClock
}

export function Timeline({ lines, clock }: TimelineProps): ReactNode {
    const palette = usePalette()
    const { exactTime, day } = useFormats()
    const now = useNow(MINUTE)
    return lines.map(({ key, at, tone, text, remark }, index) => (
        <Fragment key={key}>
            {day(at, clock) !== day(lines[index - 1]?.at ?? now, clock) && (
                <CaptionDivider>{day(at, clock)}</CaptionDivider>
            )}
            <View className="flex-row items-start gap-3">
                <View className="min-h-5 flex-row items-center gap-3">
                    <AppText variant="bodySmall" tone="neutral" tabular>
                        {exactTime(at, clock)}
                    </AppText>
                    <View
                        className="h-2 w-2 rounded-full"
                        style={{ backgroundColor: palette[tone].foreground }}
                    />
                </View>
                <View className="flex-1">
                    <AppText>{text}</AppText>
                    {remark ? (
                        <AppText selectable tone="neutral">
                            {remark}
                        </AppText>
                    ) : null}
                </View>
            </View>
        </Fragment>
    ))
}
