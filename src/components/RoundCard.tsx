import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { countVerified } from '@wardline/domain/rounds/status'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Panel } from './Panel'
import { ProgressStrip } from './ProgressStrip'
import { RoundStatusChip } from './RoundStatusChip'
import { AppText } from './AppText'

interface RoundCardProps {
    readonly round: Pick<
        RoundSummary,
        'name' | 'status' | 'progress' | 'syncedLateAt'
    >
    readonly subtitle: string
    readonly footnote: ReactNode
    /** In place of the round's status chip. */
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
                    <AppText variant="titleMedium" numberOfLines={2}>
                        {round.name}
                    </AppText>
                    <AppText tone="neutral" numberOfLines={1}>
                        {subtitle}
                    </AppText>
                </View>
                {chip ?? <RoundStatusChip round={round} />}
            </View>
            <ProgressStrip progress={round.progress} />
            <View className="flex-row justify-between gap-2">
                <AppText
                    variant="bodySmall"
                    tone="neutral"
                    tabular
                    style={{ flex: 1 }}
                >
                    {footnote}
                </AppText>
                <AppText variant="labelMedium" tone="neutral" tabular>
                    {countVerified(round)}/{round.progress.length}
                </AppText>
            </View>
        </Panel>
    )
}
