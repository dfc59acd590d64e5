import type {
    Checkpoint,
    CheckpointDraft,
} from '@wardline/domain/sites/schemas'
import type { Member } from '../auth/admit.ts'
import { requirePhoto } from '../photos/operations.ts'
import { reissuePlansThrough } from '../plans/generation.ts'
import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import { orNotFound, Refusal } from '../platform/httpError.ts'
import {
    insertRevision,
    markCheckpointDeleted,
    selectCheckpointOwner,
} from './checkpointQueries.ts'
import { checkpointWithTag, requireSite } from './operations.ts'
import {
    idToSave,
    inPlanningTurn,
    requireWritable,
    type SaveTarget,
} from './planningTurn.ts'

async function requireFreeTag(
    db: Db,
    orgId: string,
    { id, nfcUid }: Checkpoint,
): Promise<void> {
    const holder =
        nfcUid === null ? null : await checkpointWithTag(db, orgId, nfcUid)
    if (holder && holder.id !== id)
        throw new Refusal(
            409,
            'tagInUse',
            { checkpoint: holder.name, site: holder.siteName },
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
    return inPlanningTurn(context, admin, async (db, now) => {
        const id = await idToSave(db, admin, 'checkpoints', target)
        const stored = await selectCheckpointOwner(db, id)
        requireWritable(admin, target, stored)
        if (target.siteId) await requireSite(db, orgId, target.siteId)
        const siteId = orNotFound(stored?.siteId ?? target.siteId)
        const refPhotoId =
            draft.refPhotoId &&
            (await requirePhoto(db, admin, draft.refPhotoId, null))
        const checkpoint = { ...draft, id, refPhotoId }
        await requireFreeTag(db, orgId, checkpoint)

        await insertRevision(db, { orgId, siteId }, checkpoint, new Date(now))
        if (stored)
            await reissuePlansThrough(db, { id, siteId, deleted: false }, now)
        return checkpoint
    })
}

export function deleteCheckpoint(
    context: Context,
    admin: Member,
    id: string,
): Promise<void> {
    return inPlanningTurn(context, admin, async (db, now) => {
        const { siteId } = orNotFound(
            await markCheckpointDeleted(db, admin.orgId, id, new Date(now)),
        )
        await reissuePlansThrough(db, { id, siteId, deleted: true }, now)
    })
}
