import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { roundDisplayStatus } from '@wardline/domain/rounds/status'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
    EXTRA_ROUND_STYLE,
    ROUND_STATUS_STYLES,
    SYNCED_LATE_STYLE,
} from './statusStyles'
import { StatusChip } from './StatusChip'

interface RoundStatusChipProps {
    readonly round: RoundSummary
}

export function RoundStatusChip({ round }: RoundStatusChipProps): ReactNode {
    const { t } = useTranslation()
    const status = roundDisplayStatus(round)
    return (
        <View className="max-w-full flex-row flex-wrap gap-1">
            {round.extra && status === 'scheduled' ? (
                <StatusChip
                    {...EXTRA_ROUND_STYLE}
                    label={t('schedule.extra.label')}
                />
            ) : (
                <StatusChip
                    {...ROUND_STATUS_STYLES[status]}
                    label={t(`common.roundStatuses.${status}`)}
                />
            )}
            {round.syncedLateAt !== null && (
                <StatusChip
                    {...SYNCED_LATE_STYLE}
                    label={t('common.syncedLate')}
                />
            )}
        </View>
    )
}
