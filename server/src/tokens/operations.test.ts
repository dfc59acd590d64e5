import { signInApi } from '@wardline/domain/accounts/signInApi'
import { DAY } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { callerOf } from '../../../dev/server/caller.ts'
import { test } from '../test/scenario.ts'
import { issueToken } from './operations.ts'

test('signing out ends that token and leaves the person’s other devices signed in', async ({
    stage,
    firm,
}) => {
    const { guard } = firm
    const otherPhone = callerOf(
        stage.url,
        await issueToken(
            stage.db,
            { email: guard.email, userId: guard.id },
            stage.clock.now(),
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
    stage,
    firm,
}) => {
    await stage.advance(29 * DAY)
    await firm.guard.call(signInApi.me)
    await stage.advance(29 * DAY)

    await expect(firm.guard.call(signInApi.me)).resolves.toMatchObject({
        email: firm.guard.email,
    })
    await expect(firm.operator.call(signInApi.me)).rejects.toMatchObject({
        status: 401,
    })
})
