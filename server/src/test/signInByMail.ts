import { signInApi } from '@wardline/domain/accounts/signInApi'
import { callerOf } from '../../../dev/server/caller.ts'
import { mailedCode } from '../../../dev/server/mailedCode.ts'
import type { Stage } from '../../../dev/server/stage.ts'

export async function signInByMail({ url, mailbox }: Stage, email: string) {
    const call = callerOf(url)
    await call(signInApi.requestCode, { body: { email } })
    return call(signInApi.verifyCode, {
        body: { email, code: await mailedCode(mailbox, email) },
    })
}
