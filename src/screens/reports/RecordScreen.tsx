import { reportsApi } from '@wardline/domain/reports/api'
import type { RoundRecord } from '@wardline/domain/reports/schemas'
import { isShared } from '@wardline/domain/rounds/status'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { FigureCard } from '../../components/FigureCard'
import { QueryView } from '../../components/QueryView'
import { createRoundScene } from '../../components/map/roundScene'
import { SiteMap } from '../../components/map/SiteMap'
import { StatusMessage } from '../../components/StatusMessage'
import { SectionTitle } from '../../components/SectionTitle'
import { Page } from '../../components/shell/Page'
import { PageScroll } from '../../components/shell/PageScroll'
import { SplitView } from '../../components/shell/SplitView'
import { RoundStatusChip } from '../../components/RoundStatusChip'
import { AppText } from '../../components/AppText'
import { useApiQuery } from '../../context/useApiQuery'
import { formatPatrollerNames } from '../../services/reports/columns'
import {
    getRoundFigures,
    getRecordEntries,
} from '../../services/reports/recordEntries'
import { useWide } from '../../theme/useWide'
import { ExportProgressDialog } from './ExportProgressDialog'
import { exportRecord } from './recordPdf'
import { RecordEntryRow } from './RecordEntryRow'
import { useExport } from './useExport'
import { useReportLocale } from './useReportLocale'

function Timeline({ record }: { readonly record: RoundRecord }): ReactNode {
    const reportLocale = useReportLocale()
    const { t, formats } = reportLocale
    const { round } = record
    const entries = getRecordEntries(record, reportLocale)
    return (
        <PageScroll className="py-3">
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <View className="max-w-full">
                    <AppText variant="titleMedium">
                        {formatPatrollerNames(round)}
                    </AppText>
                    <AppText variant="bodySmall" tone="neutral" tabular>
                        {formats.dayAndTime(round.scheduledStart, round.clock)}–
                        {formats.time(round.windowEnd, round.clock)}
                    </AppText>
                </View>
                <RoundStatusChip round={round} />
            </View>
            <FigureCard figures={getRoundFigures(round, reportLocale)} />
            <SectionTitle>{t('reports.record.timeline')}</SectionTitle>
            {entries.length === 0 ? (
                <StatusMessage
                    icon="clock-outline"
                    title={t('reports.record.notStarted')}
                    hint={t('reports.record.notStartedHint')}
                />
            ) : (
                <View role="list">
                    {entries.map((entry) => (
                        <RecordEntryRow
                            key={entry.key}
                            entry={entry}
                            clock={round.clock}
                            isLast={entry === entries.at(-1)}
                        />
                    ))}
                </View>
            )}
        </PageScroll>
    )
}

export function RecordScreen(): ReactNode {
    const { t } = useReportLocale()
    const { roundId } = useLocalSearchParams<{ roundId: string }>()
    const query = useApiQuery(reportsApi.record, { params: { roundId } })
    const exportState = useExport()
    const isWide = useWide()
    const record = query.data
    const caption =
        record && isShared(record.round)
            ? t('reports.record.sharedRoute', {
                  name: record.round.patroller?.name ?? '',
              })
            : t('reports.record.route')
    const map = record && (
        <SiteMap
            scene={createRoundScene(
                record.round.visits,
                record.path,
                record.otherPaths,
            )}
            fitKey={roundId}
            controls={isWide}
            caption={isWide ? caption : undefined}
        />
    )

    return (
        <SplitView listWidth={480} detail={map ?? null}>
            <Page
                bare
                title={record?.round.name ?? t('reports.record.title')}
                subtitle={
                    record &&
                    `${t('reports.record.title')} · ${record.round.site.name}`
                }
                footer={
                    record && (
                        <ActionButton
                            icon="file-pdf-box"
                            label={t('reports.export.pdf')}
                            onPress={() => {
                                exportState.start(record.round.clock, (job) =>
                                    exportRecord(job, record),
                                )
                            }}
                        />
                    )
                }
            >
                {map && !isWide && <View className="h-1/3">{map}</View>}
                <QueryView query={query}>
                    {(loaded) => <Timeline record={loaded} />}
                </QueryView>
                <ExportProgressDialog exportState={exportState} />
            </Page>
        </SplitView>
    )
}
