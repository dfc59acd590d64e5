import { hash, randomBytes } from 'node:crypto'
import { DAY } from '@wardline/domain/time/units'
import { announceRevocation, type Revocation } from '../live/announce.ts'
import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import { inGroups } from '../platform/groups.ts'
import { noteSignIn } from '../users/operations.ts'
import type { Bearer, TokenLookUp } from '../auth/admit.ts'
import {
    bindLooseTokens,
    deleteTokens,
    extendTokens,
    insertToken,
    selectLiveTokens,
} from '../auth/tokenQueries.ts'

export { liveToken } from '../auth/tokenQueries.ts'

const TOKEN_LIFE = 30 * DAY
const RENEW_EVERY = DAY
const TOKENS_A_GROUP = 200

export function hashOfToken(token: string): Buffer {
    return hash('sha256', token, 'buffer')
}

export async function issueToken(
    db: Db,
    holder: { email: string; userId: string | null },
    now: number,
): Promise<string> {
    const token = randomBytes(32).toString('base64url')
    await insertToken(db, {
        hash: hashOfToken(token),
        email: holder.email,
        user_id: holder.userId,
        issued_at: new Date(now),
        expires_at: new Date(now + TOKEN_LIFE),
    })
    if (holder.userId !== null) await noteSignIn(db, holder.userId, now)
    return token
}

/** Who holds each of these tokens. Using one renews it, so none runs out mid-shift. */
export async function bearersOf(
    db: Db,
    tokens: readonly string[],
    now: number,
): Promise<(Bearer | null)[]> {
    const hashes = tokens.map(hashOfToken)
    const live = await selectLiveTokens(db, hashes, new Date(now))
    const ageing = live
        .filter(
            ({ expiresAt }) =>
                expiresAt.getTime() - now < TOKEN_LIFE - RENEW_EVERY,
        )
        .map((row) => row.hash)
    if (ageing.length > 0)
        await extendTokens(db, ageing, new Date(now + TOKEN_LIFE))
    const bearers = new Map(
        live.map((row) => [
            row.hash.toString('hex'),
            { email: row.email, member: row.member },
        ]),
    )
    return hashes.map((digest) => bearers.get(digest.toString('hex')) ?? null)
}

export async function bearerOf(
    db: Db,
    token: string,
    now: number,
): Promise<Bearer | null> {
    const [bearer = null] = await bearersOf(db, [token], now)
    return bearer
}

/** `bearerOf` for callers that come by the thousand: those of about 10 ms share one query. */
export function bearersInGroups({ db, clock }: Context): TokenLookUp {
    return inGroups({
        work: (tokens: string[]) => bearersOf(db, tokens, clock.now()),
        capacity: TOKENS_A_GROUP,
    })
}

/** Ends sign-ins: their tokens stop working and their sockets close as the transaction commits. */
export async function revokeTokens(db: Db, whose: Revocation): Promise<void> {
    await deleteTokens(db, whose)
    await announceRevocation(db, whose)
}

/** Someone who signed in before they had an account has proved their address already, and need not again. */
export async function adoptTokens(
    db: Db,
    { id, email }: { id: string; email: string },
    now: number,
): Promise<void> {
    if (await bindLooseTokens(db, email, id, new Date(now)))
        await noteSignIn(db, id, now)
}
