import type { Mailbox } from '../dev/server/standIns/mailbox.ts'

/** Waits for the sign-in code sent to this address. Other mail to it, such as an invitation, is passed over. */
export async function takeSignInCode(
    mailbox: Pick<Mailbox, 'take'>,
    email: string,
): Promise<string> {
    for (;;) {
        const code = /^\d{4} \d{4}$/m.exec((await mailbox.take(email)).text)
        if (code) return code[0]
    }
}
