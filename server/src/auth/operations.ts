import type { Account } from '@wardline/domain/accounts/schemas'
import type { SignInResult } from '@wardline/domain/accounts/signInApi'
import { organisationById } from '../organisations/operations.ts'
import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import { orNotFound } from '../platform/httpError.ts'
import { holderOfAddress, userById } from '../users/operations.ts'
import type { Bearer } from './admit.ts'
import { deleteExpired } from './expiryQueries.ts'
import {
    bearerOf,
    hashOfToken,
    issueToken,
    revokeTokens,
} from '../tokens/operations.ts'

const CLEARED_AT_ONCE = 500

export async function accountOf(
    db: Db,
    { email, member }: Bearer,
): Promise<Account> {
    return {
        email,
        membership: member && {
            user: await userById(db, member.id),
            organisation: await organisationById(db, member.orgId),
        },
    }
}

/** Signs in someone who has just proved that this address is theirs. */
export async function signIn(
    db: Db,
    email: string,
    now: number,
): Promise<SignInResult> {
    const userId = await holderOfAddress(db, email)
    const token = await issueToken(db, { email, userId }, now)
    return {
        token,
        account: await accountOf(
            db,
            orNotFound(await bearerOf(db, token, now)),
        ),
    }
}

export function signOut(pool: Db, token: string): Promise<void> {
    return pool
        .transaction()
        .execute((db) =>
            revokeTokens(db, { tokenHash: hashOfToken(token).toString('hex') }),
        )
}

export function clearExpired({ db }: Context, now: number): Promise<number> {
    return deleteExpired(db, new Date(now), CLEARED_AT_ONCE)
}
