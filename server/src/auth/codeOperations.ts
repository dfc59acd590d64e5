import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto'
import {
    SIGN_IN_CODE,
    type SignInResult,
} from '@wardline/domain/accounts/signInApi'
import type { Language } from '@wardline/domain/locales/languages'
import { MINUTE } from '@wardline/domain/time/units'
import type { Context } from '../platform/context.ts'
import { HttpError } from '../platform/httpError.ts'
import { getTranslator } from '../platform/i18n.ts'
import type { Mail } from '../platform/mailer.ts'
import { consumeRateLimit, withRateLimits } from '../rateLimits/operations.ts'
import {
    countTry,
    deleteCodes,
    type HashedCode,
    insertCode,
} from './codeQueries.ts'
import { signIn } from './operations.ts'

interface Requester {
    readonly email: string
    readonly ip: string
}

// With a fast hash, whoever read the table could try every code in seconds. This takes days.
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
    return new Promise((resolve, reject) => {
        scrypt(code, salt, 32, { cost: 4096 }, (error, hash) => {
            if (error) reject(error)
            else resolve(hash)
        })
    })
}

function buildCodeMail(to: string, code: string, language: Language): Mail {
    const t = getTranslator(language)
    const half = SIGN_IN_CODE.digits / 2
    return {
        to,
        subject: t('accounts.code.subject'),
        text: t('accounts.code.text', {
            code: `${code.slice(0, half)} ${code.slice(half)}`,
            minutes: SIGN_IN_CODE.minutes,
        }),
    }
}

/** Nothing here looks the address up, so neither the answer nor its timing tells who is a customer. */
export async function sendCode(
    context: Context,
    { email, ip }: Requester,
    language: Language,
): Promise<void> {
    const { db, clock, mailer, log } = context
    const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(
        SIGN_IN_CODE.digits,
        '0',
    )
    const limits = {
        codesFromNetwork: ip,
        codesToAddressFromNetwork: `${email} ${ip}`,
        codesToAddress: email,
    }
    await withRateLimits(context, limits, () =>
        // Not through the mail queue, which would keep the code readable.
        mailer
            .send(buildCodeMail(email, code, language))
            .catch((error: unknown) => {
                log.warn({ err: error }, 'a sign-in code could not be mailed')
                throw new HttpError(503, 'mailUndelivered')
            }),
    )
    const salt = randomBytes(16)
    const now = clock.now()
    await insertCode(
        db,
        { email, salt, hash: await hashCode(code, salt) },
        new Date(now),
        new Date(now + SIGN_IN_CODE.minutes * MINUTE),
    )
}

async function findMatch(
    stored: readonly HashedCode[],
    code: string,
): Promise<HashedCode | null> {
    for (const candidate of stored)
        if (
            timingSafeEqual(
                candidate.hash,
                await hashCode(code, candidate.salt),
            )
        )
            return candidate
    return null
}

export async function signInWithCode(
    context: Context,
    { email, ip }: Requester,
    code: string,
): Promise<SignInResult> {
    const now = context.clock.now()
    const codeSpentError = new HttpError(400, 'codeSpent', {}, 'code')
    await consumeRateLimit(context, 'attemptsFromNetwork', ip)

    const stored = await countTry(context.db, email, new Date(now))
    const match = await findMatch(stored, code)
    if (!match) {
        const left = Math.max(
            0,
            ...stored.map(({ tries }) => SIGN_IN_CODE.tries - tries),
        )
        throw left > 0
            ? new HttpError(400, 'wrongCode', { left }, 'code')
            : codeSpentError
    }
    return context.db.transaction().execute(async (db) => {
        if (!(await deleteCodes(db, match))) throw codeSpentError
        return signIn(db, email, now)
    })
}
