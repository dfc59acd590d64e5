import type { ReportChoices } from '@wardline/domain/reports/api'
import { getNight, type Night } from '@wardline/domain/reports/night'
import { type Range, splitIntoDays } from '@wardline/domain/reports/range'
import type { ReportFilter } from '@wardline/domain/reports/schemas'
import { getSiteClock, siteTimeToInstant } from '@wardline/domain/time/zones'
import type { Db } from '../db/database.ts'
import { orNotFound } from '../platform/httpError.ts'
import {
    type Scope,
    selectAllPatrollers,
    selectAllSites,
    selectColleague,
    selectDefaultTimeZone,
    selectRecurrences,
    type ZoneSpan,
} from './scopeQueries.ts'

/** The most common first. */
function rankTimeZones(sites: readonly { timeZone: string }[]): string[] {
    return [...Map.groupBy(sites, ({ timeZone }) => timeZone)]
        .toSorted(([, a], [, b]) => b.length - a.length)
        .map(([timeZone]) => timeZone)
}

function toZoneSpan(timeZone: string, range: Range): ZoneSpan {
    const toDate = (wallTime: string): Date =>
        new Date(
            siteTimeToInstant(
                timeZone,
                wallTime.slice(0, 10),
                wallTime.slice(11),
            ),
        )
    return {
        time_zone: timeZone,
        starts: toDate(range.from),
        ends: toDate(range.to),
        day_starts: splitIntoDays(range).map(({ from }) => toDate(from)),
    }
}

export async function getScope(
    db: Db,
    orgId: string,
    { siteId, patrollerId, ...range }: ReportFilter,
): Promise<Scope> {
    const sites = (await selectAllSites(db, orgId)).filter(
        ({ id }) => !siteId || id === siteId,
    )
    if (patrollerId) orNotFound(await selectColleague(db, orgId, patrollerId))
    const main = siteId
        ? orNotFound(sites[0]).timeZone
        : await selectDefaultTimeZone(db, orgId)
    const siteZones = [...new Set([main, ...rankTimeZones(sites)])]
    const [, ...others] = new Set([
        ...siteZones,
        ...sites.flatMap(({ formerZones }) => formerZones),
    ])
    return {
        orgId,
        siteId,
        patrollerId,
        siteZones,
        zones: [
            toZoneSpan(main, range),
            ...others.map((timeZone) => toZoneSpan(timeZone, range)),
        ],
    }
}

export async function getReportChoices(
    db: Db,
    orgId: string,
    now: number,
): Promise<ReportChoices> {
    const sites = await selectAllSites(db, orgId)
    const plans = await selectRecurrences(db, orgId)
    const plansBySite = Map.groupBy(plans, ({ siteId }) => siteId)
    const toNight = (rows: typeof plans = []): Night =>
        getNight(rows.map(({ recurrence }) => recurrence))
    return {
        night: toNight(plans),
        clock: getSiteClock(await selectDefaultTimeZone(db, orgId), now),
        sites: sites.map(({ id, name, timeZone, deletedAt }) => ({
            id,
            name,
            deletedAt,
            night: toNight(plansBySite.get(id)),
            clock: getSiteClock(timeZone, now),
        })),
        patrollers: await selectAllPatrollers(db, orgId),
    }
}
