import { setImmediate as nextTurn } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { throttleBodies } from './throttle.ts'

test('large bodies wait for the rest that the one before has earned, and no other does', async () => {
    const rests: { milliseconds: number; end: (value: null) => void }[] = []
    const pace = throttleBodies(
        100_000,
        (milliseconds) =>
            new Promise((end) => rests.push({ milliseconds, end })),
    )
    const admitted: number[] = []

    for (const bytes of [10_000, 30_000, 20_000, 200, 9_000_000])
        void pace({
            headers: { 'content-length': String(bytes) },
            routeOptions: { bodyLimit: 64_000 },
        }).then(() => admitted.push(bytes))
    await nextTurn()
    expect(new Set(admitted)).toEqual(new Set([10_000, 200, 9_000_000]))

    rests[0]!.end(null)
    await nextTurn()
    expect(admitted.slice(3)).toEqual([30_000])
    expect(rests.map(({ milliseconds }) => milliseconds)).toEqual([100, 300])
})
