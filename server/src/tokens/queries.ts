import { type Insertable, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { type ValidToken, validTokens } from '../db/sql/tokens.ts'
import type { Tables } from '../db/tables.ts'
import type { Revocation } from '../platform/events.ts'

export async function insertToken(
    db: Db,
    token: Insertable<Tables['tokens']>,
): Promise<void> {
    await db.insertInto('tokens').values(token).execute()
}

export function selectValidTokens(
    db: Db,
    hashes: readonly Buffer[],
    now: Date,
): Promise<ValidToken[]> {
    return validTokens(db, now)
        .where('hash', '=', sql<Buffer>`any(${hashes})`)
        .execute()
}

/** A token that is locked is being renewed or revoked by someone else. Waiting for it could deadlock. */
export async function extendTokens(
    db: Db,
    hashes: readonly Buffer[],
    expiresAt: Date,
): Promise<void> {
    const unlocked = db
        .selectFrom('tokens')
        .select('hash')
        .where('hash', 'in', hashes)
        .forUpdate()
        .skipLocked()
    await db
        .updateTable('tokens')
        .set({ expires_at: expiresAt })
        .where('hash', 'in', unlocked)
        .execute()
}

export async function deleteTokens(
    db: Db,
    revocation: Revocation,
): Promise<void> {
    await db
        .deleteFrom('tokens')
        .where((where) => {
            if ('tokenHash' in revocation)
                return where(
                    'hash',
                    '=',
                    Buffer.from(revocation.tokenHash, 'hex'),
                )
            if ('userId' in revocation)
                return where('user_id', '=', revocation.userId)
            return where(
                'user_id',
                'in',
                where
                    .selectFrom('users')
                    .select('id')
                    .where('org_id', '=', revocation.orgId),
            )
        })
        .execute()
}

export async function updateTokensWithoutUser(
    db: Db,
    email: string,
    userId: string,
    now: Date,
): Promise<boolean> {
    const { numUpdatedRows } = await db
        .updateTable('tokens')
        .set({ user_id: userId })
        .where('email', '=', email)
        .where('user_id', 'is', null)
        .where('expires_at', '>', now)
        .executeTakeFirst()
    return numUpdatedRows > 0
}

/** Records a user's first sign-in. */
export async function markJoined(db: Db, id: string, at: Date): Promise<void> {
    await db
        .updateTable('users')
        .set({ joined_at: at })
        .where('id', '=', id)
        .where('joined_at', 'is', null)
        .execute()
}
