import type { ReplyOf } from '@wardline/domain/api/endpoint'
import type { Cover, CoverDraft } from '@wardline/domain/rounds/cover'
import type { coversApi } from '@wardline/domain/rounds/coversApi'
import { getSiteClock, toSiteTime } from '@wardline/domain/time/zones'
import type { Db } from '../db/database.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { listSites } from '../sites/operations.ts'
import { getColleague, requirePatrollers } from '../users/operations.ts'
import { toAwayError } from './assignOperations.ts'
import { deleteCover, insertCover, selectCovers } from './coverQueries.ts'

/** A cover is over once it is over in this zone, where the organisation's clocks are furthest behind. */
async function getEarliestZone(
    db: Db,
    orgId: string,
    now: number,
): Promise<string> {
    const sites = await listSites(db, orgId)
    const [earliest = 'UTC'] = [
        ...new Set(sites.map(({ timeZone }) => timeZone)),
    ].sort((a, b) => toSiteTime(a, now).localeCompare(toSiteTime(b, now)))
    return earliest
}

export async function listCovers(
    db: Db,
    orgId: string,
    now: number,
): Promise<ReplyOf<typeof coversApi.list>> {
    const timeZone = await getEarliestZone(db, orgId, now)
    const covers = await selectCovers(db, orgId, now)
    return {
        covers: covers.filter(({ to }) => to >= toSiteTime(timeZone, now)),
        clock: getSiteClock(timeZone, now),
    }
}

/** Everyone whose rounds can pass through this cover, by it alone or along a chain of them. */
export async function listAffectedUsers(
    db: Db,
    orgId: string,
    changed: Cover,
    now: number,
): Promise<string[]> {
    const covers = await selectCovers(db, orgId, now)
    const linked = new Set([changed.absent.id, changed.replacement.id])
    // A set's iterator also visits what is added on the way.
    for (const userId of linked)
        for (const { absent, replacement } of covers)
            if (absent.id === userId || replacement.id === userId)
                linked.add(absent.id).add(replacement.id)
    return [...linked]
}

/** The absent one may have been deactivated, or given another role. */
export async function storeCover(
    db: Db,
    orgId: string,
    draft: CoverDraft,
    now: number,
): Promise<Cover> {
    const { absentId, replacementId, from, to } = draft
    await getColleague(db, orgId, absentId)
    await requirePatrollers(db, orgId, [replacementId])
    const { covers, clock } = await listCovers(db, orgId, now)
    if (to <= toSiteTime(clock.timeZone, now))
        throw new HttpError(400, 'periodPassed', {}, 'to')

    const findAbsence = (userId: string): Cover | undefined =>
        covers.find(
            (other) =>
                other.absent.id === userId &&
                other.from < to &&
                from < other.to,
        )
    const own = findAbsence(absentId)
    if (
        own?.replacement.id === replacementId &&
        own.from === from &&
        own.to === to
    )
        return own
    if (own) throw toAwayError(own, 'absentId')
    const replacements = findAbsence(replacementId)
    if (replacements) throw toAwayError(replacements, 'replacementId')

    const { id } = await insertCover(db, orgId, draft)
    return getCover(db, orgId, id, now)
}

async function getCover(
    db: Db,
    orgId: string,
    coverId: string,
    now: number,
): Promise<Cover> {
    const covers = await selectCovers(db, orgId, now)
    return orNotFound(covers.find(({ id }) => id === coverId))
}

export async function removeCover(
    db: Db,
    orgId: string,
    coverId: string,
    now: number,
): Promise<Cover> {
    const cover = await getCover(db, orgId, coverId, now)
    await deleteCover(db, coverId)
    return cover
}
