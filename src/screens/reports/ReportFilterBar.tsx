import type { ReportChoices } from '@wardline/domain/reports/api'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { FilterMenu } from '../../components/forms/FilterMenu'
import { StatusChip } from '../../components/StatusChip'
import { useWide } from '../../theme/useWide'
import { DateBar } from './DateBar'
import { formatSiteChoice } from './filterNames'
import {
    type ReportSelection,
    type ResolvedSelection,
    withSite,
} from './reportSelection'
import { useReportLocale } from './useReportLocale'

interface ReportFilterBarProps {
    readonly choices: ReportChoices
    readonly selection: ReportSelection
    readonly resolved: ResolvedSelection
    readonly exportedIds: ReadonlySet<string>
    readonly onSelect: (selection: ReportSelection) => void
}

export function ReportFilterBar({
    choices,
    selection,
    resolved: { filter, preset, wallTime },
    exportedIds,
    onSelect,
}: ReportFilterBarProps): ReactNode {
    const reportLocale = useReportLocale()
    const { t } = reportLocale
    const isWide = useWide()
    const tick = (
        <StatusChip icon="check" tone="good" label={t('reports.export.done')} />
    )
    return (
        <View
            className={
                isWide ? 'flex-row items-center justify-between gap-3' : 'gap-3'
            }
        >
            <View className={isWide ? 'w-[480px]' : undefined}>
                <DateBar
                    range={filter}
                    preset={preset}
                    wallTime={wallTime}
                    onChoose={(period) => {
                        onSelect({ ...selection, period })
                    }}
                />
            </View>
            <View className="shrink flex-row flex-wrap gap-2">
                <FilterMenu
                    icon="office-building-outline"
                    title={t('reports.site')}
                    allLabel={t('reports.allSites')}
                    choices={choices.sites.map((site) => ({
                        value: site.id,
                        label: formatSiteChoice(site, reportLocale),
                        trailing: exportedIds.has(site.id) && tick,
                    }))}
                    value={selection.siteId}
                    onChange={(siteId) => {
                        onSelect(withSite(selection, siteId, choices))
                    }}
                />
                <FilterMenu
                    icon="account-outline"
                    title={t('reports.patroller')}
                    allLabel={t('reports.allPatrollers')}
                    choices={choices.patrollers.map(({ id, name }) => ({
                        value: id,
                        label: name,
                    }))}
                    value={selection.patrollerId}
                    onChange={(patrollerId) => {
                        onSelect({ ...selection, patrollerId })
                    }}
                />
            </View>
        </View>
    )
}
