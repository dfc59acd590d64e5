import { hash, randomBytes } from 'node:crypto'
import { DAY } from '@wardline/domain/time/units'
import type { Db } from '../platform/database.ts'
import type { Bearer } from './admit.ts'
import { extendToken, insertToken, selectLiveToken } from './tokenQueries.ts'

const TOKEN_LIFE = 30 * DAY
const RENEW_EVERY = DAY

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
        expires_at: new Date(now + TOKEN_LIFE),
    })
    return token
}

/** Who holds this token. Using it renews it, so none runs out mid-shift. */
export async function bearerOf(
    db: Db,
    token: string,
    now: number,
): Promise<Bearer | null> {
    const digest = hashOfToken(token)
    const row = await selectLiveToken(db, digest, new Date(now))
    if (!row) return null
    if (row.expiresAt.getTime() - now < TOKEN_LIFE - RENEW_EVERY)
        await extendToken(db, digest, new Date(now + TOKEN_LIFE))
    return { email: row.email, member: row.member }
}
