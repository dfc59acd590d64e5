import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Panel } from './Panel'
import { countDone, ProgressStrip } from './ProgressStrip'
import { StandingChip } from './StandingChip'
import { Words } from './Words'

interface RoundCardProps {
    readonly round: Pick<
        RoundSummary,
        'name' | 'status' | 'progress' | 'syncedLateAt'
    >
    readonly subtitle: string
    readonly footnote: ReactNode
    /** In place of the round's standing. */
    readonly chip?: ReactNode
    readonly selected?: boolean
    readonly onPress: () => void
}

export function RoundCard({
    round,
    subtitle,
    footnote,
    chip,
    selected,
    onPress,
}: RoundCardProps): ReactNode {
    return (
        <Panel selected={selected} onPress={onPress}>
            <View className="flex-row flex-wrap items-start justify-between gap-2">
                <View className="max-w-full">
                    <Words variant="titleMedium" numberOfLines={2}>
                        {round.name}
                    </Words>
                    <Words tone="neutral" numberOfLines={1}>
                        {subtitle}
                    </Words>
                </View>
                {chip ?? <StandingChip round={round} />}
            </View>
            <ProgressStrip progress={round.progress} />
            <View className="flex-row justify-between gap-2">
                <Words
                    variant="bodySmall"
                    tone="neutral"
                    figures
                    style={{ flex: 1 }}
                >
                    {footnote}
                </Words>
                <Words variant="labelMedium" tone="neutral" figures>
                    {countDone(round.progress)}/{round.progress.length}
                </Words>
            </View>
        </Panel>
    )
}
