import { setImmediate as nextTurn } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { throttleBodies } from './throttle.ts'

function openThrottle() {
    const waits: { milliseconds: number; end: (value: null) => void }[] = []
    const throttle = throttleBodies(
        100_000,
        (milliseconds) =>
            new Promise((end) => waits.push({ milliseconds, end })),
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
