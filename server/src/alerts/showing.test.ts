import { randomUUID } from 'node:crypto'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import { MAIL_AFTER } from '@wardline/domain/alerts/escalation'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import type { Actor } from '../../../dev/server/fixtures/firm.ts'
import {
    type LiveClient,
    openLive,
    openLiveWithoutHello,
} from '../../../dev/server/fixtures/liveClient.ts'
import type { TestServer } from '../../../testing/testServer.ts'
import { PRESENCE_TTL } from '../db/sql/presence.ts'
import {
    acknowledge,
    getAlertDetails,
    getTimelineKinds,
    press,
} from '../test/emergencies.ts'
import { test as pairTest } from '../test/faults/scenario.ts'
import { NIGHT, test } from '../test/scenario.ts'

const NOBODY = { shownOnDesks: 0, noDesk: true }
const on = (shownOnDesks: number) => ({ shownOnDesks, noDesk: false })

function show(desk: Actor, { id, presses }: Alert, deskId = randomUUID()) {
    return desk.call(alertsApi.shown, {
        params: { alertId: id },
        body: { deskId, presses },
    })
}

/** The phone's copy of its emergency, after another sweep. */
function watchEmergency(testServer: TestServer, phone: LiveClient) {
    return async () => {
        await testServer.advance(0)
        return [...phone.alerts.values()][0]
    }
}

test('the patroller is told of each desk that comes and goes, and the timeline keeps who saw it', async ({
    testServer,
    firm,
}) => {
    const onPhone = watchEmergency(
        testServer,
        await openLive(testServer.url, firm.guard.token),
    )
    const left = await openLive(testServer.url, firm.operator.token)
    const right = await openLive(testServer.url, firm.operator.token)
    await openLive(testServer.url, firm.admin.token)
    const alert = await press(firm.guard)
    for (const desk of [firm.operator, firm.operator, firm.admin])
        await show(desk, alert)
    await testServer.advance(30 * MINUTE)
    await expect.poll(onPhone).toMatchObject(on(3))

    await firm.admin.call(signInApi.signOut)
    await expect.poll(onPhone).toMatchObject(on(2))
    await left.close()
    await expect.poll(onPhone).toMatchObject(on(1))
    await right.close()
    await expect.poll(onPhone).toMatchObject(NOBODY)

    const relief = await firm.addUser('operator', 'Ines Vidal')
    await openLive(testServer.url, relief.token)
    await expect.poll(onPhone).toMatchObject(on(0))
    await openLive(testServer.url, firm.operator.token)
    await expect.poll(onPhone).toMatchObject(on(1))
    const { timeline } = await getAlertDetails(firm, alert)
    expect(timeline.filter(({ kind }) => kind === 'shown')).toMatchObject(
        [1, 2, 3].map((count) => ({ count })),
    )
})

test('two sign-ins in one browser are one desk, which stays until both have gone', async ({
    testServer,
    firm,
}) => {
    const onPhone = watchEmergency(
        testServer,
        await openLive(testServer.url, firm.guard.token),
    )
    const first = await openLive(testServer.url, firm.operator.token)
    const second = await openLive(testServer.url, firm.admin.token)
    const [alert, deskId] = [await press(firm.guard), randomUUID()]
    await show(firm.operator, alert, deskId)
    expect(await show(firm.admin, alert, deskId)).toMatchObject(on(1))

    await Promise.all([first.close(), second.close()])
    await expect.poll(onPhone).toMatchObject(NOBODY)
    await openLive(testServer.url, firm.admin.token)

    await expect.poll(onPhone).toMatchObject(on(1))
})

test('the patroller is told at once when the last desk leaves after acknowledging', async ({
    testServer,
    firm,
}) => {
    const onPhone = watchEmergency(
        testServer,
        await openLive(testServer.url, firm.guard.token),
    )
    const desk = await openLive(testServer.url, firm.operator.token)
    await acknowledge(firm.operator, await press(firm.guard))

    await desk.close()

    await expect
        .poll(onPhone)
        .toMatchObject({ status: 'acknowledged', ...NOBODY })
})

test('a desk with no socket counts for as long as it keeps confirming', async ({
    testServer,
    firm,
}) => {
    const [alert, deskId] = [await press(firm.guard), randomUUID()]
    const current = async () => (await getAlertDetails(firm, alert)).alert

    for (let poll = 0; poll < 3; poll++) {
        await show(firm.operator, alert, deskId)
        await testServer.advance(PRESENCE_TTL - SECOND)
        expect(await current()).toMatchObject(on(1))
    }
    await testServer.advance(SECOND)

    expect(await current()).toMatchObject(NOBODY)
})

test('a desk that comes back is counted as it confirms, and named only once', async ({
    testServer,
    firm,
}) => {
    const [alert, deskId] = [await press(firm.guard), randomUUID()]
    await show(firm.operator, alert, deskId)
    await testServer.advance(PRESENCE_TTL)

    const back = await show(firm.operator, alert, deskId)

    expect(back).toMatchObject(on(1))
    expect(await show(firm.operator, alert, deskId)).toEqual(back)
    expect(
        (await getTimelineKinds(firm, alert)).filter(
            (kind) => kind === 'shown',
        ),
    ).toHaveLength(1)
})

test('a desk with no socket is a desk to a further press and to the mail, and its leaving is mailed', async ({
    testServer,
    firm,
}) => {
    const mail = async () =>
        (await testServer.mailbox.take(firm.admin.email)).text
    await show(firm.operator, await press(firm.guard))

    const alert = await press(firm.guard)
    expect(alert).toMatchObject(on(0))

    testServer.clock.set(NIGHT + MAIL_AFTER)
    await show(firm.operator, alert)
    await testServer.advance(0)
    expect(await mail()).toContain('nobody at the operations desk')

    await testServer.advance(PRESENCE_TTL)
    expect(await mail()).toContain('no operations desk is connected')
})

pairTest(
    'the desk of a killed process stops counting, until it connects to another',
    async ({ pair: { cluster, firm, faulty, healthy } }) => {
        await openLive(faulty.url, firm.operator.token)
        const alert = await press(firm.guard)
        expect(await show(firm.operator, alert)).toMatchObject(on(1))

        await faulty.kill()
        await cluster.advance(PRESENCE_TTL, [healthy])
        expect((await getAlertDetails(firm, alert)).alert).toMatchObject(NOBODY)

        await openLive(healthy.url, firm.operator.token)
        await cluster.advance(SECOND, [healthy])
        expect((await getAlertDetails(firm, alert)).alert).toMatchObject(on(1))
    },
)

test('a locked phone gets the emergency, but is no desk until it is unlocked', async ({
    testServer,
    firm,
}) => {
    const onPhone = watchEmergency(
        testServer,
        await openLive(testServer.url, firm.guard.token),
    )
    const desk = await openLiveWithoutHello(testServer.url)
    desk.setAway(true)
    desk.send({ type: 'hello', token: firm.operator.token, away: true })
    await desk.next('snapshot')

    const alert = await press(firm.guard)
    expect(alert).toMatchObject(NOBODY)
    await desk.next('alert.created')

    desk.setAway(false)
    await expect.poll(onPhone).toMatchObject(on(0))
    await show(firm.operator, alert)
    await expect.poll(onPhone).toMatchObject(on(1))

    desk.setAway(true)
    await expect.poll(onPhone).toMatchObject(NOBODY)
})
