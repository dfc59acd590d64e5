import { SECOND } from '@wardline/domain/time/units'
import { createTransport } from 'nodemailer'

/** Plain text only, so that nothing a user wrote can turn into markup. */
export interface Mail {
    readonly to: string
    readonly subject: string
    readonly text: string
}

export interface Mailer {
    readonly send: (mail: Mail) => Promise<void>
}

export function createSmtpMailer(url: string, from: string): Mailer {
    const timeouts = {
        connectionTimeout: 10 * SECOND,
        greetingTimeout: 10 * SECOND,
        socketTimeout: 20 * SECOND,
    }
    // eslint-disable-next-line sonarjs/no-clear-text-protocols -- the address chooses smtps or STARTTLS
    const transport = createTransport({ url, ...timeouts }, { from })
    return {
        send: async (mail) => {
            await transport.sendMail(mail)
        },
    }
}
