import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { countVerified, isCancelled } from '@wardline/domain/rounds/status'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatCancellation } from '../i18n/formatCancellation'
import { Panel } from './Panel'
import { ProgressStrip } from './ProgressStrip'
import { ExtraRoundNote } from './rounds/ExtraRoundNote'
import { RoundStatusChip } from './RoundStatusChip'
import { AppText } from './AppText'

interface RoundCardProps {
    readonly round: RoundSummary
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
    const { t } = useTranslation()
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
            <ExtraRoundNote round={round} numberOfLines={3} />
            {round.cancellation && isCancelled(round) ? (
                <AppText numberOfLines={3}>
                    {formatCancellation(t, round.cancellation)}
                </AppText>
            ) : (
                <ProgressStrip progress={round.progress} />
            )}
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
