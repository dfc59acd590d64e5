import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { roundDisplayStatus } from '@wardline/domain/rounds/status'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ROUND_STATUS_STYLES, SYNCED_LATE_STYLE } from './statusStyles'
import { StatusChip } from './StatusChip'

interface RoundStatusChipProps {
    readonly round: Pick<
        RoundSummary,
        'status' | 'progress' | 'syncedLateAt' | 'cancellation'
    >
}

export function RoundStatusChip({ round }: RoundStatusChipProps): ReactNode {
    const { t } = useTranslation()
    const status = roundDisplayStatus(round)
    return (
        <View className="max-w-full flex-row flex-wrap gap-1">
            <StatusChip
                {...ROUND_STATUS_STYLES[status]}
                label={t(`common.roundStatuses.${status}`)}
            />
            {round.syncedLateAt !== null && (
                <StatusChip
                    {...SYNCED_LATE_STYLE}
                    label={t('common.syncedLate')}
                />
            )}
        </View>
    )
}
