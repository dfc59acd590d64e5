import type { Account } from '@wardline/domain/accounts/schemas'
import type { SignInResult } from '@wardline/domain/accounts/signInApi'
import type { Db } from '../db/database.ts'
import type { Identity } from '../db/tables/tokens.ts'
import { getOrganisation } from '../organisations/operations.ts'
import type { Context } from '../platform/context.ts'
import { orNotFound } from '../platform/httpError.ts'
import { findIdentity, issueToken } from '../tokens/operations.ts'
import { getUser, lockUserByEmail } from '../users/operations.ts'
import { deleteExpired } from './queries.ts'

const CLEAR_BATCH_SIZE = 500

export async function getAccount(
    db: Db,
    { email, member }: Identity,
): Promise<Account> {
    return {
        email,
        membership: member && {
            user: await getUser(db, member.id),
            organisation: await getOrganisation(db, member.orgId),
        },
    }
}

/** Signs in someone who has just proved that this address is theirs. */
export async function signIn(
    db: Db,
    email: string,
    now: number,
): Promise<SignInResult> {
    const userId = await lockUserByEmail(db, email)
    const token = await issueToken(db, { email, userId }, now)
    return {
        token,
        account: await getAccount(
            db,
            orNotFound(await findIdentity(db, token, now)),
        ),
    }
}

export function clearExpired({ db }: Context, now: number): Promise<number> {
    return deleteExpired(db, new Date(now), CLEAR_BATCH_SIZE)
}
