import { randomUUID } from 'node:crypto'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import type { SelectQueryBuilder } from 'kysely'
import type { Ownership } from '../access/saveOperations.ts'
import type { Db } from '../db/database.ts'
import type { Tables } from '../db/tables.ts'

export interface TaggedCheckpoint {
    readonly id: string
    readonly name: string
    readonly siteId: string
    readonly siteName: string
}

function activeCheckpoints(
    db: Db,
): SelectQueryBuilder<
    Tables & { revision: Tables['checkpoint_revisions'] },
    'checkpoints' | 'revision',
    Checkpoint
> {
    return db
        .selectFrom('checkpoints')
        .innerJoin(
            'checkpoint_revisions as revision',
            'revision.id',
            'checkpoints.revision_id',
        )
        .select([
            'checkpoints.id',
            'revision.name',
            'revision.nfc_uid as nfcUid',
            'revision.ref_photo_id as refPhotoId',
            'revision.lat',
            'revision.lng',
            'revision.radius_m as radiusM',
            'revision.methods',
        ])
        .where('checkpoints.deleted_at', 'is', null)
}

export function selectCheckpoints(
    db: Db,
    siteId: string,
): Promise<Checkpoint[]> {
    return activeCheckpoints(db)
        .where('checkpoints.site_id', '=', siteId)
        .orderBy('checkpoints.serial')
        .execute()
}

export function selectCheckpoint(
    db: Db,
    checkpointId: string,
): Promise<Checkpoint | undefined> {
    return activeCheckpoints(db)
        .where('checkpoints.id', '=', checkpointId)
        .executeTakeFirst()
}

export function selectCheckpointWithTag(
    db: Db,
    orgId: string,
    uid: string,
): Promise<TaggedCheckpoint | undefined> {
    return db
        .selectFrom('checkpoints')
        .innerJoin(
            'checkpoint_revisions as revision',
            'revision.id',
            'checkpoints.revision_id',
        )
        .innerJoin('sites', 'sites.id', 'checkpoints.site_id')
        .select([
            'checkpoints.id',
            'revision.name',
            'sites.id as siteId',
            'sites.name as siteName',
        ])
        .where('checkpoints.org_id', '=', orgId)
        .where('checkpoints.nfc_uid', '=', uid)
        .where('checkpoints.deleted_at', 'is', null)
        .executeTakeFirst()
}

export function selectCheckpointOwner(
    db: Db,
    checkpointId: string,
): Promise<(Ownership & { siteId: string }) | undefined> {
    return db
        .selectFrom('checkpoints')
        .select([
            'org_id as orgId',
            'deleted_at as deletedAt',
            'site_id as siteId',
        ])
        .where('id', '=', checkpointId)
        .executeTakeFirst()
}

/** Adds a revision, and points the checkpoint at it. */
export async function insertRevision(
    db: Db,
    { orgId, siteId }: { orgId: string; siteId: string },
    checkpoint: Checkpoint,
    now: Date,
): Promise<void> {
    const current = { revision_id: randomUUID(), nfc_uid: checkpoint.nfcUid }
    await db
        .insertInto('checkpoints')
        .values({
            ...current,
            id: checkpoint.id,
            org_id: orgId,
            site_id: siteId,
        })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(current))
        .execute()
    await db
        .insertInto('checkpoint_revisions')
        .values({
            id: current.revision_id,
            checkpoint_id: checkpoint.id,
            name: checkpoint.name,
            nfc_uid: checkpoint.nfcUid,
            ref_photo_id: checkpoint.refPhotoId,
            lat: checkpoint.lat,
            lng: checkpoint.lng,
            radius_m: checkpoint.radiusM,
            methods: checkpoint.methods,
            created_at: now,
        })
        .execute()
}

export function markCheckpointDeleted(
    db: Db,
    orgId: string,
    checkpointId: string,
    now: Date,
): Promise<{ siteId: string } | undefined> {
    return db
        .updateTable('checkpoints')
        .set({ deleted_at: now })
        .where('org_id', '=', orgId)
        .where('id', '=', checkpointId)
        .where('deleted_at', 'is', null)
        .returning('site_id as siteId')
        .executeTakeFirst()
}
