import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { standingOf } from '@wardline/domain/rounds/standing'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { STANDING_EMBLEMS, SYNCED_LATE_EMBLEM } from './emblems'
import { StatusChip } from './StatusChip'

interface StandingChipProps {
    readonly round: Pick<RoundSummary, 'status' | 'progress' | 'syncedLateAt'>
}

export function StandingChip({ round }: StandingChipProps): ReactNode {
    const { t } = useTranslation()
    const standing = standingOf(round)
    return (
        <View className="max-w-full flex-row flex-wrap gap-1">
            <StatusChip
                {...STANDING_EMBLEMS[standing]}
                label={t(`common.standings.${standing}`)}
            />
            {round.syncedLateAt !== null && (
                <StatusChip
                    {...SYNCED_LATE_EMBLEM}
                    label={t('common.syncedLate')}
                />
            )}
        </View>
    )
}
