import { type ReportChoices, reportsApi } from '@wardline/domain/reports/api'
import { MINUTE } from '@wardline/domain/time/units'
import { type ReactNode, useState } from 'react'
import { IconAction } from '../../components/IconAction'
import { QueryView } from '../../components/QueryView'
import { Page } from '../../components/shell/Page'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import { useApiQuery } from '../../context/useApiQuery'
import {
    exportClientReport,
    exportInternalReport,
    exportTable,
} from '../../services/reports/exportReport'
import { isEmptyReport } from '../../services/reports/figures'
import { useMediumWidth } from '../../theme/useMediumWidth'
import { CsvExportDialog } from './CsvExportDialog'
import { ExportPdfButtons } from './ExportPdfButtons'
import { ExportProgressDialog } from './ExportProgressDialog'
import { getFilterNames } from './filterNames'
import { NextSiteNotice } from './NextSiteNotice'
import { ReportBody } from './ReportBody'
import { ReportFilterBar } from './ReportFilterBar'
import {
    type ReportSelection,
    resolveSelection,
    withSite,
} from './reportSelection'
import { useExport } from './useExport'
import { useExportedSites } from './useExportedSites'
import { useReportLocale } from './useReportLocale'

interface ReportPageProps {
    readonly choices: ReportChoices
    readonly selection: ReportSelection
    readonly onSelect: (selection: ReportSelection) => void
}

export function ReportPage({
    choices,
    selection,
    onSelect,
}: ReportPageProps): ReactNode {
    const reportLocale = useReportLocale()
    const { t } = reportLocale
    const { queries } = useServices()
    const exportsInHeader = useMediumWidth()
    const now = useNow(MINUTE)
    const exportState = useExport()
    const { exportedIds, markExported } = useExportedSites(
        selection,
        choices,
        now,
    )
    const [isChoosingTable, setIsChoosingTable] = useState(false)

    const resolved = resolveSelection(selection, choices, now)
    const { filter, clock, isNight } = resolved
    const { siteId } = filter
    const summary = useApiQuery(reportsApi.summary, { query: filter })
    const subject = {
        filter,
        isNight,
        ...getFilterNames(filter, choices, reportLocale),
    }

    const exportButtons = (
        <ExportPdfButtons
            internalOnly={!siteId}
            inHeader={exportsInHeader}
            onExport={(copy) => {
                exportState.start(clock, async (job) => {
                    if (copy === 'client' && siteId) {
                        await exportClientReport(job, subject, siteId)
                        markExported(filter)
                    } else await exportInternalReport(job, subject)
                })
            }}
        />
    )
    const nextSite = (
        <NextSiteNotice
            sites={choices.sites}
            currentId={siteId}
            exportedIds={exportedIds}
            onChoose={(nextId) => {
                onSelect(withSite(selection, nextId, choices))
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
                    {exportsInHeader && exportButtons}
                </>
            }
            footer={
                !exportsInHeader && (
                    <>
                        {nextSite}
                        {exportButtons}
                    </>
                )
            }
            onRefresh={() => queries.refresh(...Object.values(reportsApi))}
        >
            <ReportFilterBar
                choices={choices}
                selection={selection}
                resolved={resolved}
                exportedIds={exportedIds}
                onSelect={onSelect}
            />
            {exportsInHeader && nextSite}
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
