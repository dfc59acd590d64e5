import type { Range } from '@wardline/domain/reports/range'
import {
    type ReportSummary,
    type RoundResult,
    roundResult,
} from '@wardline/domain/reports/schemas'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Panel } from '../../components/Panel'
import { AppText } from '../../components/AppText'
import {
    buildChart,
    RESULT_TONES,
    type RowsRouteParams,
} from '../../services/reports/figures'
import { formatRange } from '../../services/reports/formatRange'
import { usePalette } from '../../theme/paperThemes'
import { useWide } from '../../theme/useWide'
import { ResultChips } from './ResultChips'
import { useReportLocale } from './useReportLocale'

interface DayChartProps {
    readonly summary: ReportSummary
    readonly range: Range
    readonly onOpen: (rows: RowsRouteParams) => void
}

export function DayChart({ summary, range, onOpen }: DayChartProps): ReactNode {
    const reportLocale = useReportLocale()
    const palette = usePalette()
    const height = useWide() ? 150 : 96
    const { title, bars, tallest } = buildChart(summary, range, reportLocale)
    const formatCount = (
        rounds: ReportSummary['rounds'],
        result: RoundResult,
    ): string =>
        reportLocale.t(`reports.chart.${result}`, { count: rounds[result] })

    return (
        <Panel className="gap-1 px-gutter pb-3 pt-gutter">
            <AppText role="heading" aria-level={2} variant="titleSmall">
                {title}
            </AppText>
            <View
                className="mt-2 flex-row justify-center"
                style={{ gap: bars.length > 10 ? 2 : 12 }}
            >
                {bars.map(({ range: span, label, rounds }) => (
                    <Pressable
                        key={span.from}
                        role="button"
                        aria-label={[
                            formatRange(
                                span,
                                reportLocale.formats.locale,
                                false,
                            ),
                            ...roundResult.options.map((result) =>
                                formatCount(rounds, result),
                            ),
                        ].join(', ')}
                        className="max-w-36 flex-1 items-center gap-1 active:opacity-70"
                        onPress={() => {
                            onOpen({ table: 'rounds', ...span })
                        }}
                    >
                        <View
                            className="w-full flex-col-reverse gap-0.5 border-b"
                            style={{
                                height: height + 5,
                                borderColor: palette.hairline,
                            }}
                        >
                            {roundResult.options.map(
                                (result) =>
                                    rounds[result] > 0 && (
                                        <View
                                            key={result}
                                            className="min-h-0.5 rounded"
                                            style={{
                                                height:
                                                    (rounds[result] / tallest) *
                                                    height,
                                                backgroundColor:
                                                    palette[
                                                        RESULT_TONES[result]
                                                    ].foreground,
                                            }}
                                        />
                                    ),
                            )}
                        </View>
                        <AppText
                            variant="bodySmall"
                            tone="neutral"
                            centred
                            maxFontSizeMultiplier={1.1}
                            style={{ width: 48, fontSize: 11 }}
                        >
                            {label}
                        </AppText>
                    </Pressable>
                ))}
            </View>
            <ResultChips summary={summary} onOpen={onOpen} />
        </Panel>
    )
}
