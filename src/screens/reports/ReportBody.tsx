import type {
    ReportFilter,
    ReportSummary,
} from '@wardline/domain/reports/schemas'
import { sumCounts } from '@wardline/domain/reports/percentages'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { VISIT_STATUS_STYLES } from '../../components/statusStyles'
import { FigureCard } from '../../components/FigureCard'
import { Icon } from '../../components/Icon'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { StatusMessage } from '../../components/StatusMessage'
import { SectionTitle } from '../../components/SectionTitle'
import {
    getFigures,
    isEmptyReport,
    type ReportFigure,
    type RowsRouteParams,
} from '../../services/reports/figures'
import { useWide } from '../../theme/useWide'
import { DayChart } from './DayChart'
import { RowsPreview } from './RowsPreview'
import { useReportLocale } from './useReportLocale'

interface ReportBodyProps {
    readonly summary: ReportSummary
    readonly filter: ReportFilter
}

export function ReportBody({ summary, filter }: ReportBodyProps): ReactNode {
    const reportLocale = useReportLocale()
    const { t } = reportLocale
    const isWide = useWide()
    const { results, events, response } = getFigures(summary, reportLocale)
    const open = (rows: RowsRouteParams): void => {
        router.push({
            pathname: '/report/[table]',
            params: { ...filter, ...rows },
        })
    }
    const renderCard = (figures: ReportFigure[]): ReactNode => (
        <FigureCard
            figures={figures.map(({ rows, ...figure }) => ({
                ...figure,
                onPress: (): void => {
                    open(rows)
                },
            }))}
        />
    )
    const column = isWide ? 'flex-1 gap-3' : 'gap-3'

    if (isEmptyReport(summary)) {
        return (
            <>
                {renderCard(results)}
                <StatusMessage
                    icon="chart-box-outline"
                    title={t('reports.empty')}
                    hint={t('reports.emptyHint')}
                />
            </>
        )
    }
    return (
        <>
            {renderCard(isWide ? [...results, ...events] : results)}
            <DayChart summary={summary} range={filter} onOpen={open} />
            {!isWide && renderCard(events)}
            <View className={isWide ? 'mt-2 flex-row gap-8' : 'gap-3'}>
                {summary.mostMissed.length > 0 && (
                    <View className={column}>
                        <View className="gap-1">
                            <SectionTitle>
                                {t('reports.mostMissed')}
                            </SectionTitle>
                            {summary.mostMissed.map(
                                ({ checkpoint, siteName, visits }) => (
                                    <ListRow
                                        key={checkpoint.id}
                                        title={
                                            filter.siteId
                                                ? checkpoint.name
                                                : `${checkpoint.name} · ${siteName}`
                                        }
                                        detail={t('reports.missedTimes', {
                                            lapses:
                                                visits.missed + visits.skipped,
                                            total: sumCounts(visits),
                                        })}
                                        leading={
                                            <IconDisc
                                                {...VISIT_STATUS_STYLES.missed}
                                            />
                                        }
                                        trailing={<Icon name="chevron-right" />}
                                        onPress={() => {
                                            open({
                                                table: 'visits',
                                                checkpointId: checkpoint.id,
                                            })
                                        }}
                                    />
                                ),
                            )}
                        </View>
                    </View>
                )}
                {(['occurrences', 'alerts', 'cancellations'] as const).map(
                    (table) =>
                        summary[table] > 0 && (
                            <View key={table} className={column}>
                                <RowsPreview
                                    table={table}
                                    filter={filter}
                                    count={summary[table]}
                                    onSeeAll={() => {
                                        open({ table })
                                    }}
                                />
                                {table === 'alerts' && renderCard(response)}
                            </View>
                        ),
                )}
            </View>
        </>
    )
}
