import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import type { Mail } from '../platform/mailer.ts'
import {
    claimDueMail,
    deleteMail,
    insertMail,
    postponeMail,
    type QueuedMail,
} from './queries.ts'
import { trySendMail, getNextAttemptAt, SEND_TIMEOUT } from './sending.ts'

const BATCH_SIZE = 10

/** The mail leaves once the transaction commits, and is tried for a day. Mail about alerts takes `queueAlertMail`. */
export async function queueMail(
    db: Db,
    mails: readonly Mail[],
    now: number,
): Promise<void> {
    if (mails.length > 0) await insertMail(db, mails, new Date(now))
}

async function deliver(context: Context, queued: QueuedMail): Promise<void> {
    const { db, clock } = context
    const { id, mail, attempts } = queued
    if ((await trySendMail(context, mail, attempts)) === 'tryAgain')
        await postponeMail(db, queued, getNextAttemptAt(clock.now(), attempts))
    else await deleteMail(db, id)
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
