import { randomUUID } from 'node:crypto'
import { claimId } from '../db/clientIds.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import { HttpError } from '../platform/httpError.ts'

/** The owner of a stored site, checkpoint or plan, and whether it was deleted. */
export interface Ownership {
    readonly orgId: string
    readonly deletedAt: Date | null
}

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
