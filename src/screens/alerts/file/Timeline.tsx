import type { SiteClock } from '@wardline/domain/time/siteClock'
import { MINUTE } from '@wardline/domain/time/units'
import { Fragment, type ReactNode } from 'react'
import { View } from 'react-native'
import { CaptionRule } from '../../../components/CaptionRule'
import { Words } from '../../../components/Words'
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
                <CaptionRule>{day(at, clock)}</CaptionRule>
            )}
            <View className="flex-row items-start gap-3">
                <View className="min-h-5 flex-row items-center gap-3">
                    <Words variant="bodySmall" tone="neutral" figures>
                        {exactTime(at, clock)}
                    </Words>
                    <View
                        className="h-2 w-2 rounded-full"
                        style={{ backgroundColor: palette[tone].ink }}
                    />
                </View>
                <View className="flex-1">
                    <Words>{text}</Words>
                    {remark ? (
                        <Words selectable tone="neutral">
                            {remark}
                        </Words>
                    ) : null}
                </View>
            </View>
        </Fragment>
    ))
}
