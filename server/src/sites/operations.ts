import type { Edit } from '@wardline/domain/api/edits'
import {
    type Site,
    type SiteDraft,
    siteDraft,
    type SiteOverview,
} from '@wardline/domain/sites/schemas'
import { parseTimeZone } from '@wardline/domain/sites/timeZoneNames'
import { toSiteDate } from '@wardline/domain/time/zones'
import {
    claimTargetId,
    requireWritable,
    type SaveTarget,
} from '../access/saveOperations.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import { applyEdit } from '../platform/applyEdit.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { withCheckedNumber } from '../platform/phoneNumbers.ts'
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

export async function storeSite(
    db: Db,
    admin: Member,
    target: SaveTarget,
    edit: Edit<SiteDraft>,
): Promise<{ site: Site; timeZoneChanged: boolean }> {
    const id = await claimTargetId(db, admin, 'sites', target)
    requireWritable(admin, target, await selectSiteOwner(db, id))
    const stored = await selectSite(db, admin.orgId, id)
    const contacts = edit.contacts?.map((contact) =>
        withCheckedNumber(contact, 'number', 'contacts'),
    )
    const draft = siteDraft.parse(
        applyEdit(stored ?? {}, { ...edit, ...(contacts && { contacts }) }),
    )
    const timeZone = parseTimeZone(draft.timeZone)
    if (!timeZone) throw new HttpError(400, 'unknownTimeZone', {}, 'timeZone')

    const site = { ...draft, id, timeZone }
    await upsertSite(db, admin.orgId, site)
    return {
        site,
        timeZoneChanged: stored !== undefined && stored.timeZone !== timeZone,
    }
}

export function removeSite(db: Db, siteId: string, now: number): Promise<void> {
    return markSiteDeleted(db, siteId, new Date(now))
}
