import type {
    Checkpoint,
    Site,
    SiteDraft,
    SiteOverview,
} from '@wardline/domain/sites/schemas'
import { parseTimeZone } from '@wardline/domain/sites/timeZoneNames'
import { toSiteDate } from '@wardline/domain/time/zones'
import type { Member } from '../auth/admit.ts'
import { reissuePlansAtSite, deletePlansAtSite } from '../plans/generation.ts'
import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import { orNotFound, HttpError } from '../platform/httpError.ts'
import {
    selectCheckpoints,
    selectCheckpointWithTag,
    type TaggedCheckpoint,
} from './checkpointQueries.ts'
import {
    claimTargetId,
    withPlanningLock,
    requireWritable,
    type SaveTarget,
} from './planningTurn.ts'
import {
    markSiteDeleted,
    selectSite,
    selectSiteOverviews,
    selectSiteOwner,
    selectSites,
    upsertSite,
} from './queries.ts'

export function listSites(db: Db, orgId: string): Promise<Site[]> {
    return selectSites(db, orgId)
}

export async function listSiteOverviews(
    db: Db,
    orgId: string,
    now: number,
): Promise<SiteOverview[]> {
    const sites = await selectSiteOverviews(db, orgId)
    return sites.map((site) => ({
        ...site,
        today: toSiteDate(site.timeZone, now),
    }))
}

export async function getSite(
    db: Db,
    orgId: string,
    siteId: string,
): Promise<Site> {
    return orNotFound(await selectSite(db, orgId, siteId))
}

export async function listCheckpoints(
    db: Db,
    orgId: string,
    siteId: string,
): Promise<Checkpoint[]> {
    await getSite(db, orgId, siteId)
    return selectCheckpoints(db, siteId)
}

/** The live checkpoint that a tag belongs to, if any. */
export async function findCheckpointByTag(
    db: Db,
    orgId: string,
    uid: string,
): Promise<TaggedCheckpoint | null> {
    return (await selectCheckpointWithTag(db, orgId, uid)) ?? null
}

export function saveSite(
    context: Context,
    admin: Member,
    target: SaveTarget,
    draft: SiteDraft,
): Promise<Site> {
    return withPlanningLock(context, admin, async (db, now) => {
        const id = await claimTargetId(db, admin, 'sites', target)
        const stored = await selectSiteOwner(db, id)
        requireWritable(admin, target, stored)
        const timeZone = parseTimeZone(draft.timeZone)
        if (!timeZone)
            throw new HttpError(400, 'unknownTimeZone', {}, 'timeZone')

        const site = { ...draft, id, timeZone }
        await upsertSite(db, admin.orgId, site)
        if (stored && stored.timeZone !== timeZone)
            await reissuePlansAtSite(db, site.id, now)
        return site
    })
}

export function deleteSite(
    context: Context,
    admin: Member,
    siteId: string,
): Promise<void> {
    return withPlanningLock(context, admin, async (db, now) => {
        await getSite(db, admin.orgId, siteId)
        await deletePlansAtSite(db, siteId, now)
        await markSiteDeleted(db, siteId, new Date(now))
    })
}
