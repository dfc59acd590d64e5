import { type Expression, type RawBuilder, sql } from 'kysely'
import type { Db } from './database.ts'
import type { Tables } from './tables.ts'

/** The table that a record goes in. One `clientId` can stand for one record of each kind. */
type Kind = keyof Tables
type Id = string | Expression<string>

export interface Claim {
    /** The id to store the record under. It is the `clientId` itself, unless someone else's record has that. */
    readonly id: string
    /** False where the owner has sent this `clientId` before. */
    readonly isNew: boolean
}

/** `claimId` as a row inside another statement. `isTaken` rules the `clientId` out for a reason of the caller's own. */
export function claimIdSql(
    ownerId: Id,
    kind: Kind,
    clientId: Id,
    isTaken: boolean | Expression<boolean> = false,
): RawBuilder<unknown> {
    return sql`claim_id(${ownerId}, ${kind}, ${clientId}, ${isTaken})`
}

/**
 * Turns an id that a client chose into one that is its owner's alone, so it can neither name nor block anyone else's
 * record. Call it in the transaction that stores the write: a refusal then leaves the `clientId` unused.
 */
export function claimId(
    db: Db,
    ownerId: string,
    kind: Kind,
    clientId: string,
    { isTaken = false } = {},
): Promise<Claim> {
    return db
        .selectFrom(
            claimIdSql(ownerId, kind, clientId, isTaken)
                .$castTo<{ id: string; is_new: boolean }>()
                .as('claim'),
        )
        .select(['id', 'is_new as isNew'])
        .executeTakeFirstOrThrow()
}

/** The record that the owner stored under this `clientId`. Any other id comes back as it is, so access is still to check. */
export async function resolveRecordId(
    db: Db,
    ownerId: string,
    kind: Kind,
    id: string,
): Promise<string> {
    const claimed = await db
        .selectFrom('client_ids')
        .select('record_id')
        .where((eb) => eb.and({ owner_id: ownerId, kind, client_id: id }))
        .executeTakeFirst()
    return claimed?.record_id ?? id
}
