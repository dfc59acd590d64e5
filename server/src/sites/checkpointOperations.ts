import type { Edit } from '@wardline/domain/api/edits'
import {
    type Checkpoint,
    type CheckpointDraft,
    checkpointDraft,
} from '@wardline/domain/sites/schemas'
import {
    claimTargetId,
    requireWritable,
    type SaveTarget,
} from '../access/saveOperations.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import { requirePhoto } from '../photos/operations.ts'
import { applyEdit } from '../platform/applyEdit.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import {
    insertRevision,
    markCheckpointDeleted,
    selectCheckpoint,
    selectCheckpointOwner,
    selectCheckpoints,
    selectCheckpointWithTag,
    type TaggedCheckpoint,
} from './checkpointQueries.ts'
import { getSite } from './operations.ts'

export async function listCheckpoints(
    db: Db,
    orgId: string,
    siteId: string,
): Promise<Checkpoint[]> {
    await getSite(db, orgId, siteId)
    return selectCheckpoints(db, siteId)
}

/** The undeleted checkpoint that a tag belongs to, if any. */
export async function findCheckpointByTag(
    db: Db,
    orgId: string,
    uid: string,
): Promise<TaggedCheckpoint | null> {
    return (await selectCheckpointWithTag(db, orgId, uid)) ?? null
}

async function requireFreeTag(
    db: Db,
    orgId: string,
    { id, nfcUid }: Checkpoint,
): Promise<void> {
    const owner =
        nfcUid === null ? null : await findCheckpointByTag(db, orgId, nfcUid)
    if (owner && owner.id !== id)
        throw new HttpError(
            409,
            'tagInUse',
            { checkpoint: owner.name, site: owner.siteName },
            'nfcUid',
        )
}

/** A new checkpoint names its site. A stored one stays where it is. */
export interface CheckpointTarget extends SaveTarget {
    readonly siteId?: string
}

export async function storeCheckpoint(
    db: Db,
    admin: Member,
    target: CheckpointTarget,
    edit: Edit<CheckpointDraft>,
    now: number,
): Promise<{ checkpoint: Checkpoint; siteId: string; isNew: boolean }> {
    const { orgId } = admin
    const id = await claimTargetId(db, admin, 'checkpoints', target)
    const owner = await selectCheckpointOwner(db, id)
    requireWritable(admin, target, owner)
    if (target.siteId) await getSite(db, orgId, target.siteId)
    const siteId = orNotFound(owner?.siteId ?? target.siteId)
    const stored = await selectCheckpoint(db, id)
    const draft = checkpointDraft.parse(applyEdit(stored ?? {}, edit))
    const refPhotoId =
        draft.refPhotoId &&
        (await requirePhoto(db, admin, draft.refPhotoId, null))
    const checkpoint = { ...draft, id, refPhotoId }
    await requireFreeTag(db, orgId, checkpoint)

    await insertRevision(db, { orgId, siteId }, checkpoint, new Date(now))
    return { checkpoint, siteId, isNew: !stored }
}

export async function removeCheckpoint(
    db: Db,
    orgId: string,
    id: string,
    now: number,
): Promise<{ siteId: string }> {
    return orNotFound(await markCheckpointDeleted(db, orgId, id, new Date(now)))
}
