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
import { consumeRateLimit, refundRateLimit } from '../rateLimits/operations.ts'
import { countTry, deleteCode, replaceCode } from './codeQueries.ts'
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
    const emailAndIp = `${email} ${ip}`
    await consumeRateLimit(context, 'codesFromNetwork', ip)
    await consumeRateLimit(context, 'codesToAddressFromNetwork', emailAndIp)
    await consumeRateLimit(context, 'codesToAddress', email)

    const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(
        SIGN_IN_CODE.digits,
        '0',
    )
    const salt = randomBytes(16)
    const hash = await hashCode(code, salt)
    try {
        // Not through the mail queue, which would keep the code readable.
        await mailer.send(buildCodeMail(email, code, language))
    } catch (error) {
        log.warn({ err: error }, 'a sign-in code could not be mailed')
        await refundRateLimit(db, 'codesToAddressFromNetwork', emailAndIp)
        await refundRateLimit(db, 'codesToAddress', email)
        throw new HttpError(503, 'mailUndelivered')
    }
    await replaceCode(
        db,
        { email, salt, hash },
        new Date(clock.now() + SIGN_IN_CODE.minutes * MINUTE),
    )
}

export async function signInWithCode(
    context: Context,
    { email, ip }: Requester,
    code: string,
): Promise<SignInResult> {
    const now = context.clock.now()
    const codeSpentError = new HttpError(400, 'codeSpent', {}, 'code')
    await consumeRateLimit(context, 'attemptsFromNetwork', ip)

    const stored = await countTry(
        context.db,
        email,
        SIGN_IN_CODE.tries,
        new Date(now),
    )
    if (!stored) throw codeSpentError
    if (!timingSafeEqual(stored.hash, await hashCode(code, stored.salt))) {
        const left = SIGN_IN_CODE.tries - stored.tries
        throw left > 0
            ? new HttpError(400, 'wrongCode', { left }, 'code')
            : codeSpentError
    }
    return context.db.transaction().execute(async (db) => {
        if (!(await deleteCode(db, stored))) throw codeSpentError
        return signIn(db, email, now)
    })
}
