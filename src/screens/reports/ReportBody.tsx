import type {
    AlertKind,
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
import { GuardedRows } from '../../components/PressGuard'
import { StatusMessage } from '../../components/StatusMessage'
import { SectionTitle } from '../../components/SectionTitle'
import { toGridFilter } from '../../services/reports/exportReport'
import {
    getFigures,
    getResponseFigures,
    isEmptyReport,
    type ReportFigure,
    type RowsRouteParams,
} from '../../services/reports/figures'
import { useWide } from '../../theme/useWide'
import { DayChart } from './DayChart'
import { ResultChips } from './ResultChips'
import { type PreviewedRows, RowsPreview } from './RowsPreview'
import { useReportLocale } from './useReportLocale'
import { VisitGrids } from './VisitGrids'

interface ReportBodyProps {
    readonly summary: ReportSummary
    readonly filter: ReportFilter
}

export function ReportBody({ summary, filter }: ReportBodyProps): ReactNode {
    const reportLocale = useReportLocale()
    const { t } = reportLocale
    const isWide = useWide()
    const { results, events } = getFigures(summary, reportLocale)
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
    const column = isWide ? 'shrink grow basis-72 gap-3' : 'gap-3'
    const gridFilter = toGridFilter(filter)
    const renderPreview = (
        rows: PreviewedRows,
        count: number,
        card?: ReactNode,
    ): ReactNode =>
        count > 0 && (
            <View className={column}>
                <RowsPreview
                    rows={rows}
                    filter={filter}
                    count={count}
                    onSeeAll={() => {
                        open(rows)
                    }}
                >
                    {card}
                </RowsPreview>
            </View>
        )
    const renderAlerts = (kind: AlertKind): ReactNode =>
        renderPreview(
            { table: 'alerts', kind },
            summary[kind].count,
            renderCard(getResponseFigures(summary, kind, reportLocale)),
        )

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
            {gridFilter ? (
                <>
                    <ResultChips summary={summary} onOpen={open} />
                    <VisitGrids filter={gridFilter} />
                </>
            ) : (
                <DayChart summary={summary} range={filter} onOpen={open} />
            )}
            {!isWide && renderCard(events)}
            <View
                className={isWide ? 'mt-2 flex-row flex-wrap gap-8' : 'gap-3'}
            >
                {renderAlerts('emergencies')}
                {renderPreview({ table: 'occurrences' }, summary.occurrences)}
                {summary.mostMissed.length > 0 && (
                    <View className={column}>
                        <View className="gap-1">
                            <SectionTitle>
                                {t('reports.mostMissed')}
                            </SectionTitle>
                            <GuardedRows>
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
                                                    visits.missed +
                                                    visits.skipped,
                                                count: sumCounts(visits),
                                            })}
                                            leading={
                                                <IconDisc
                                                    {...VISIT_STATUS_STYLES.missed}
                                                />
                                            }
                                            trailing={
                                                <Icon name="chevron-right" />
                                            }
                                            onPress={() => {
                                                open({
                                                    table: 'visits',
                                                    checkpointId: checkpoint.id,
                                                })
                                            }}
                                        />
                                    ),
                                )}
                            </GuardedRows>
                        </View>
                    </View>
                )}
                {renderAlerts('routineAlerts')}
                {renderPreview(
                    { table: 'cancellations' },
                    summary.cancellations,
                )}
            </View>
        </>
    )
}
