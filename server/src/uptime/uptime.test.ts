import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect, vi } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Firm } from '../../../dev/server/fixtures/firm.ts'
import { startRound } from '../../../dev/server/fixtures/roundSteps.ts'
import { test as testWithPair } from '../test/faults/scenario.ts'
import { getAlerts, minute } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

async function startAndFallSilent(firm: Firm) {
    const { round } = await planDepot(firm, { checkpoints: { Gate: ['geo'] } })
    await startRound(firm.guard, round)
    return () => getAlerts(firm, 'lost_contact')
}

testWithPair(
    'time with no process running delays lost contact by exactly that time',
    async ({ pair: { cluster, firm, faulty, healthy } }) => {
        const lost = await startAndFallSilent(firm)
        await cluster.advance(2 * MINUTE, [healthy, faulty])
        await Promise.all([healthy.kill(), faulty.kill()])
        await cluster.advance(7 * MINUTE, [])

        const port = Number(new URL(healthy.url).port)
        const restarted = await cluster.start({ port })
        await cluster.advance(3 * MINUTE - SECOND, [restarted])
        expect(await lost()).toEqual([])
        await cluster.advance(MINUTE, [restarted])

        expect(await lost()).toMatchObject([
            { raisedAt: minute(12), facts: { lastContactAt: minute(0) } },
        ])
    },
)

testWithPair(
    'a process that cannot reach the database is an outage only while no other can',
    async ({ pair: { cluster, firm, faulty, healthy, link } }) => {
        const lost = await startAndFallSilent(firm)
        link.cut()
        await cluster.advance(2 * MINUTE, [healthy, faulty])
        await healthy.kill()
        await cluster.advance(7 * MINUTE, [faulty])

        link.restore()
        await cluster.advance(0, [faulty])
        await cluster.advance(10 * MINUTE, [faulty])

        await cluster.start({ port: Number(new URL(healthy.url).port) })
        expect(await lost()).toMatchObject([{ raisedAt: minute(12) }])
    },
)

test('a machine that was suspended heard nothing meanwhile', async ({
    testServer,
    firm,
    onTestFinished,
}) => {
    const lost = await startAndFallSilent(firm)
    const realNow = Date.now
    const now = vi.spyOn(Date, 'now')
    onTestFinished(() => now.mockRestore())

    now.mockImplementation(() => realNow() + 7 * MINUTE)
    await testServer.advance(7 * MINUTE)
    expect(await lost()).toEqual([])

    await testServer.advance(5 * MINUTE)
    expect(await lost()).toMatchObject([{ raisedAt: minute(12) }])
})
