import { randomUUID } from 'node:crypto'
import type { Member } from '../auth/admit.ts'
import { claimId } from '../platform/clientIds.ts'
import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import { HttpError } from '../platform/httpError.ts'
import { lockPlanning, type Ownership } from './queries.ts'

/** The record that a save writes. A create that is sent again finds its record there, and changes it. */
export interface SaveTarget {
    readonly id: string
    readonly mayBeNew: boolean
}

export function newRecord(clientId: string = randomUUID()): SaveTarget {
    return { id: clientId, mayBeNew: true }
}

export function existingRecord(id: string): SaveTarget {
    return { id, mayBeNew: false }
}

/** Sites, checkpoints and plans are the organisation's, so any of its admins can repeat a create. */
export async function claimTargetId(
    db: Db,
    { orgId }: Member,
    kind: 'sites' | 'checkpoints' | 'plans',
    { id, mayBeNew }: SaveTarget,
): Promise<string> {
    return mayBeNew ? (await claimId(db, orgId, kind, id)).id : id
}

export function requireWritable(
    admin: Member,
    target: SaveTarget,
    stored: Ownership | undefined,
): void {
    const writable = stored
        ? stored.orgId === admin.orgId && !stored.deletedAt
        : target.mayBeNew
    if (!writable) throw new HttpError(404, 'notFound')
}

/**
 * One transaction in which nobody else changes the organisation's sites, checkpoints or plans.
 * A plan can then never be saved with a checkpoint that is being deleted, nor one tag be registered twice.
 */
export function withPlanningLock<Result>(
    { db, clock }: Context,
    admin: Member,
    work: (trx: Db, now: number) => Promise<Result>,
): Promise<Result> {
    return db.transaction().execute(async (trx) => {
        await lockPlanning(trx, admin.orgId)
        return work(trx, clock.now())
    })
}
