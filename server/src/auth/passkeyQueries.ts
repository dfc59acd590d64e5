import type { Passkey } from '@wardline/domain/accounts/passkeysApi'
import type { Insertable, Selectable } from 'kysely'
import type { Db } from '../db/database.ts'
import type { Tables } from '../db/tables.ts'

export type PasskeyRow = Selectable<Tables['passkeys']>

export function toPasskey(row: PasskeyRow): Passkey {
    return {
        id: row.id,
        name: row.name,
        createdAt: row.created_at.getTime(),
        usedAt: row.used_at?.getTime() ?? null,
    }
}

export function selectPasskeys(db: Db, userId: string): Promise<PasskeyRow[]> {
    return db
        .selectFrom('passkeys')
        .selectAll()
        .where('user_id', '=', userId)
        .orderBy('created_at')
        .execute()
}

export function selectByCredential(
    db: Db,
    credentialId: string,
): Promise<(PasskeyRow & { email: string }) | undefined> {
    return db
        .selectFrom('passkeys')
        .innerJoin('users', 'users.id', 'passkeys.user_id')
        .selectAll('passkeys')
        .select('email')
        .where('credential_id', '=', credentialId)
        .executeTakeFirst()
}

/** Gives nothing where the credential is kept already, for anyone. */
export function insertPasskey(
    db: Db,
    row: Insertable<Tables['passkeys']>,
): Promise<PasskeyRow | undefined> {
    return db
        .insertInto('passkeys')
        .values(row)
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst()
}

export async function markPasskeyUsed(
    db: Db,
    id: string,
    counter: number,
    at: Date,
): Promise<void> {
    await db
        .updateTable('passkeys')
        .set({ counter, used_at: at })
        .where('id', '=', id)
        .execute()
}

export function deletePasskeys(
    db: Db,
    filter: { user_id: string; id?: string },
): Promise<{ id: string }[]> {
    return db
        .deleteFrom('passkeys')
        .where((where) => where.and(filter))
        .returning('id')
        .execute()
}

export async function insertChallenge(
    db: Db,
    challenge: string,
    userId: string | null,
    expiresAt: Date,
): Promise<void> {
    await db
        .insertInto('passkey_challenges')
        .values({ challenge, user_id: userId, expires_at: expiresAt })
        .execute()
}

/** Whether this challenge was waiting for this user, or for a sign-in. It is good once. */
export async function consumeChallenge(
    db: Db,
    challenge: string,
    userId: string | null,
    now: Date,
): Promise<boolean> {
    const { numDeletedRows } = await db
        .deleteFrom('passkey_challenges')
        .where('challenge', '=', challenge)
        .where('user_id', 'is not distinct from', userId)
        .where('expires_at', '>', now)
        .executeTakeFirst()
    return numDeletedRows > 0
}
