import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { offsetPoint } from '../geo/distance.ts'
import type { Fix } from '../geo/position.ts'
import { SECOND } from '../time/units.ts'
import { getDistanceWalked, shouldRecordFix, cleanTrack } from './track.ts'

const GATE = { lat: 51.5074, lng: -0.0218 }

function fix(metres: number, seconds: number, bearing = 90): Fix {
    return {
        ...offsetPoint(GATE, metres, bearing),
        accuracyM: 8,
        at: seconds * SECOND,
        mocked: false,
    }
}

/** 400 m due east, with a point every 20 m and 15 s. */
const walk = Array.from({ length: 21 }, (_, step) =>
    fix(step * 20, 15 + step * 15),
)

test('a point is recorded every 15 s or 20 m, and a replayed one never', () => {
    const previous = fix(0, 100)
    expect(shouldRecordFix(null, previous)).toBe(true)
    const next = [fix(19, 114), fix(0, 115), fix(20.1, 105), fix(90, 99)]
    expect(next.map((one) => shouldRecordFix(previous, one))).toEqual([
        false,
        true,
        true,
        false,
    ])
})

test('a 400 m walk with one 550 m spike that claims 20 m accuracy measures 400 m ± 5%', async () => {
    await fc.assert(
        fc.property(
            fc.nat(20),
            fc.constantFrom(-7, 7),
            fc.nat(359),
            (step, seconds, bearing) => {
                const beside = walk[step]!
                const spike = {
                    ...beside,
                    ...offsetPoint(beside, 550, bearing),
                    accuracyM: 20,
                    at: beside.at + seconds * SECOND,
                }
                expect(
                    Math.abs(getDistanceWalked([...walk, spike]) - 400),
                ).toBeLessThanOrEqual(20)
                expect(cleanTrack([...walk, spike])).toEqual(cleanTrack(walk))
            },
        ),
        { seed: 9, numRuns: 500 },
    )
})

test('a spike that lasts three fixes, or follows minutes with no signal, adds nothing', () => {
    const drifted = walk.map((one, step) =>
        step >= 8 && step <= 10 ? { ...one, ...offsetPoint(one, 550, 0) } : one,
    )
    expect(getDistanceWalked(drifted)).toBe(400)
    expect(getDistanceWalked([...walk.slice(0, 3), ...drifted.slice(10)])).toBe(
        400,
    )
})

test('standing still adds nothing, however the fixes wander within their accuracy', async () => {
    await fc.assert(
        fc.property(
            fc.array(fc.tuple(fc.nat(7), fc.nat(359)), {
                minLength: 20,
                maxLength: 200,
            }),
            (wander) => {
                expect(
                    getDistanceWalked(
                        wander.map(([metres, bearing], step) =>
                            fix(metres, step * 15, bearing),
                        ),
                    ),
                ).toBe(0)
            },
        ),
        { seed: 10 },
    )
})

test('poor and mocked fixes are left out', () => {
    const outlier = fix(60, 22, 0)
    const poor = [
        { ...outlier, accuracyM: 51 },
        { ...outlier, accuracyM: null },
        { ...outlier, mocked: true },
    ]
    expect(getDistanceWalked([...walk, outlier])).toBeGreaterThan(480)
    expect(getDistanceWalked([...walk, ...poor])).toBe(400)
})

test('a drive with no fixes, between two walks, counts as a straight line', () => {
    const second = walk.map((one) => ({
        ...one,
        ...offsetPoint(one, 3000, 0),
        at: one.at + 400 * SECOND,
    }))
    expect(cleanTrack([...walk, ...second])).toHaveLength(42)
    expect(getDistanceWalked([...walk, ...second])).toBeCloseTo(
        800 + Math.hypot(3000, 400),
        -1,
    )
})

test('the order of arrival does not matter', async () => {
    await fc.assert(
        fc.property(
            fc.shuffledSubarray(walk, { minLength: walk.length }),
            (shuffled) => {
                expect(getDistanceWalked(shuffled)).toBe(400)
            },
        ),
        { seed: 11 },
    )
})
