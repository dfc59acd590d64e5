import { setImmediate as nextTurn } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { throttleBodies } from './throttle.ts'

function openThrottle(getLoad = () => 0) {
    const waits: { milliseconds: number; end: (value: null) => void }[] = []
    const throttle = throttleBodies(
        100_000,
        (milliseconds) =>
            new Promise((end) => waits.push({ milliseconds, end })),
        () => getLoad,
    )
    const passed: number[] = []
    function send(orgId: string, bytes: number) {
        void throttle(orgId, {
            headers: { 'content-length': String(bytes) },
            routeOptions: { bodyLimit: 64_000 },
        }).then(() => passed.push(bytes))
    }
    return { waits, passed, send }
}

test('a large body waits in proportion to the size of the one before, and no other body waits', async () => {
    const { waits, passed, send } = openThrottle()

    for (const bytes of [10_000, 30_000, 20_000, 200, 9_000_000])
        send('northgate', bytes)
    await nextTurn()
    expect(new Set(passed)).toEqual(new Set([10_000, 200, 9_000_000]))

    waits[0]!.end(null)
    await nextTurn()
    expect(passed.slice(3)).toEqual([30_000])
    expect(waits.map(({ milliseconds }) => milliseconds)).toEqual([100, 300])
})

test("a body waits for only one of another organisation's 400", async () => {
    const { waits, passed, send } = openThrottle()
    for (let upload = 0; upload < 400; upload++) send('northgate', 50_000)
    send('southgate', 10_000)
    await nextTurn()

    waits[0]!.end(null)
    await nextTurn()

    expect(passed).toEqual([50_000, 10_000])
})

test.each([
    ['until it has caught up', [0.95, 0.6], 2],
    ['and no more than four times as long', [1, 1, 1, 1, 1, 1], 4],
])('a busy process holds the next body back, %s', async (_, loads, slots) => {
    const { waits, passed, send } = openThrottle(() => loads.shift()!)
    send('northgate', 10_000)
    send('northgate', 30_000)
    await nextTurn()

    for (let slot = 0; slot < slots; slot++) {
        expect(passed).toEqual([10_000])
        waits[slot]!.end(null)
        await nextTurn()
    }

    expect(passed).toEqual([10_000, 30_000])
})
