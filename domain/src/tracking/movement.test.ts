import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { offsetPoint } from '../geo/distance.ts'
import type { Position } from '../geo/position.ts'
import { type Anchor, moveAnchor } from './movement.ts'
import { TRACK_INTERVAL } from './track.ts'

const GATE = { lat: 51.5074, lng: -0.0218 }

type Reading = readonly [metres: number, accuracyM?: number, bearing?: number]

function toFixes(readings: readonly Reading[]): Position[] {
    return readings.map(([metres, accuracyM = 8, bearing = 90], index) => ({
        ...offsetPoint(GATE, metres, bearing),
        accuracyM,
        at: index * TRACK_INTERVAL,
    }))
}

const getMovedAt = (...readings: Reading[]) =>
    moveAnchor(null, null, toFixes(readings))?.movedAt ?? null

const accuracy = fc.integer({ min: 3, max: 500 })

test('fixes that are each wrong by up to twice their accuracy are no move', async () => {
    const jitter = fc
        .tuple(fc.nat(195), accuracy, fc.nat(359))
        .map(([percent, ...rest]): Reading => [
            (rest[0] * percent) / 100,
            ...rest,
        ])
    await fc.assert(
        fc.property(fc.array(jitter, { minLength: 40 }), (readings) => {
            expect(getMovedAt(...readings)).toBeNull()
        }),
        { seed: 14 },
    )
})

test('one stray fix is no move, and two in a row are', () => {
    expect(getMovedAt([0], [200], [0], [0])).toBeNull()
    expect(getMovedAt([0], [200], [205], [205])).toBe(2 * TRACK_INTERVAL)
})

test('a slow walk is a move, also after a vague first fix', () => {
    const walk = Array.from({ length: 12 }, (_, step): Reading => [5 * step])
    expect(getMovedAt([0, 900], ...walk)).toBe(9 * TRACK_INTERVAL)
})

test('the result does not depend on how the fixes were batched', async () => {
    const readings = fc.array(fc.tuple(fc.nat(300), accuracy, fc.nat(359)))
    await fc.assert(
        fc.property(readings.map(toFixes), (fixes) => {
            const oneByOne = fixes.reduce<Anchor | null>(
                (anchor, fix, index) =>
                    moveAnchor(anchor, fixes[index - 1] ?? null, [fix]),
                null,
            )
            expect(oneByOne).toEqual(moveAnchor(null, null, fixes))
        }),
        { seed: 14 },
    )
})
