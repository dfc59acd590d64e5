import type { Site, SiteOverview } from '@wardline/domain/sites/schemas'
import { type SelectQueryBuilder, sql } from 'kysely'
import type { Ownership } from '../access/saveOperations.ts'
import type { Db } from '../db/database.ts'
import type { Tables } from '../db/tables.ts'

function activeSites(
    db: Db,
    orgId: string,
): SelectQueryBuilder<Tables, 'sites', Site> {
    return db
        .selectFrom('sites')
        .select([
            'id',
            'name',
            'lat',
            'lng',
            'time_zone as timeZone',
            'address',
            'instructions',
            'contacts',
        ])
        .where('org_id', '=', orgId)
        .where('deleted_at', 'is', null)
        .orderBy(sql`lower(name)`)
        .orderBy('id')
}

export function selectSites(db: Db, orgId: string): Promise<Site[]> {
    return activeSites(db, orgId).execute()
}

export function selectSiteOverviews(
    db: Db,
    orgId: string,
): Promise<Omit<SiteOverview, 'today'>[]> {
    return activeSites(db, orgId)
        .select(
            sql<number>`(
                select count(*) from checkpoints where site_id = sites.id and checkpoints.deleted_at is null
            )`.as('checkpointCount'),
        )
        .execute()
}

export function selectSite(
    db: Db,
    orgId: string,
    siteId: string,
): Promise<Site | undefined> {
    return activeSites(db, orgId).where('id', '=', siteId).executeTakeFirst()
}

export function selectSiteOwner(
    db: Db,
    siteId: string,
): Promise<Ownership | undefined> {
    return db
        .selectFrom('sites')
        .select(['org_id as orgId', 'deleted_at as deletedAt'])
        .where('id', '=', siteId)
        .executeTakeFirst()
}

export async function upsertSite(
    db: Db,
    orgId: string,
    { id, timeZone, ...rest }: Site,
): Promise<void> {
    const columns = { ...rest, time_zone: timeZone }
    await db
        .insertInto('sites')
        .values({ ...columns, id, org_id: orgId })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
        .execute()
}

/** Its checkpoints go with it, which frees their tags. */
export async function markSiteDeleted(
    db: Db,
    siteId: string,
    now: Date,
): Promise<void> {
    await db
        .updateTable('sites')
        .set({ deleted_at: now })
        .where('id', '=', siteId)
        .execute()
    await db
        .updateTable('checkpoints')
        .set({ deleted_at: now })
        .where('site_id', '=', siteId)
        .where('deleted_at', 'is', null)
        .execute()
}
