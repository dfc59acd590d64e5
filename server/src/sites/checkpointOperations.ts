import type {
    Checkpoint,
    CheckpointDraft,
} from '@wardline/domain/sites/schemas'
import type { Member } from '../auth/admit.ts'
import { requirePhoto } from '../photos/operations.ts'
import { reissuePlansWithCheckpoint } from '../plans/generation.ts'
import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import { orNotFound, HttpError } from '../platform/httpError.ts'
import {
    insertRevision,
    markCheckpointDeleted,
    selectCheckpointOwner,
} from './checkpointQueries.ts'
import { findCheckpointByTag, getSite } from './operations.ts'
import {
    claimTargetId,
    withPlanningLock,
    requireWritable,
    type SaveTarget,
} from './planningTurn.ts'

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
export function saveCheckpoint(
    context: Context,
    admin: Member,
    target: SaveTarget & { readonly siteId?: string },
    draft: CheckpointDraft,
): Promise<Checkpoint> {
    const { orgId } = admin
    return withPlanningLock(context, admin, async (db, now) => {
        const id = await claimTargetId(db, admin, 'checkpoints', target)
        const stored = await selectCheckpointOwner(db, id)
        requireWritable(admin, target, stored)
        if (target.siteId) await getSite(db, orgId, target.siteId)
        const siteId = orNotFound(stored?.siteId ?? target.siteId)
        const refPhotoId =
            draft.refPhotoId &&
            (await requirePhoto(db, admin, draft.refPhotoId, null))
        const checkpoint = { ...draft, id, refPhotoId }
        await requireFreeTag(db, orgId, checkpoint)

        await insertRevision(db, { orgId, siteId }, checkpoint, new Date(now))
        if (stored)
            await reissuePlansWithCheckpoint(
                db,
                { id, siteId, deleted: false },
                now,
            )
        return checkpoint
    })
}

export function deleteCheckpoint(
    context: Context,
    admin: Member,
    id: string,
): Promise<void> {
    return withPlanningLock(context, admin, async (db, now) => {
        const { siteId } = orNotFound(
            await markCheckpointDeleted(db, admin.orgId, id, new Date(now)),
        )
        await reissuePlansWithCheckpoint(db, { id, siteId, deleted: true }, now)
    })
}
