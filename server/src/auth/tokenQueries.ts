import type { Insertable } from 'kysely'
import { jsonObjectFrom } from 'kysely/helpers/postgres'
import type { Revocation } from '../live/announce.ts'
import type { Db } from '../platform/database.ts'
import type { Bearer } from './admit.ts'
import type { AccountTables } from './tables.ts'

export async function insertToken(
    db: Db,
    token: Insertable<AccountTables['tokens']>,
): Promise<void> {
    await db.insertInto('tokens').values(token).execute()
}

export function selectLiveToken(
    db: Db,
    hash: Buffer,
    now: Date,
): Promise<(Bearer & { expiresAt: Date }) | undefined> {
    return db
        .selectFrom('tokens')
        .select((from) => [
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
        .where('hash', '=', hash)
        .where('expires_at', '>', now)
        .executeTakeFirst()
}

export async function extendToken(
    db: Db,
    hash: Buffer,
    until: Date,
): Promise<void> {
    await db
        .updateTable('tokens')
        .set({ expires_at: until })
        .where('hash', '=', hash)
        .execute()
}

export async function deleteTokens(db: Db, whose: Revocation): Promise<void> {
    await db
        .deleteFrom('tokens')
        .where((where) => {
            if ('tokenHash' in whose)
                return where('hash', '=', Buffer.from(whose.tokenHash, 'hex'))
            if ('userId' in whose) return where('user_id', '=', whose.userId)
            return where(
                'user_id',
                'in',
                where
                    .selectFrom('users')
                    .select('id')
                    .where('org_id', '=', whose.orgId),
            )
        })
        .execute()
}

export async function bindLooseTokens(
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
