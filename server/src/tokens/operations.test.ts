import { signInApi } from '@wardline/domain/accounts/signInApi'
import { DAY } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { createCaller } from '../../../dev/server/fixtures/caller.ts'
import { test } from '../test/scenario.ts'
import { issueToken } from './operations.ts'

test('signing out ends that token and leaves the person’s other devices signed in', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const otherPhone = createCaller(
        testServer.url,
        await issueToken(
            testServer.db,
            { email: guard.email, userId: guard.id },
            testServer.clock.now(),
        ),
    )

    await guard.call(signInApi.signOut)

    await expect(guard.call(signInApi.me)).rejects.toMatchObject({
        status: 401,
    })
    expect(await otherPhone(signInApi.me)).toMatchObject({
        email: guard.email,
        membership: {
            user: { id: guard.id, role: 'patroller' },
            organisation: firm.organisation,
        },
    })
})

test('a token in use is renewed, and one left alone ends after 30 days', async ({
    testServer,
    firm,
}) => {
    await testServer.advance(29 * DAY)
    await firm.guard.call(signInApi.me)
    await testServer.advance(29 * DAY)

    await expect(firm.guard.call(signInApi.me)).resolves.toMatchObject({
        email: firm.guard.email,
    })
    await expect(firm.operator.call(signInApi.me)).rejects.toMatchObject({
        status: 401,
    })
})
