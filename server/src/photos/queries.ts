import { type Selectable, sql } from 'kysely'
import { claimIdSql } from '../db/clientIds.ts'
import type { Db } from '../db/database.ts'
import { defaultTimeZone } from '../db/sql/organisations.ts'
import type { Tables } from '../db/tables.ts'

type PhotoTable = Tables['photos']
export type PhotoOrigin = Pick<PhotoTable, 'id' | 'user_id' | 'thread_id'>

/** False where its uploader has stored one under this id already. */
export async function insertPhoto(
    db: Db,
    clientId: string,
    photo: Omit<PhotoTable, 'id'>,
): Promise<boolean> {
    const id = sql<string>`(select id from ${claimIdSql(photo.user_id, 'photos', clientId)})`
    const row = await db
        .insertInto('photos')
        .values({ ...photo, id })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst()
    return row !== undefined
}

export function selectOrigin(
    db: Db,
    orgId: string,
    photoId: string,
): Promise<PhotoOrigin | undefined> {
    return db
        .selectFrom('photos')
        .select(['id', 'user_id', 'thread_id'])
        .where('id', '=', photoId)
        .where('org_id', '=', orgId)
        .executeTakeFirst()
}

/** With the time zone of its round, emergency or checkpoint, or else its organisation's default. */
export function selectPhoto(
    db: Db,
    photoId: string,
): Promise<Selectable<PhotoTable> & { timeZone: string }> {
    const timeZone = sql<string>`coalesce(
        (select time_zone from rounds where id = photos.thread_id),
        (select time_zone from alerts where id = photos.thread_id and site_id is not null),
        (select time_zone from checkpoint_revisions join checkpoints on checkpoints.id = checkpoint_id
            join sites on sites.id = site_id where ref_photo_id = photos.id limit 1),
        ${defaultTimeZone(sql.ref('photos.org_id'))})`
    return db
        .selectFrom('photos')
        .selectAll()
        .select(timeZone.as('timeZone'))
        .where('id', '=', photoId)
        .executeTakeFirstOrThrow()
}

/** Whether this is the reference photo of a checkpoint on a round that went to the patroller's phone. */
export async function isReferencePhotoFor(
    db: Db,
    userId: string,
    photoId: string,
): Promise<boolean> {
    const { rows } = await sql`
        select from checkpoint_revisions revision
            join itineraries on revision_ids @> array[revision.id]
        where ref_photo_id = ${photoId}
            and exists (select from issued_rounds where user_id = ${userId} and itinerary_id = itineraries.id)
        limit 1
    `.execute(db)
    return rows.length > 0
}

export async function isEvidenceOn(
    db: Db,
    roundId: string,
    photoId: string,
): Promise<boolean> {
    const { rows } = await sql`
        select from attempts where round_id = ${roundId} and photo_id = ${photoId}
        union all
        select from occurrences where round_id = ${roundId} and ${photoId} = any(photo_ids) and deleted_at is null
    `.execute(db)
    return rows.length > 0
}

export async function isUnusedProof(
    db: Db,
    origin: PhotoOrigin,
    takenSince: Date,
): Promise<boolean> {
    const row = await db
        .selectFrom('photos')
        .select('id')
        .where((eb) => eb.and(origin))
        .where('at', '>=', takenSince)
        .where(
            sql<boolean>`not exists (select from attempts where photo_id = photos.id and outcome = 'verified')`,
        )
        .executeTakeFirst()
    return row !== undefined
}
