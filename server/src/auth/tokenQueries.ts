import {
    type Expression,
    type Insertable,
    type SelectQueryBuilder,
    sql,
} from 'kysely'
import { jsonObjectFrom } from 'kysely/helpers/postgres'
import type { Revocation } from '../live/announce.ts'
import type { Db } from '../db/database.ts'
import type { Tables } from '../platform/tables.ts'
import type { Identity } from './admit.ts'
import type { AccountTables } from './tables.ts'

export async function insertToken(
    db: Db,
    token: Insertable<AccountTables['tokens']>,
): Promise<void> {
    await db.insertInto('tokens').values(token).execute()
}

export interface ValidToken extends Identity {
    readonly hash: Buffer
    readonly expiresAt: Date
}

type TokenQuery = SelectQueryBuilder<Tables, 'tokens', ValidToken>

function validTokens(db: Db, now: Date | Expression<Date>): TokenQuery {
    return db
        .selectFrom('tokens')
        .select((from) => [
            'hash',
            'email',
            'expires_at as expiresAt',
            jsonObjectFrom(
                from
                    .selectFrom('users')
                    .innerJoin(
                        'organisations',
                        'organisations.id',
                        'users.org_id',
                    )
                    .select([
                        'users.id',
                        'org_id as orgId',
                        'display_name as name',
                        'role',
                    ])
                    .whereRef('users.id', '=', 'tokens.user_id')
                    .where('users.active', '=', true)
                    .where('organisations.active', '=', true),
            ).as('member'),
        ])
        .where('expires_at', '>', now)
}

/** Not yet run, so that an SOS can look its sender up within its own statement. */
export function liveToken(
    db: Db,
    hash: Buffer | Expression<Buffer>,
    now: Date | Expression<Date>,
): TokenQuery {
    return validTokens(db, now).where('hash', '=', hash)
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
