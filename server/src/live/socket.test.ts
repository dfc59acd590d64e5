import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import type { AlertFacts } from '@wardline/domain/alerts/schemas'
import { SIGNED_OUT_CLOSE_CODE } from '@wardline/domain/live/frames'
import { expect } from 'vitest'
import { WebSocket } from 'ws'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { createFirm } from '../../../dev/server/fixtures/firm.ts'
import {
    getLiveUrl,
    type LiveClient,
    openLive,
    openLiveWithoutHello,
} from '../../../dev/server/fixtures/liveClient.ts'
import {
    acknowledge,
    press,
    raiseRoutineAlert,
    resolve,
} from '../test/emergencies.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { toPatrollerAlert } from '../alerts/mappers.ts'
import { MAX_SOCKETS_PER_USER } from './hub.ts'
import { MAX_FRAMES_PER_HEARTBEAT } from './socketSession.ts'

test('a patroller is sent only their own emergencies, and another firm none', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const colleague = await firm.addUser('patroller', 'Ben Okafor')
    const rival = await createFirm(testServer, 'Rival Guarding')
    const phone = await openLive(testServer.url, firm.guard.token)
    const desk = await openLive(testServer.url, firm.operator.token)
    const stranger = await openLive(testServer.url, rival.operator.token)
    const getAlertsUpTo = async (client: LiveClient, lastId: string) => {
        await client.next('alert.created', ({ alert }) => alert.id === lastId)
        return [...client.alerts.values()]
    }

    const routine = await raiseRoutineAlert(testServer, firm, round)
    const others = await press(colleague)
    const own = await press(firm.guard)
    const foreign = await press(rival.guard)

    expect(await getAlertsUpTo(phone, own.id)).toEqual([own])
    expect(await getAlertsUpTo(desk, own.id)).toEqual([routine, others, own])
    expect(await getAlertsUpTo(stranger, foreign.id)).toEqual([foreign])
})

test("a guard's snapshot holds their latest emergency, even a resolved one", async ({
    testServer,
    firm,
}) => {
    await resolve(firm.operator, await press(firm.guard))
    const latest = await resolve(firm.operator, await press(firm.guard))

    expect(
        (await openLive(testServer.url, firm.guard.token)).frames[0],
    ).toMatchObject({ alerts: [toPatrollerAlert(latest)] })
    expect(
        (await openLive(testServer.url, firm.operator.token)).frames[0],
    ).toMatchObject({ alerts: [] })
})

test('desks that connect while alerts are raised miss none', async ({
    testServer,
    firm,
}) => {
    const guards = await Promise.all(
        Array.from({ length: 15 }, (_, index) =>
            firm.addUser('patroller', `Guard ${index}`),
        ),
    )
    const opening: Promise<LiveClient>[] = []

    for (const guard of guards) {
        opening.push(openLive(testServer.url, firm.operator.token))
        await press(guard)
    }

    for (const desk of await Promise.all(opening))
        await expect.poll(() => desk.alerts.size).toBe(guards.length)
})

test('an alert many times too long for a NOTIFY commits and arrives whole', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const desk = await openLive(testServer.url, firm.operator.token)
    const facts: AlertFacts = {
        type: 'missed_round',
        scheduledStart: NIGHT,
        windowEnd: NIGHT,
        assigneeNames: ['a'.repeat(20_000), '警備😀"\\'.repeat(2000)],
    }

    const alert = await raiseRoutineAlert(testServer, firm, round, { facts })
    const taken = await acknowledge(firm.operator, alert)

    expect((await desk.next('alert.created')).alert).toEqual({
        ...alert,
        facts,
    })
    expect((await desk.next('alert.updated')).alert).toEqual(taken)
})

test('malformed frames are answered and harm nothing', async ({
    testServer,
    firm,
}) => {
    const desk = await openLiveWithoutHello(testServer.url)
    desk.send({ type: 'push.test' })
    expect((await desk.next('error')).error.code).toBe('helloFirst')
    desk.send({ type: 'hello', token: firm.operator.token })

    const secondHello = JSON.stringify({
        type: 'hello',
        token: firm.guard.token,
    })
    for (const junk of [
        '',
        '{',
        'null',
        '{"type":"hello"}',
        '{"type":"snapshot"}',
        Buffer.from([0xff, 0]),
        secondHello,
    ]) {
        desk.socket.send(junk)
        expect((await desk.next('error')).error.code).toBe('malformedFrame')
    }

    desk.send({ type: 'push.test' })
    await desk.next('push.test')
    const alert = await press(firm.guard)
    expect((await desk.next('alert.created')).alert).toEqual(alert)
})

test('a huge frame, a flood and one socket too many each close only that socket', async ({
    testServer,
    firm,
}) => {
    const { token } = firm.operator
    const [huge, flood, normal] = await Promise.all(
        Array.from({ length: MAX_SOCKETS_PER_USER }, () =>
            openLive(testServer.url, token),
        ),
    )

    const extra = await openLiveWithoutHello(testServer.url)
    extra.send({ type: 'hello', token })
    expect((await extra.next('error')).error.code).toBe('tooManySockets')
    huge!.socket.send('x'.repeat(2000))
    for (let sent = 0; sent <= 2 * MAX_FRAMES_PER_HEARTBEAT; sent++)
        flood!.send({ type: 'heartbeat' })

    expect(
        await Promise.all([extra.closed, huge!.closed, flood!.closed]),
    ).toEqual([1008, 1009, 1008])
    const alert = await press(firm.guard)
    expect((await normal!.next('alert.created')).alert).toEqual(alert)
})

test('an unknown token, a sign-out and a deactivation close with 4401', async ({
    testServer,
    firm,
}) => {
    const stranger = await openLiveWithoutHello(testServer.url)
    const desk = await openLive(testServer.url, firm.operator.token)
    const phone = await openLive(testServer.url, firm.guard.token)

    stranger.send({ type: 'hello', token: randomUUID() })
    await firm.operator.call(signInApi.signOut)
    await firm.admin.call(usersApi.deactivate, {
        params: { userId: firm.guard.id },
        body: {},
    })

    for (const { closed } of [stranger, desk, phone])
        expect(await closed).toBe(SIGNED_OUT_CLOSE_CODE)
})

test("an operator who is made a patroller loses the desk's socket", async ({
    testServer,
    firm,
}) => {
    const desk = await openLive(testServer.url, firm.operator.token)

    await firm.admin.call(usersApi.change, {
        params: { userId: firm.operator.id },
        body: { role: 'patroller' },
    })

    expect(await desk.closed).toBe(1012)
})

test('an upgrade to any other address is ended', async ({ testServer }) => {
    const socket = new WebSocket(
        getLiveUrl(testServer.url).replace('/live', '/alerts'),
    )

    await expect(once(socket, 'open')).rejects.toMatchObject({
        code: 'ECONNRESET',
    })
})
