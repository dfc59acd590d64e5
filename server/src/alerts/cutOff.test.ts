import { signInApi } from '@wardline/domain/accounts/signInApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { SECOND } from '@wardline/domain/time/units'
import { sql } from 'kysely'
import { expect } from 'vitest'
import {
    type Actor,
    type Firm,
    signInAs,
} from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import type { TestServer } from '../../../testing/testServer.ts'
import {
    getAlertDetails,
    getInbox,
    getTimelineKinds,
    press,
    resolve,
} from '../test/emergencies.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { suspendCustomer } from '../workflows/customers/operations.ts'

function deactivate({ admin }: Firm, { id }: Actor, body = {}) {
    return admin.call(usersApi.deactivate, { params: { userId: id }, body })
}

async function waitForBlockedQuery({ db }: TestServer) {
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
    await expect
        .poll(async () => (await waiting.execute(db)).rows)
        .toHaveLength(1)
}

test.for<[string, (firm: Firm, testServer: TestServer) => Promise<unknown>]>([
    ['a deactivation', (firm) => deactivate(firm, firm.guard)],
    [
        'a deactivation that was confirmed only for a round',
        (firm) =>
            deactivate(firm, firm.guard, {
                evenIfLive: true,
                evenInEmergency: false,
            }),
    ],
    [
        'a change of role',
        ({ admin, guard }) =>
            admin.call(usersApi.change, {
                params: { userId: guard.id },
                body: { role: 'operator' },
            }),
    ],
    [
        'a suspension',
        ({ organisation }, { db }) =>
            suspendCustomer(db, organisation.id, NIGHT, {
                evenInEmergency: false,
            }),
    ],
])(
    'an SOS does not wait for %s that is under way, which is then refused',
    async ([, endAccess], { testServer, firm }) => {
        const blocker = await testServer.db.startTransaction().execute()
        await sql`select from users, tokens for update`.execute(blocker)
        const outcome = endAccess(firm, testServer).catch(
            ({ message }) => message,
        )
        await waitForBlockedQuery(testServer)

        await press(firm.guard).finally(() => blocker.rollback().execute())

        expect(await outcome).toEqual(expect.stringContaining('emergency'))
        expect(await press(firm.guard)).toMatchObject({ presses: 2 })
    },
)

test('an SOS that meets a deactivation as it commits is refused, and opens nothing', async ({
    testServer,
    firm,
}) => {
    const committing = await testServer.db.startTransaction().execute()
    await sql`update users set active = false where id = ${firm.guard.id}`.execute(
        committing,
    )
    await sql`set constraints all immediate`.execute(committing)
    const outcome = press(firm.guard).catch(({ status }) => status)

    await waitForBlockedQuery(testServer).finally(() =>
        committing.commit().execute(),
    )

    expect(await outcome).toBe(403)
    expect(await getInbox(firm)).toEqual([])
})

test('an SOS rings though its guard was made an operator while their phone had no signal', async ({
    testServer,
    firm,
}) => {
    await firm.admin.call(usersApi.change, {
        params: { userId: firm.guard.id },
        body: { role: 'operator' },
    })
    await testServer.advance(SECOND)

    await press(firm.guard)
    await press(firm.guard)

    expect(await getInbox(firm)).toMatchObject([
        { status: 'open', presses: 2, patroller: { id: firm.guard.id } },
    ])
    await expect(press(firm.operator)).rejects.toMatchObject({ status: 403 })
})

test('of a deactivation and an SOS that race, exactly one succeeds', async ({
    testServer,
    firm,
}) => {
    for (let race = 0; race < 30; race++) {
        const guard = await firm.addUser('patroller', `Guard ${race}`)
        // Each race gives the deactivation a longer start.
        const pressLate = async () => {
            for (let trip = 0; trip < race; trip++)
                await sql`select`.execute(testServer.db)
            return press(guard)
        }

        const outcomes = await Promise.allSettled([
            deactivate(firm, guard),
            pressLate(),
        ])

        expect(new Set(outcomes.map(({ status }) => status))).toEqual(
            new Set(['fulfilled', 'rejected']),
        )
    }
})

test('the desk and the mail are told of a sign-out, whatever older sign-in is left, until the guard is back', async ({
    testServer,
    firm,
}) => {
    const spare = await signInAs(testServer, firm.guard)
    const olderSignIn = await signInAs(testServer, firm.guard)
    await testServer.advance(SECOND)
    const alert = await press(firm.guard)
    const cutOffAfter = async (step: Promise<unknown>) => {
        await step
        await testServer.advance(SECOND)
        return (await getAlertDetails(firm, alert)).alert.cutOff
    }

    expect(await cutOffAfter(firm.guard.call(signInApi.signOut))).toBe(
        'signed_out',
    )
    expect((await testServer.mailbox.take(firm.admin.email)).text).toContain(
        'is signed out',
    )

    const again = signInAs(testServer, firm.guard)
    expect(await cutOffAfter(again)).toBeNull()
    expect(await cutOffAfter(olderSignIn.call(signInApi.signOut))).toBeNull()
    expect(await cutOffAfter((await again).call(signInApi.signOut))).toBe(
        'signed_out',
    )
    expect(await cutOffAfter(press(spare))).toBeNull()
    expect(
        (await getTimelineKinds(firm, alert)).filter((kind) =>
            kind.startsWith('sign'),
        ),
    ).toEqual(['signed_out', 'signed_in', 'signed_out', 'signed_in'])
})

test('the desk is told of a confirmed deactivation, for as long as the emergency lasts', async ({
    testServer,
    firm,
}) => {
    const desk = await openLive(testServer.url, firm.operator.token)
    const alert = await press(firm.guard)
    const cutOffOnDesk = () => desk.alerts.get(alert.id)?.cutOff

    await deactivate(firm, firm.guard, { evenIfLive: true })
    await testServer.advance(0)
    await expect.poll(cutOffOnDesk).toBe('deactivated')

    await firm.admin.call(usersApi.reactivate, {
        params: { userId: firm.guard.id },
    })
    await testServer.advance(0)
    await expect.poll(cutOffOnDesk).toBe('signed_out')

    expect(await resolve(firm.operator, alert)).toMatchObject({ cutOff: null })
    expect((await getTimelineKinds(firm, alert)).slice(2, 4)).toEqual([
        'deactivated',
        'reactivated',
    ])
})
