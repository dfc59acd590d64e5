import { signInApi } from '@wardline/domain/accounts/signInApi'
import { createCaller } from '../../../dev/server/fixtures/caller.ts'
import { takeSignInCode } from '../../../testing/signInCode.ts'
import type { TestServer } from '../../../testing/testServer.ts'

export async function signInByMail(
    { url, mailbox }: TestServer,
    email: string,
) {
    const call = createCaller(url)
    await call(signInApi.requestCode, { body: { email } })
    return call(signInApi.verifyCode, {
        body: { email, code: await takeSignInCode(mailbox, email) },
    })
}
