import { signInApi } from '@wardline/domain/accounts/signInApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { SIGNED_OUT_CLOSE_CODE } from '@wardline/domain/live/frames'
import { sql } from 'kysely'
import { expect } from 'vitest'
import type { Firm } from '../../../dev/server/fixtures/firm.ts'
import {
    openLiveWithoutHello,
    type LiveClient,
    openLive,
} from '../../../dev/server/fixtures/liveClient.ts'
import { acknowledge, press, resolve } from '../test/emergencies.ts'
import { retryUntilSuccess, test, viaServer } from '../test/faults/scenario.ts'

function getUnresolved({ alerts }: LiveClient) {
    return new Set(
        alerts.values().filter(({ status }) => status !== 'resolved'),
    )
}

function addGuards(firm: Firm, length: number) {
    return Promise.all(
        Array.from({ length }, (_, index) =>
            firm.addUser('patroller', `Guard ${index}`),
        ),
    )
}

/** Resolves one emergency and raises others, and gives back what is then unresolved. */
async function changeEmergencies(firm: Firm, earlier: Alert) {
    await resolve(firm.operator, earlier)
    const raised = await Promise.all(
        (await addGuards(firm, 4)).map((guard) => press(guard)),
    )
    return new Set([await acknowledge(firm.operator, raised.pop()!), ...raised])
}

test.for(['ended', 'stalled'])(
    'after LISTEN is %s, open sockets catch up and a revoked one closes',
    async (fault, { pair }) => {
        const { firm, faulty, healthy, link } = pair
        const earlier = await press(firm.guard)
        const desks = await Promise.all(
            [faulty, healthy].map(({ url }) =>
                openLive(url, firm.operator.token),
            ),
        )
        const phone = await openLive(faulty.url, firm.guard.token)
        const leaver = await openLive(faulty.url, firm.admin.token)

        link.stall('wardline-listen')
        await firm.admin.call(signInApi.signOut)
        const unresolved = await changeEmergencies(firm, earlier)
        if (fault === 'ended') link.end('wardline-listen')

        for (const desk of desks)
            await expect.poll(() => getUnresolved(desk)).toEqual(unresolved)
        await expect
            .poll(() => phone.alerts.get(earlier.id)?.status)
            .toBe('resolved')
        expect(await leaver.closed).toBe(SIGNED_OUT_CLOSE_CODE)
    },
)

test('while the database link is cut no desk is told that it is live, and afterwards none has missed anything', async ({
    pair,
}) => {
    const { firm, faulty, link } = pair
    const earlier = await press(firm.guard)
    const desk = await openLive(faulty.url, firm.operator.token)
    await desk.next('heartbeat')

    link.cut()
    const write = firm.guard.newWrite()
    await expect(
        press(viaServer(faulty, firm.guard), write),
    ).rejects.toMatchObject({ status: 500 })
    await expect(openLive(faulty.url, firm.admin.token)).rejects.toThrow('1013')
    const frameCount = desk.frames.length
    const unresolved = await changeEmergencies(firm, earlier)
    expect(await desk.closed).toBe(1013)
    expect(desk.frames).toHaveLength(frameCount)

    link.restore()
    unresolved.add(
        await retryUntilSuccess(() =>
            press(viaServer(faulty, firm.guard), write),
        ),
    )
    const again = await retryUntilSuccess(() =>
        openLive(faulty.url, firm.operator.token),
    )
    expect(getUnresolved(again)).toEqual(unresolved)
})

test('stalled connections in both pools are given up and replaced', async ({
    pair: { firm, faulty, link },
}) => {
    const [guard, operator] = [
        viaServer(faulty, firm.guard),
        viaServer(faulty, firm.operator),
    ]
    await Promise.all([1, 2, 3].map(() => press(guard)))
    await operator.call(alertsApi.counts)
    const write = guard.newWrite()

    link.stall()

    const alert = await retryUntilSuccess(() => press(guard, write))
    expect(
        await retryUntilSuccess(() => acknowledge(operator, alert)),
    ).toMatchObject({ presses: 4, status: 'acknowledged' })
    expect(faulty.loggedErrors.join()).toContain('PostgreSQL was silent')
})

test('a server that falls silent holding an emergency does not keep it locked', async ({
    pair,
}) => {
    const { cluster, firm, faulty, link } = pair
    const alert = await press(firm.guard)
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`

    await cluster.db.transaction().execute(async (db) => {
        await sql`select from alerts for update`.execute(db)
        acknowledge(viaServer(faulty, firm.operator), alert).catch(() => null)
        await expect
            .poll(async () => (await waiting.execute(cluster.db)).rows)
            .toHaveLength(1)
        link.stall()
    })

    const write = firm.guard.newWrite()
    expect(
        await retryUntilSuccess(() => press(firm.guard, write)),
    ).toMatchObject({
        presses: 2,
        version: 2,
    })
})

test('a server killed among presses loses none and doubles none', async ({
    pair: { firm, faulty, healthy },
}) => {
    const guards = await addGuards(firm, 40)
    const onFaulty = await openLive(faulty.url, firm.operator.token)
    const onHealthy = await openLive(healthy.url, firm.admin.token)

    const pressing = guards.map((guard) => {
        const write = guard.newWrite()
        return press(viaServer(faulty, guard), write).catch(() =>
            press(guard, write),
        )
    })
    await onHealthy.next('alert.created')
    await faulty.kill()

    const raised = new Set(await Promise.all(pressing))
    expect([...raised].map(({ presses }) => presses)).toEqual(
        guards.map(() => 1),
    )
    expect(await onFaulty.closed).toBe(1006)
    expect(
        getUnresolved(await openLive(healthy.url, firm.operator.token)),
    ).toEqual(raised)
    await expect.poll(() => getUnresolved(onHealthy)).toEqual(raised)
    expect(
        onHealthy.frames.filter(({ type }) => type === 'alert.created'),
    ).toHaveLength(40)
})

test('a client that never says hello, or stops answering, is disconnected', async ({
    pair: { firm, faulty },
}) => {
    const answering = await openLive(faulty.url, firm.admin.token)
    const mute = await openLiveWithoutHello(faulty.url)
    const asleep = await openLive(faulty.url, firm.operator.token)

    asleep.socket.removeAllListeners('message')

    expect(await Promise.all([mute.closed, asleep.closed])).toEqual([
        1008, 1006,
    ])
    await faulty.stop()
    expect(await answering.closed).toBe(1001)
    expect(await press(firm.guard)).toMatchObject({ noDesk: true })
})
