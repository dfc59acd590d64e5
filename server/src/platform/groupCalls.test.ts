import { expect, test, vi } from 'vitest'
import { groupCalls } from './groupCalls.ts'

test('the wait grows with the last group up to its limit, and is short again after a lone call', async () => {
    const work = vi.fn((items: number[]) => Promise.resolve(items))
    const wait = vi.fn(() => Promise.resolve())
    const call = groupCalls({ work, wait, maxSize: 100, maxDelay: 50 })
    const sizes = [3, 20, 1, 1]

    for (const length of sizes) {
        const items = Array.from({ length }, (_, index) => index)
        expect(await Promise.all(items.map((item) => call(item)))).toEqual(
            items,
        )
    }

    expect(work.mock.calls.map(([items]) => items.length)).toEqual(sizes)
    expect(wait.mock.calls.flat()).toEqual([10, 30, 50, 10])
})
