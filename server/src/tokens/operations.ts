import { hash, randomBytes } from 'node:crypto'
import { DAY } from '@wardline/domain/time/units'
import type { TokenLookup } from '../access/roles.ts'
import type { Db } from '../db/database.ts'
import type { Identity } from '../db/tables/tokens.ts'
import type { Context } from '../platform/context.ts'
import { publishRevocation, type Revocation } from '../platform/events.ts'
import { groupCalls, type GroupDelays } from '../platform/groupCalls.ts'
import {
    deleteTokens,
    extendTokens,
    insertToken,
    markJoined,
    selectValidTokens,
    updateTokensWithoutUser,
} from './queries.ts'

const TOKEN_TTL = 30 * DAY
const RENEW_INTERVAL = DAY
const MAX_TOKENS_PER_LOOKUP = 200

export function hashToken(token: string): Buffer {
    return hash('sha256', token, 'buffer')
}

export async function issueToken(
    db: Db,
    owner: { email: string; userId: string | null },
    now: number,
): Promise<string> {
    const token = randomBytes(32).toString('base64url')
    await insertToken(db, {
        hash: hashToken(token),
        email: owner.email,
        user_id: owner.userId,
        issued_at: new Date(now),
        expires_at: new Date(now + TOKEN_TTL),
    })
    if (owner.userId !== null) await markJoined(db, owner.userId, new Date(now))
    return token
}

/** The owner of each of these tokens. Using one renews it, so none runs out mid-shift. */
async function findIdentities(
    db: Db,
    tokens: readonly string[],
    now: number,
): Promise<(Identity | null)[]> {
    const hashes = tokens.map(hashToken)
    const valid = await selectValidTokens(db, hashes, new Date(now))
    const toRenew = valid
        .filter(
            ({ expiresAt }) =>
                expiresAt.getTime() - now < TOKEN_TTL - RENEW_INTERVAL,
        )
        .map((row) => row.hash)
    if (toRenew.length > 0)
        await extendTokens(db, toRenew, new Date(now + TOKEN_TTL))
    const identities = new Map(
        valid.map((row) => [
            row.hash.toString('hex'),
            { email: row.email, member: row.member },
        ]),
    )
    return hashes.map(
        (digest) => identities.get(digest.toString('hex')) ?? null,
    )
}

export async function findIdentity(
    db: Db,
    token: string,
    now: number,
): Promise<Identity | null> {
    const [identity = null] = await findIdentities(db, [token], now)
    return identity
}

/** Unlike a use of the token, this does not renew it. */
export async function findIdentityByHash(
    db: Db,
    tokenHash: Buffer,
    now: number,
): Promise<Identity | null> {
    const [identity = null] = await selectValidTokens(
        db,
        [tokenHash],
        new Date(now),
    )
    return identity
}

/** `findIdentity` for callers that come by the thousand: those that come together share one query. */
export function createGroupedTokenLookup(
    { db, clock }: Context,
    delays?: GroupDelays,
): TokenLookup {
    return groupCalls({
        work: (tokens: string[]) => findIdentities(db, tokens, clock.now()),
        maxSize: MAX_TOKENS_PER_LOOKUP,
        ...delays,
    })
}

/** Ends sign-ins: their tokens stop working and their sockets close as the transaction commits. */
export async function revokeTokens(
    db: Db,
    revocation: Revocation,
): Promise<void> {
    await deleteTokens(db, revocation)
    await publishRevocation(db, revocation)
}

/** Someone who signed in before they had an account has proved their address already, and need not again. */
export async function linkTokensToUser(
    db: Db,
    { id, email }: { id: string; email: string },
    now: number,
): Promise<void> {
    if (await updateTokensWithoutUser(db, email, id, new Date(now)))
        await markJoined(db, id, new Date(now))
}
