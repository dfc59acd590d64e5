import { DAY, MINUTE, SECOND } from '@wardline/domain/time/units'
import type { Context } from '../platform/context.ts'
import type { Db } from '../platform/database.ts'
import type { Mail } from '../platform/mailer.ts'
import {
    claimDueMail,
    deleteMail,
    insertMail,
    postponeMail,
    type QueuedMail,
} from './queries.ts'

const AT_ONCE = 10
const FIRST_RETRY = 5 * SECOND
const SLOWEST_RETRY = MINUTE
const TIME_TO_SEND = MINUTE
/** A day of trying. Time for which no server ran does not count. */
export const MOST_ATTEMPTS = DAY / SLOWEST_RETRY
// The other 5.1.x codes can be about our own sender address, which some servers judge only at RCPT TO.
const BAD_RECIPIENT = /^5\d\d[ -]#?5\.1\.(?:[1-46]|10)\b/

/** The mail leaves once the transaction commits, and is tried for a day. */
export async function queueMail(
    db: Db,
    mails: readonly Mail[],
    now: number,
): Promise<void> {
    if (mails.length > 0) await insertMail(db, mails, new Date(now))
}

/** The queue is sent longest due first, so this goes ahead of any backlog. */
export function queueUrgentMail(db: Db, mails: readonly Mail[]): Promise<void> {
    return queueMail(db, mails, 0)
}

function addressIsRefused(error: unknown): boolean {
    const { command, response = '' } = error as {
        command?: string
        response?: string
    }
    return command === 'RCPT TO' && BAD_RECIPIENT.test(response)
}

async function deliver(
    { db, mailer, clock, log }: Context,
    queued: QueuedMail,
): Promise<void> {
    try {
        await mailer.send(queued.mail)
    } catch (error) {
        const failure = { err: error, attempts: queued.attempts + 1 }
        log.warn(failure, 'mail was not accepted')
        if (failure.attempts >= MOST_ATTEMPTS)
            log.error(failure, 'mail was given up')
        else if (!addressIsRefused(error)) {
            const wait = Math.min(
                FIRST_RETRY * 2 ** queued.attempts,
                SLOWEST_RETRY,
            )
            await postponeMail(db, queued, new Date(clock.now() + wait))
            return
        }
    }
    await deleteMail(db, queued.id)
}

/** No transaction or connection is held while the mail server is waited for. */
export async function sendDueMail(
    context: Context,
    now: number,
): Promise<number> {
    const due = await claimDueMail(
        context.db,
        new Date(now),
        new Date(now + TIME_TO_SEND),
        AT_ONCE,
    )
    await Promise.all(due.map((queued) => deliver(context, queued)))
    return due.length
}
