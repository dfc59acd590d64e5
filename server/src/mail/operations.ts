import { DAY, MINUTE, SECOND } from '@wardline/domain/time/units'
import type { Db } from '../db/database.ts'
import type { Context } from '../platform/context.ts'
import type { Mail } from '../platform/mailer.ts'
import {
    claimDueMail,
    deleteMail,
    deleteReplacedMail,
    insertMail,
    type QueuedMail,
    recordFailedAttempt,
} from './queries.ts'

const BATCH_SIZE = 10
const MIN_RETRY_DELAY = 5 * SECOND
const MAX_RETRY_DELAY = MINUTE
/** A queue claims mail by putting it off this long, so that it falls due again if the process dies while sending. */
export const SEND_TIMEOUT = MINUTE
/** A day of trying. Time for which no server ran does not count. */
export const MAX_ATTEMPTS = DAY / MAX_RETRY_DELAY
// The other 5.1.x codes can be about our own sender address, which some servers check only at RCPT TO.
const BAD_RECIPIENT = /^5\d\d[ -]#?5\.1\.(?:[1-46]|10)\b/

export type SendOutcome = 'accepted' | 'tryAgain' | 'givenUp'

function isBadRecipientError(error: unknown): boolean {
    const { command, response = '' } = error as {
        command?: string
        response?: string
    }
    return command === 'RCPT TO' && BAD_RECIPIENT.test(response)
}

export async function trySendMail(
    { mailer, log }: Context,
    mail: Mail,
    earlierAttempts: number,
): Promise<SendOutcome> {
    try {
        await mailer.send(mail)
        return 'accepted'
    } catch (error) {
        const details = { err: error, attempts: earlierAttempts + 1 }
        log.warn(details, 'mail was not accepted')
        if (details.attempts < MAX_ATTEMPTS)
            return isBadRecipientError(error) ? 'givenUp' : 'tryAgain'
        log.error(details, 'mail was given up')
        return 'givenUp'
    }
}

export function getNextAttemptAt(now: number, earlierAttempts: number): Date {
    return new Date(
        now + Math.min(MIN_RETRY_DELAY * 2 ** earlierAttempts, MAX_RETRY_DELAY),
    )
}

/**
 * The mail leaves once the transaction commits, and is tried for a day. Mail about alerts takes `queueAlertMail`.
 * With a `userId` it is that user's invitation, and takes the place of one that failed or has another address.
 */
export async function queueMail(
    db: Db,
    mails: readonly Mail[],
    now: number,
    userId?: string,
): Promise<void> {
    if (userId)
        await deleteReplacedMail(
            db,
            userId,
            mails.map(({ to }) => to),
        )
    if (mails.length > 0) await insertMail(db, mails, new Date(now), userId)
}

async function deliver(context: Context, queued: QueuedMail): Promise<void> {
    const { db, clock } = context
    const { id, mail, attempts } = queued
    const outcome = await trySendMail(context, mail, attempts)
    if (outcome === 'accepted') await deleteMail(db, id)
    else
        await recordFailedAttempt(
            db,
            queued,
            outcome === 'tryAgain'
                ? getNextAttemptAt(clock.now(), attempts)
                : null,
        )
}

/** No transaction or connection is held while the mail server is waited for. */
export async function sendDueMail(
    context: Context,
    now: number,
): Promise<number> {
    const due = await claimDueMail(
        context.db,
        new Date(now),
        new Date(now + SEND_TIMEOUT),
        BATCH_SIZE,
    )
    await Promise.all(due.map((queued) => deliver(context, queued)))
    return due.length
}
