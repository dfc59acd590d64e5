import { EventEmitter, once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { SECOND } from '@wardline/domain/time/units'
import type { Mail } from '@wardline/server/platform/mailer'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { LOOPBACK } from '../ports.ts'

export interface Mailbox {
    readonly url: string
    /** What has arrived and was not taken, oldest first. */
    readonly mails: Mail[]
    /** Waits for a mail to this address, and removes it. */
    readonly take: (to: string) => Promise<Mail>
    /** While it is down, it refuses every connection. */
    readonly setDown: (down: boolean) => void
    /** While there is a reason, it answers every recipient, or those that match, with 550 and that reason. */
    readonly refuseRecipients: (
        reason: string | null,
        recipients?: RegExp,
    ) => void
    /** Leaves recipients that match unanswered at RCPT TO. Null accepts those that are waiting. */
    readonly hangAt: (recipients: RegExp | null) => void
    readonly countHanging: () => number
    readonly close: () => Promise<void>
}

/** A real SMTP server on the loopback address, which keeps what it receives. */
export async function openMailbox(): Promise<Mailbox> {
    const mails: Mail[] = []
    const arrivals = new EventEmitter().setMaxListeners(0)
    let isDown = false
    let refusal: { reason: string; recipients: RegExp } | null = null
    let hangingAt: RegExp | null = null
    const hanging: (() => void)[] = []
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onConnect: (_session, callback) => {
            callback(
                isDown
                    ? Object.assign(new Error('Service not available'), {
                          responseCode: 421,
                      })
                    : null,
            )
        },
        onRcptTo: ({ address }, _session, callback) => {
            if (hangingAt?.test(address)) hanging.push(callback)
            else if (refusal?.recipients.test(address))
                callback(new Error(refusal.reason))
            else callback()
        },
        onData: (stream, { envelope }, callback) => {
            simpleParser(stream).then(({ subject = '', text = '' }) => {
                for (const { address } of envelope.rcptTo)
                    mails.push({ to: address, subject, text })
                arrivals.emit('mail')
                callback()
            }, callback)
        },
    })
    // A sender that was killed mid-mail resets its connection, which is no fault of the mailbox.
    smtp.on('error', () => undefined)
    const listener = smtp.listen(0, LOOPBACK)
    await once(listener, 'listening')

    async function take(to: string): Promise<Mail> {
        const signal = AbortSignal.timeout(15 * SECOND)
        for (;;) {
            const mail = mails.find((candidate) => candidate.to === to)
            if (mail) {
                mails.splice(mails.indexOf(mail), 1)
                return mail
            }
            await once(arrivals, 'mail', { signal }).catch(() =>
                Promise.reject(new Error(`No mail came for ${to}.`)),
            )
        }
    }

    return {
        url: `smtp://${LOOPBACK}:${(listener.address() as AddressInfo).port}`,
        mails,
        take,
        setDown: (down) => {
            isDown = down
        },
        refuseRecipients: (reason, recipients = /./) => {
            refusal = reason === null ? null : { reason, recipients }
        },
        hangAt: (recipients) => {
            hangingAt = recipients
            if (!recipients)
                for (const callback of hanging.splice(0)) callback()
        },
        countHanging: () => hanging.length,
        close: () =>
            new Promise((resolve) => {
                smtp.close(() => {
                    resolve()
                })
            }),
    }
}
