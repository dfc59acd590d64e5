import type { ReportChoices } from '@wardline/domain/reports/api'
import type { ReportFilter } from '@wardline/domain/reports/schemas'
import { toWallTime } from '@wardline/domain/time/siteClock'
import type { ReportLocale } from '../../services/reports/figures'
import { formatWallDate } from '../../services/reports/formatRange'

export type SiteChoice = ReportChoices['sites'][number]

/** A deleted site says so, since another may have taken its name. */
export function formatSiteChoice(
    { name, deletedAt, clock }: SiteChoice,
    { t, formats }: ReportLocale,
): string {
    if (deletedAt === null) return name
    const date = formatWallDate(
        toWallTime(deletedAt, clock).getTime(),
        formats.locale,
        {
            day: 'numeric',
            month: 'short',
            year: 'numeric',
        },
    )
    return t('reports.deletedSite', { name, date })
}

/** A name is empty where the filter's id is not among the choices. */
export function getFilterNames(
    { siteId, patrollerId }: ReportFilter,
    choices: ReportChoices | undefined,
    reportLocale: ReportLocale,
): { siteName: string; patrollerName: string } {
    const { t } = reportLocale
    const site = choices?.sites.find(({ id }) => id === siteId)
    const siteName = site ? formatSiteChoice(site, reportLocale) : ''
    const patroller = choices?.patrollers.find(({ id }) => id === patrollerId)
    return {
        siteName: siteId ? siteName : t('reports.allSites'),
        patrollerName: patrollerId
            ? (patroller?.name ?? '')
            : t('reports.allPatrollers'),
    }
}
