import { organisationApi } from '@wardline/domain/accounts/organisationApi'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { SIGNED_OUT_CLOSE_CODE } from '@wardline/domain/live/frames'
import { expect } from 'vitest'
import { planDepot } from '../../../../dev/server/fixtures/depot.ts'
import type { Actor } from '../../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../../dev/server/fixtures/liveClient.ts'
import { startRound } from '../../../../dev/server/fixtures/roundSteps.ts'
import { test } from '../../test/scenario.ts'
import { signInByMail } from '../../test/signInByMail.ts'

function deactivate(admin: Actor, { id }: Actor, evenIfLive = false) {
    return admin.call(usersApi.deactivate, {
        params: { userId: id },
        body: { evenIfLive },
    })
}

function giveRole(admin: Actor, { id }: Actor, role: Actor['role']) {
    return admin.call(usersApi.change, {
        params: { userId: id },
        body: { role },
    })
}

test('deactivation ends tokens and sockets at once, and reactivation does not revive them', async ({
    testServer,
    firm: { admin, operator },
}) => {
    const desk = await openLive(testServer.url, operator.token)

    await deactivate(admin, operator)

    expect(await desk.closed).toBe(SIGNED_OUT_CLOSE_CODE)
    expect(
        (await signInByMail(testServer, operator.email)).account.membership,
    ).toBeNull()
    await admin.call(usersApi.reactivate, { params: { userId: operator.id } })
    await expect(operator.call(signInApi.me)).rejects.toMatchObject({
        status: 401,
    })
    expect(
        (await signInByMail(testServer, operator.email)).account.membership
            ?.user.id,
    ).toBe(operator.id)
})

test('a guard on a round is deactivated only on confirmation, and the plans left with nobody are named', async ({
    firm,
}) => {
    const { admin, guard } = firm
    const { round, plan } = await planDepot(firm)
    const partner = await firm.addUser('patroller', 'Luis Ferro')
    await planDepot(firm, {
        site: { name: 'City Library' },
        plan: { name: 'Lock-up', assigneeIds: [guard.id, partner.id] },
    })
    await startRound(guard, round)

    expect(
        await admin.call(usersApi.commitments, {
            params: { userId: guard.id },
        }),
    ).toEqual({
        liveRounds: 1,
        liveEmergencies: 0,
        plansLeftWithNobody: [{ id: plan.id, name: 'Night perimeter' }],
        roundsLeftWithNobody: { count: 0, first: [], last: null },
    })
    await expect(deactivate(admin, guard)).rejects.toMatchObject({
        code: 'somethingLive',
    })
    await expect(guard.call(signInApi.me)).resolves.toHaveProperty(
        'membership.user.active',
        true,
    )
    await expect(deactivate(admin, guard, true)).resolves.toMatchObject({
        active: false,
    })
})

test('a guard with an unresolved emergency keeps their role, and their access until that is confirmed', async ({
    firm: { admin, guard },
}) => {
    await guard.call(sosApi.press, { body: guard.newWrite() })

    await expect(giveRole(admin, guard, 'operator')).rejects.toMatchObject({
        code: 'roleWhileLive',
    })
    await expect(deactivate(admin, guard)).rejects.toMatchObject({
        code: 'somethingLive',
    })
})

test('the last admin can be neither deactivated nor demoted', async ({
    firm: { admin, operator },
}) => {
    await expect(deactivate(admin, admin, true)).rejects.toThrow(
        'Helen Marsh is the only administrator who has signed in.',
    )
    await expect(giveRole(admin, admin, 'operator')).rejects.toMatchObject({
        code: 'lastAdmin',
    })

    await giveRole(admin, operator, 'admin')
    await expect(giveRole(admin, admin, 'operator')).resolves.toMatchObject({
        role: 'operator',
    })
})

test('when four admins all step down at once, one stays', async ({ firm }) => {
    const [first, ...others] = [
        firm.admin,
        ...(await Promise.all(
            ['Ana', 'Bo', 'Cy'].map((name) => firm.addUser('admin', name)),
        )),
    ]
    // Connections that are already open let the calls overlap.
    await Promise.all([first, ...others].map(({ call }) => call(usersApi.list)))

    await Promise.allSettled([
        deactivate(first, first),
        ...others.map((admin) => giveRole(admin, admin, 'operator')),
    ])

    const { users } = await firm.operator.call(usersApi.list)
    expect(
        users.filter(({ role, active }) => role === 'admin' && active),
    ).toHaveLength(1)
})

test('a change of role keeps the sign-in, and leaves no socket with the old role', async ({
    testServer,
    firm: { admin, operator, guard },
}) => {
    const desk = await openLive(testServer.url, operator.token)

    await giveRole(admin, operator, 'patroller')

    await desk.next('account.changed')
    expect(await desk.closed).not.toBe(SIGNED_OUT_CLOSE_CODE)
    await guard.call(sosApi.press, { body: guard.newWrite() })
    expect((await openLive(testServer.url, operator.token)).alerts.size).toBe(0)
    await expect(operator.call(usersApi.list)).rejects.toMatchObject({
        code: 'notYourRole',
    })
})

test('a profile changes only in what is sent, and never in role', async ({
    firm: { guard },
}) => {
    const body = {
        phone: '+44 (0)7700 900-456',
        pushEnabled: false,
        role: 'admin',
    }
    await guard.call(usersApi.changeProfile, { body })

    expect(
        await guard.call(usersApi.changeProfile, { body: {} }),
    ).toMatchObject({
        displayName: 'Amara Osei',
        phone: '+447700900456',
        pushEnabled: false,
        role: 'patroller',
    })
    expect(
        await guard.call(usersApi.changeProfile, { body: { phone: ' ' } }),
    ).toMatchObject({ phone: null, pushEnabled: false })
})

test('a new emergency number reaches the guards’ phones', async ({
    testServer,
    firm: { admin, guard },
}) => {
    const phone = await openLive(testServer.url, guard.token)
    const body = {
        name: 'Northgate',
        emergencyNumber: '020 7946 0111',
        lostContactMin: 12,
    }
    await expect(
        admin.call(organisationApi.change, {
            body: { ...body, emergencyNumber: '', lostContactMin: 1 },
        }),
    ).rejects.toMatchObject({
        fields: {
            emergencyNumber: 'This is required.',
            lostContactMin: 'Use 2 or more.',
        },
    })

    await admin.call(organisationApi.change, { body })

    await phone.next('account.changed')
    expect(
        (await guard.call(signInApi.me)).membership?.organisation,
    ).toMatchObject({ ...body, emergencyNumber: '02079460111' })
})
