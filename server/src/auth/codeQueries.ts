import { SIGN_IN_CODE } from '@wardline/domain/accounts/signInApi'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'

export interface HashedCode {
    readonly email: string
    readonly salt: Buffer
    readonly hash: Buffer
}

/** Locks an address's codes in one order, so that tries which arrive together cannot deadlock. */
function isCodeOf(email: string): RawBuilder<boolean> {
    return sql`email = ${email} and hash = any(array(
        select hash from sign_in_codes where email = ${email} order by hash for update
    ))`
}

function isUsable(now: Date): RawBuilder<boolean> {
    return sql`tries < ${SIGN_IN_CODE.tries} and expires_at > ${now}`
}

/** It shares the tries of the address's other usable codes. */
export async function insertCode(
    db: Db,
    code: HashedCode,
    now: Date,
    expiresAt: Date,
): Promise<void> {
    const tries = sql<number>`(
        select coalesce(max(tries), 0) from sign_in_codes where email = ${code.email} and ${isUsable(now)}
    )`
    await db
        .insertInto('sign_in_codes')
        .values({ ...code, tries, expires_at: expiresAt })
        .execute()
}

/** The try is counted before the codes are compared, so guesses sent together get no more than their share. */
export function countTry(
    db: Db,
    email: string,
    now: Date,
): Promise<(HashedCode & { tries: number })[]> {
    return db
        .updateTable('sign_in_codes')
        .set((row) => ({ tries: row('tries', '+', 1) }))
        .where(isCodeOf(email))
        .where(isUsable(now))
        .returning(['email', 'salt', 'hash', 'tries'])
        .execute()
}

/** Deletes all the codes of its address. False where this one had gone already. */
export async function deleteCodes(
    db: Db,
    { email, hash }: HashedCode,
): Promise<boolean> {
    const deleted = await db
        .deleteFrom('sign_in_codes')
        .where(isCodeOf(email))
        .returning('hash')
        .execute()
    return deleted.some((code) => code.hash.equals(hash))
}
