import type { Expression, SelectQueryBuilder } from 'kysely'
import { jsonObjectFrom } from 'kysely/helpers/postgres'
import type { Db } from '../database.ts'
import type { Tables } from '../tables.ts'
import type { Identity } from '../tables/tokens.ts'
import { epochMs } from './json.ts'

export interface ValidToken extends Identity {
    readonly hash: Buffer
    readonly expiresAt: Date
}

type TokenQuery = SelectQueryBuilder<Tables, 'tokens', ValidToken>

export function validTokens(db: Db, now: Date | Expression<Date>): TokenQuery {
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
                        epochMs<number | null>('patroller_until').as(
                            'patrollerUntil',
                        ),
                    ])
                    .whereRef('users.id', '=', 'tokens.user_id')
                    .where('users.active', '=', true)
                    .where('organisations.active', '=', true),
            ).as('member'),
        ])
        .where('expires_at', '>', now)
}

/** Not yet run, so that an SOS can look its sender up within its own statement. */
export function validToken(
    db: Db,
    hash: Buffer | Expression<Buffer>,
    now: Date | Expression<Date>,
): TokenQuery {
    return validTokens(db, now).where('hash', '=', hash)
}
