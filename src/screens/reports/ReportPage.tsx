import type { Named } from '@wardline/domain/api/fields'
import { type ReportChoices, reportsApi } from '@wardline/domain/reports/api'
import {
    type Preset,
    getPresetRange,
    type Range,
} from '@wardline/domain/reports/range'
import { toWallTime } from '@wardline/domain/time/siteClock'
import { MINUTE } from '@wardline/domain/time/units'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { FilterMenu } from '../../components/forms/FilterMenu'
import type { Choice } from '../../components/forms/ChoiceChips'
import { IconAction } from '../../components/IconAction'
import { QueryView } from '../../components/QueryView'
import { Page } from '../../components/shell/Page'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import { useApiQuery } from '../../context/useApiQuery'
import { exportReport, exportTable } from '../../services/reports/exportReport'
import { isEmptyReport } from '../../services/reports/figures'
import { useWide } from '../../theme/useWide'
import { CsvExportDialog } from './CsvExportDialog'
import { DateBar } from './DateBar'
import { ExportProgressDialog } from './ExportProgressDialog'
import { ReportBody } from './ReportBody'
import { useExport } from './useExport'

interface ReportPageProps {
    readonly choices: ReportChoices
}

function toChoice({ id, name }: Named): Choice<string> {
    return { value: id, label: name }
}

export function ReportPage({ choices }: ReportPageProps): ReactNode {
    const { t } = useTranslation()
    const { queries } = useServices()
    const isWide = useWide()
    const exportState = useExport()
    const [period, setPeriod] = useState<Preset | Range>('week')
    const [siteId, setSiteId] = useState<string>()
    const [patrollerId, setPatrollerId] = useState<string>()
    const [isChoosingTable, setIsChoosingTable] = useState(false)

    const site = choices.sites.find(({ id }) => id === siteId)
    const { clock } = site ?? choices
    const wallTime = toWallTime(useNow(MINUTE), clock)
    const range =
        typeof period === 'string' ? getPresetRange(period, wallTime) : period
    const filter = {
        ...range,
        ...(siteId && { siteId }),
        ...(patrollerId && { patrollerId }),
    }
    const summary = useApiQuery(reportsApi.summary, { query: filter })
    const subject = {
        filter,
        siteName: site?.name ?? t('reports.allSites'),
        patrollerName:
            choices.patrollers.find(({ id }) => id === patrollerId)?.name ??
            t('reports.allPatrollers'),
    }
    const exportButton = (
        <ActionButton
            kind={isWide ? 'tonal' : 'main'}
            icon="file-pdf-box"
            label={t('reports.export.pdf')}
            onPress={() => {
                exportState.start(clock, (job) => exportReport(job, subject))
            }}
        />
    )

    return (
        <Page
            title={t('common.destinations.reports')}
            width="content"
            actions={
                <>
                    <IconAction
                        icon="table-arrow-down"
                        label={t('reports.export.csv')}
                        disabled={!summary.data}
                        onPress={() => {
                            setIsChoosingTable(true)
                        }}
                    />
                    {isWide && exportButton}
                </>
            }
            footer={!isWide && exportButton}
            onRefresh={() => queries.refresh(...Object.values(reportsApi))}
        >
            <View
                className={
                    isWide
                        ? 'flex-row items-center justify-between gap-3'
                        : 'gap-3'
                }
            >
                <View className={isWide ? 'w-[440px]' : undefined}>
                    <DateBar
                        range={range}
                        wallTime={wallTime}
                        onChoose={setPeriod}
                    />
                </View>
                <View className="shrink flex-row flex-wrap gap-2">
                    <FilterMenu
                        icon="office-building-outline"
                        title={t('reports.site')}
                        allLabel={t('reports.allSites')}
                        choices={choices.sites.map(toChoice)}
                        value={siteId}
                        onChange={setSiteId}
                    />
                    <FilterMenu
                        icon="account-outline"
                        title={t('reports.patroller')}
                        allLabel={t('reports.allPatrollers')}
                        choices={choices.patrollers.map(toChoice)}
                        value={patrollerId}
                        onChange={setPatrollerId}
                    />
                </View>
            </View>
            <QueryView
                query={summary}
                empty={summary.data && isEmptyReport(summary.data)}
            >
                {(figures) => <ReportBody summary={figures} filter={filter} />}
            </QueryView>
            {isChoosingTable && summary.data && (
                <CsvExportDialog
                    summary={summary.data}
                    onClose={(table) => {
                        setIsChoosingTable(false)
                        if (table)
                            exportState.start(clock, (job) =>
                                exportTable(job, subject, table),
                            )
                    }}
                />
            )}
            <ExportProgressDialog exportState={exportState} />
        </Page>
    )
}
