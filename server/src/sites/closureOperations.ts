import type { ReplyOf } from '@wardline/domain/api/endpoint'
import {
    type Closure,
    type ClosureDates,
    type closuresApi,
    MAX_CLOSURES,
} from '@wardline/domain/plans/closures'
import type { Site } from '@wardline/domain/sites/schemas'
import { HOUR } from '@wardline/domain/time/units'
import { toSiteDate } from '@wardline/domain/time/zones'
import type { Db } from '../db/database.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import {
    deleteClosure,
    insertClosure,
    selectClosures,
} from './closureQueries.ts'

/** The night of its last date runs into the next morning, so a closure lasts until that noon. */
function hasPassed(
    { to }: ClosureDates,
    { timeZone }: Site,
    now: number,
): boolean {
    return to < toSiteDate(timeZone, now - 12 * HOUR)
}

export function listAllClosures(db: Db, siteId: string): Promise<Closure[]> {
    return selectClosures(db, siteId)
}

export async function listClosures(
    db: Db,
    site: Site,
    now: number,
): Promise<ReplyOf<typeof closuresApi.list>> {
    const closures = await selectClosures(db, site.id)
    return {
        today: toSiteDate(site.timeZone, now),
        closures: closures.filter((closure) => !hasPassed(closure, site, now)),
    }
}

export async function storeClosure(
    db: Db,
    site: Site,
    dates: ClosureDates,
    now: number,
): Promise<Closure> {
    if (hasPassed(dates, site, now))
        throw new HttpError(400, 'periodPassed', {}, 'to')
    const { closures } = await listClosures(db, site, now)
    const same = closures.find(
        ({ from, to }) => from === dates.from && to === dates.to,
    )
    if (same) return same
    if (closures.length >= MAX_CLOSURES)
        throw new HttpError(409, 'tooManyClosures', { max: MAX_CLOSURES })
    return insertClosure(db, site.id, dates)
}

export async function removeClosure(
    db: Db,
    site: Site,
    closureId: string,
): Promise<void> {
    orNotFound(await deleteClosure(db, site.id, closureId))
}
