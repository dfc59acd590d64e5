import { randomUUID } from 'node:crypto'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { handoverApi } from '@wardline/domain/alerts/handoverApi'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import {
    type Actor,
    type Firm,
    signInAs,
} from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import { startRound } from '../../../dev/server/fixtures/roundSteps.ts'
import type { RunningServer } from '../../../dev/server/runningServer.ts'
import { dial, takeOver } from '../test/calls.ts'
import {
    acknowledge,
    getAlertDetails,
    getTimelineKinds,
    press,
    raiseRoutineAlert,
    resolve,
} from '../test/emergencies.ts'
import { test as testWithPair } from '../test/faults/scenario.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { hashToken } from '../tokens/operations.ts'

/** A desk whose coming and going the server has recorded by the time that each returns. */
async function openDesk({ url, db }: RunningServer, { token }: Actor) {
    const desk = await openLive(url, token)
    const expectSockets = (sockets: number) =>
        expect
            .poll(
                () =>
                    db
                        .selectFrom('desk_presence')
                        .select('sockets')
                        .where('token_hash', '=', hashToken(token))
                        .execute(),
                { timeout: 15 * SECOND },
            )
            .toEqual([{ sockets }])
    await expectSockets(1)
    return {
        ...desk,
        close: () => desk.close().then(() => expectSockets(0)),
        setAway: (away: boolean) => {
            desk.setAway(away)
            return expectSockets(away ? 0 : 1)
        },
    }
}

async function ownEmergency(firm: Firm) {
    const alert = await acknowledge(firm.operator, await press(firm.guard))
    return {
        alert,
        read: async () => (await getAlertDetails(firm, alert)).alert,
    }
}

test('a colleague takes over, and the patroller gets the new name', async ({
    testServer,
    firm,
}) => {
    const { alert } = await ownEmergency(firm)
    const phone = await openLive(testServer.url, firm.guard.token)

    expect(alert.acknowledged?.takenOver).toBe(false)

    await takeOver(firm.admin, alert)

    await expect
        .poll(() => phone.alerts.get(alert.id)?.acknowledged, {
            timeout: 15 * SECOND,
        })
        .toMatchObject({ by: { name: 'Helen Marsh' }, takenOver: true })
    expect((await getAlertDetails(firm, alert)).timeline.at(-1)).toMatchObject({
        kind: 'taken_over',
        by: { name: 'Helen Marsh' },
        text: 'Tomas Reid',
    })
})

test('a take-over that arrives again does not undo a later one', async ({
    firm,
}) => {
    const { alert } = await ownEmergency(firm)
    const clientId = randomUUID()
    const takenBack = await takeOver(
        firm.operator,
        await takeOver(firm.admin, alert, clientId),
    )

    expect(await takeOver(firm.admin, alert, clientId)).toEqual(takenBack)
})

test('a take-over from a stale screen is refused with what has changed', async ({
    firm,
}) => {
    const { alert } = await ownEmergency(firm)
    const third = await firm.addUser('operator', 'Priya Nair')

    const taken = await takeOver(firm.admin, alert)
    await expect(takeOver(third, alert)).rejects.toThrow(
        'Helen Marsh has this alert now',
    )
    const again = await press(firm.guard)
    await expect(takeOver(third, taken)).rejects.toThrow('pressed again')
    await resolve(firm.admin, again)
    await expect(takeOver(third, taken)).rejects.toThrow('already resolved')
})

test('signing out of the last of two desks rings a colleague at once, also after a reload', async ({
    testServer,
    firm,
}) => {
    const onPhone = await signInAs(testServer, firm.operator)
    await signInAs(testServer, firm.operator)
    await openDesk(testServer, firm.operator)
    await openDesk(testServer, onPhone)
    const { alert, read } = await ownEmergency(firm)
    const readAsAdmin = async () =>
        (await openLive(testServer.url, firm.admin.token)).alerts.get(alert.id)!

    await onPhone.call(signInApi.signOut)
    expect(await read()).toMatchObject({ status: 'acknowledged' })
    await firm.operator.call(signInApi.signOut)

    const open = await readAsAdmin()
    expect(open).toMatchObject({
        status: 'open',
        acknowledged: null,
        ownerLeft: { name: 'Tomas Reid', reason: 'signed_out', at: NIGHT },
    })
    expect(await takeOver(firm.admin, alert)).toMatchObject({
        acknowledged: { by: { name: 'Helen Marsh' } },
        ownerLeft: null,
    })
})

test('two desks that sign out together leave no owner', async ({
    testServer,
    firm,
}) => {
    const desks = [firm.admin, await signInAs(testServer, firm.admin)]
    await signInAs(testServer, firm.admin)
    for (const desk of desks) await openDesk(testServer, desk)
    const alert = await acknowledge(firm.admin, await press(firm.guard))

    await Promise.all(desks.map((desk) => desk.call(signInApi.signOut)))

    expect(await getTimelineKinds(firm, alert)).toContain('owner_left')
})

test.for([
    ['deactivated', usersApi.deactivate, {}],
    ['role_changed', usersApi.change, { role: 'patroller' }],
])(
    'it rings again when its owner is %s',
    async ([reason, endpoint, body], { testServer, firm }) => {
        const owner = await firm.addUser('operator', 'Priya Nair')
        await openDesk(testServer, owner)
        const alert = await acknowledge(owner, await press(firm.guard))

        await firm.admin.call(endpoint, { params: { userId: owner.id }, body })
        await testServer.advance(0)

        expect((await getAlertDetails(firm, alert)).alert).toMatchObject({
            status: 'open',
            ownerLeft: { name: 'Priya Nair', reason },
        })
    },
)

test.for([
    { minutes: 3, when: 'without dialling', stays: null },
    { minutes: 10, when: 'to dial', stays: 20 * SECOND },
    { minutes: 3, when: 'long after dialling', stays: 2 * MINUTE },
])(
    'it rings again $minutes minutes after its owner left $when',
    async ({ minutes, stays }, { testServer, firm }) => {
        await openDesk(testServer, firm.admin)
        const desk = await openDesk(testServer, firm.operator)
        const { alert, read } = await ownEmergency(firm)
        await testServer.advance(5 * MINUTE)
        await dial(stays === null ? firm.admin : firm.operator, alert)
        await testServer.advance(stays ?? 0)
        await desk.close()

        await testServer.advance(minutes * MINUTE - SECOND)
        expect(await read()).toMatchObject({ status: 'acknowledged' })
        await testServer.advance(SECOND)

        const now = testServer.clock.now()
        expect(await read()).toMatchObject({
            status: 'open',
            notifiedAt: now,
            ownerLeft: { reason: 'away', at: now },
        })
    },
)

testWithPair(
    'an outage of the service is not the owner’s absence',
    async ({ pair: { cluster, firm, faulty, healthy } }) => {
        await openDesk({ ...cluster, url: healthy.url }, firm.operator)
        const { read } = await ownEmergency(firm)
        await Promise.all([healthy.kill(), faulty.kill()])
        await cluster.advance(7 * MINUTE, [])

        const restarted = await cluster.start({
            port: Number(new URL(healthy.url).port),
        })
        await cluster.advance(2 * MINUTE, [restarted])
        expect(await read()).toMatchObject({ status: 'acknowledged' })
        await cluster.advance(2 * MINUTE, [restarted])

        expect(await read()).toMatchObject({ status: 'open' })
    },
)

test('a routine alert keeps an owner who left, until a colleague takes it over', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const alert = await acknowledge(
        firm.admin,
        await raiseRoutineAlert(testServer, firm, round),
    )

    await firm.admin.call(signInApi.signOut)
    await testServer.advance(4 * MINUTE)
    await takeOver(firm.operator, alert)

    expect((await getTimelineKinds(firm, alert)).slice(-2)).toEqual([
        'acknowledged',
        'taken_over',
    ])
})

test('a desk learns whether it is the last, and what it would leave', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await startRound(firm.guard, round)
    await raiseRoutineAlert(testServer, firm, round)
    await ownEmergency(firm)
    await openDesk(testServer, firm.operator)
    await openDesk(testServer, firm.admin)
    const read = () => firm.operator.call(handoverApi.coverage)

    expect(await read()).toMatchObject({ otherDesk: true })
    await firm.admin.call(signInApi.signOut)

    expect(await read()).toEqual({
        otherDesk: false,
        alerts: 2,
        emergencies: 1,
        onPatrol: 1,
    })
})

test.for([
    { minutes: 3, when: 'is locked', dials: false },
    { minutes: 10, when: 'is on a call', dials: true },
])(
    "it rings again once its owner's phone $when for $minutes minutes, though the socket stays open",
    async ({ minutes, dials }, { testServer, firm }) => {
        const phone = await openDesk(testServer, firm.operator)
        const { alert, read } = await ownEmergency(firm)
        await phone.setAway(true)
        await testServer.advance(2 * MINUTE)
        await phone.setAway(false)
        await dial(dials ? firm.operator : firm.admin, alert)
        await phone.setAway(true)

        await testServer.advance(minutes * MINUTE - SECOND)
        expect(await read()).toMatchObject({ status: 'acknowledged' })
        await testServer.advance(SECOND)

        await expect
            .poll(() => phone.alerts.get(alert.id))
            .toMatchObject({ status: 'open', ownerLeft: { reason: 'away' } })
    },
)
