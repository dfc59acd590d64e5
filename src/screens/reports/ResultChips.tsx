import {
    type ReportSummary,
    roundResult,
} from '@wardline/domain/reports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { StatusChip } from '../../components/StatusChip'
import { ROUND_STATUS_STYLES } from '../../components/statusStyles'
import {
    formatCaveats,
    type RowsRouteParams,
} from '../../services/reports/figures'

interface ResultChipsProps {
    readonly summary: ReportSummary
    readonly onOpen: (rows: RowsRouteParams) => void
}

/** How the rounds ended. Each count opens its rounds. */
export function ResultChips({ summary, onOpen }: ResultChipsProps): ReactNode {
    const { t } = useTranslation()
    const caveats = formatCaveats(summary, t)
    return (
        <View className="gap-1">
            <View className="flex-row flex-wrap gap-x-1">
                {roundResult.options.map((result) => (
                    <Pressable
                        key={result}
                        role="button"
                        className="min-h-11 max-w-full justify-center active:opacity-70"
                        onPress={() => {
                            onOpen({ table: 'rounds', result })
                        }}
                    >
                        <StatusChip
                            {...ROUND_STATUS_STYLES[result]}
                            label={t(`reports.chart.${result}`, {
                                count: summary.rounds[result],
                            })}
                        />
                    </Pressable>
                ))}
            </View>
            {caveats ? (
                <AppText variant="bodySmall" tone="neutral">
                    {caveats}
                </AppText>
            ) : null}
        </View>
    )
}
