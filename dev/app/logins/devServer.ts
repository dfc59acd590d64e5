import type { Role } from '@wardline/domain/accounts/schemas'
import type { SignInResult } from '@wardline/domain/accounts/signInApi'
import axios from 'axios'
import type { Core } from '../../../src/services/core'

export interface TestLogin {
    readonly email: string
    readonly name: string
    readonly role: Role | null
    readonly organisation: string | null
    readonly hint: string
}

/** These calls are the developer's and not the phone's, so airplane mode does not stop them. */
export function getDevUrl(
    { devices }: Core,
    route: 'logins' | 'clock' | 'mail',
): string {
    return `${devices.network.serverUrl}/dev/${route}`
}

export async function readTestLogins(core: Core): Promise<TestLogin[]> {
    const { data } = await axios.get<{ logins: TestLogin[] }>(
        getDevUrl(core, 'logins'),
    )
    return data.logins
}

export async function signInAs(core: Core, email: string): Promise<void> {
    const { data } = await axios.post<SignInResult>(getDevUrl(core, 'logins'), {
        email,
    })
    await core.session.signIn(data)
}

export async function moveServerClock(
    core: Core,
    minutes: number,
): Promise<void> {
    await axios.post(getDevUrl(core, 'clock'), { minutes })
    await core.queries.client.invalidateQueries()
}
