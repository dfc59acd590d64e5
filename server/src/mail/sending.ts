import { DAY, MINUTE, SECOND } from '@wardline/domain/time/units'
import type { Context } from '../platform/context.ts'
import type { Mail } from '../platform/mailer.ts'

const FIRST_RETRY = 5 * SECOND
const SLOWEST_RETRY = MINUTE
/** A queue claims mail by putting it off this long, so that it falls due again if the process dies while sending. */
export const TIME_TO_SEND = MINUTE
/** A day of trying. Time for which no server ran does not count. */
export const MOST_ATTEMPTS = DAY / SLOWEST_RETRY
// The other 5.1.x codes can be about our own sender address, which some servers judge only at RCPT TO.
const BAD_RECIPIENT = /^5\d\d[ -]#?5\.1\.(?:[1-46]|10)\b/

export type SendOutcome = 'accepted' | 'tryAgain' | 'givenUp'

function addressIsRefused(error: unknown): boolean {
    const { command, response = '' } = error as {
        command?: string
        response?: string
    }
    return command === 'RCPT TO' && BAD_RECIPIENT.test(response)
}

export async function attemptMail(
    { mailer, log }: Context,
    mail: Mail,
    earlierAttempts: number,
): Promise<SendOutcome> {
    try {
        await mailer.send(mail)
        return 'accepted'
    } catch (error) {
        const failure = { err: error, attempts: earlierAttempts + 1 }
        log.warn(failure, 'mail was not accepted')
        if (failure.attempts < MOST_ATTEMPTS)
            return addressIsRefused(error) ? 'givenUp' : 'tryAgain'
        log.error(failure, 'mail was given up')
        return 'givenUp'
    }
}

export function nextAttemptAt(now: number, earlierAttempts: number): Date {
    return new Date(
        now + Math.min(FIRST_RETRY * 2 ** earlierAttempts, SLOWEST_RETRY),
    )
}
