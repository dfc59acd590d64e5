import type { Db } from '../db/database.ts'

export interface HashedCode {
    readonly email: string
    readonly salt: Buffer
    readonly hash: Buffer
}

export async function replaceCode(
    db: Db,
    code: HashedCode,
    expiresAt: Date,
): Promise<void> {
    const row = { ...code, tries: 0, expires_at: expiresAt }
    await db
        .insertInto('sign_in_codes')
        .values(row)
        .onConflict((conflict) => conflict.column('email').doUpdateSet(row))
        .execute()
}

/** The try is counted before the code is compared, so guesses sent together get no more than their share. */
export function countTry(
    db: Db,
    email: string,
    maxTries: number,
    now: Date,
): Promise<(HashedCode & { tries: number }) | undefined> {
    return db
        .updateTable('sign_in_codes')
        .set((row) => ({ tries: row('tries', '+', 1) }))
        .where('email', '=', email)
        .where('tries', '<', maxTries)
        .where('expires_at', '>', now)
        .returning(['email', 'salt', 'hash', 'tries'])
        .executeTakeFirst()
}

/** False where it was used or replaced meanwhile. */
export async function deleteCode(
    db: Db,
    { email, hash }: HashedCode,
): Promise<boolean> {
    const { numDeletedRows } = await db
        .deleteFrom('sign_in_codes')
        .where('email', '=', email)
        .where('hash', '=', hash)
        .executeTakeFirst()
    return numDeletedRows > 0
}
