import type { RoundRecord } from '@wardline/domain/reports/record'
import { isShared } from '@wardline/domain/rounds/status'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../components/AppText'
import { FigureCard } from '../../components/FigureCard'
import { MapFrame } from '../../components/map/MapFrame'
import { createRoundScene } from '../../components/map/roundScene'
import { joinScenes } from '../../components/map/scene'
import { SiteMap } from '../../components/map/SiteMap'
import { QueryView } from '../../components/QueryView'
import { RoundStatusChip } from '../../components/RoundStatusChip'
import { SectionTitle } from '../../components/SectionTitle'
import { Page } from '../../components/shell/Page'
import { PageScroll } from '../../components/shell/PageScroll'
import { SplitView } from '../../components/shell/SplitView'
import { StatusMessage } from '../../components/StatusMessage'
import { usePhoneFormat } from '../../context/phoneFormat/usePhoneFormat'
import { formatPatrollerNames } from '../../i18n/formatPatrollerNames'
import { useShort } from '../../theme/useShort'
import { useWide } from '../../theme/useWide'
import { ExportPdfButtons } from '../reports/ExportPdfButtons'
import { ExportProgressDialog } from '../reports/ExportProgressDialog'
import { useExport } from '../reports/useExport'
import { useReportLocale } from '../reports/useReportLocale'
import { getAttemptMarkers } from './attemptEntries'
import { getRecordEntries, getRoundFigures } from './recordEntries'
import { toRecordLocale } from './recordEntry'
import { RecordEntryRow } from './RecordEntryRow'
import { exportRecord } from './recordPdf'
import { useRecord } from './useRecord'

interface RecordProps {
    readonly record: RoundRecord
}

function Timeline({
    record,
    map,
}: RecordProps & { readonly map: ReactNode }): ReactNode {
    const { round } = record
    const locale = toRecordLocale(useReportLocale(), round)
    const { t, formats, moment, exactMoment } = locale
    const entries = getRecordEntries(locale, record)
    return (
        <PageScroll className="py-3">
            {map}
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <View className="max-w-full">
                    <AppText variant="titleMedium">
                        {formatPatrollerNames(round)}
                    </AppText>
                    <AppText variant="bodySmall" tone="neutral" tabular>
                        {`${formats.day(round.scheduledStart, round.clock)}, ${moment(round.scheduledStart)} – ${moment(round.windowEnd)}`}
                    </AppText>
                </View>
                <RoundStatusChip round={round} />
            </View>
            <FigureCard figures={getRoundFigures(locale, record)} />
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
                            time={exactMoment(entry.at)}
                            isLast={entry === entries.at(-1)}
                        />
                    ))}
                </View>
            )}
        </PageScroll>
    )
}

function RecordMap({ record }: RecordProps): ReactNode {
    const { round, path, otherPaths } = record
    const locale = toRecordLocale(useReportLocale(), round)
    const isWide = useWide()
    const caption = isShared(round)
        ? locale.t('reports.record.sharedRoute', {
              name: round.patroller?.name ?? '',
          })
        : locale.t('reports.record.route')
    return (
        <SiteMap
            scene={joinScenes(
                createRoundScene(round.visits, path, otherPaths),
                { markers: getAttemptMarkers(locale, record) },
            )}
            fitKey={round.id}
            controls={isWide}
            caption={isWide ? caption : undefined}
        />
    )
}

export function RecordScreen(): ReactNode {
    const { t } = useTranslation()
    const { roundId } = useLocalSearchParams<{ roundId: string }>()
    const query = useRecord(roundId)
    const exportState = useExport()
    const formatPhone = usePhoneFormat()
    const isWide = useWide()
    const isShort = useShort()
    const record = query.data
    if (!record)
        return (
            <Page title={t('reports.record.title')}>
                <QueryView query={query}>{() => null}</QueryView>
            </Page>
        )

    const { round } = record
    const map = <RecordMap record={record} />
    return (
        <SplitView listWidth={480} detail={map}>
            <Page
                bare
                title={round.name}
                subtitle={`${t('reports.record.title')} · ${round.site.name}`}
                footer={
                    <ExportPdfButtons
                        onExport={(copy) => {
                            exportState.start(round.clock, (job) =>
                                exportRecord(
                                    { ...job, formatPhone },
                                    round.id,
                                    copy,
                                ),
                            )
                        }}
                    />
                }
            >
                {!isWide && !isShort && <View className="h-1/3">{map}</View>}
                <Timeline
                    record={record}
                    map={!isWide && isShort && <MapFrame>{map}</MapFrame>}
                />
                <ExportProgressDialog exportState={exportState} />
            </Page>
        </SplitView>
    )
}
