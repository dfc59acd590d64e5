import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { offsetPoint } from '../geo/distance.ts'
import type { Fix } from '../geo/position.ts'
import { SECOND } from '../time/units.ts'
import { cleanTrack, getDistanceWalked, shouldRecordFix } from './track.ts'

const START = { lat: 51.5, lng: -0.02, accuracyM: 8, at: 0, mocked: false }
const ACCELERATION = 3

function straightRoad(kmh: number, everySeconds = 5): Fix[] {
    const legs = Math.round(3000 / ((kmh / 3.6) * everySeconds))
    return Array.from({ length: legs + 1 }, (_, leg) => ({
        ...START,
        ...offsetPoint(START, (3000 * leg) / legs, 90),
        at: leg * everySeconds * SECOND,
    }))
}

function displace(fixes: Fix[], from: number, errors: number[][]): Fix[] {
    return fixes.map((fix, index) => {
        const [metres = 0, bearing = 0] = errors[index - from] ?? []
        return { ...fix, ...offsetPoint(fix, metres, bearing) }
    })
}

/** What a phone records with a fix every 5 s, and the true length. */
function travel(stages: { kmh: number; seconds: number; turn: number }[]) {
    const fixes: Fix[] = [START]
    let [here, speed, bearing, metres] = [START, 0, 0, 0]
    for (const { kmh, seconds, turn } of stages) {
        const heading = bearing + turn
        for (let second = 0; second < seconds; second++) {
            speed += clamp(kmh / 3.6 - speed, ACCELERATION)
            bearing += clamp(heading - bearing, 230 / Math.max(speed, 5))
            metres += speed
            here = {
                ...here,
                ...offsetPoint(here, speed, bearing),
                at: here.at + SECOND,
            }
            const isDue = here.at % (5 * SECOND) === 0
            if (isDue && shouldRecordFix(fixes.at(-1)!, here)) fixes.push(here)
        }
    }
    return { fixes, metres }
}

function clamp(value: number, limit: number) {
    return Math.max(-limit, Math.min(limit, value))
}

const error = (min: number, max: number) =>
    fc.tuple(fc.integer({ min, max }), fc.nat(359))

test.for([30, 50, 90, 130])(
    'three kilometres at %i km/h are measured and drawn whole',
    (kmh) => {
        for (const everySeconds of [1, 5, 15]) {
            const road = straightRoad(kmh, everySeconds)
            expect(getDistanceWalked(road)).toBe(3000)
            expect(cleanTrack(road)).toHaveLength(road.length)
        }
    },
)

test('drives with stops, bends and walks measure within 10%', async () => {
    const stage = fc.record({
        kmh: fc.constantFrom(0, 5, 20, 35, 50, 80, 130),
        seconds: fc.integer({ min: 10, max: 120 }),
        turn: fc.integer({ min: -180, max: 180 }),
    })
    await fc.assert(
        fc.property(
            fc.array(stage, { minLength: 6, maxLength: 20 }),
            fc.array(error(0, 4), { minLength: 500, maxLength: 500 }),
            (stages, jitter) => {
                const { fixes, metres } = travel([
                    { kmh: 50, seconds: 60, turn: 0 },
                    ...stages,
                    { kmh: 0, seconds: 30, turn: 0 },
                ])
                const measured = getDistanceWalked(displace(fixes, 0, jitter))
                expect(Math.abs(measured / metres - 1)).toBeLessThan(0.1)
            },
        ),
        { seed: 12, numRuns: 200 },
    )
})

test('a spike during a drive adds nothing', async () => {
    await fc.assert(
        fc.property(
            fc.constantFrom(30, 50, 90, 130),
            fc.integer({ min: 1, max: 15 }),
            error(100, 2000),
            (kmh, index, spike) => {
                const road = displace(straightRoad(kmh), index, [spike])
                expect(getDistanceWalked(road)).toBe(3000)
            },
        ),
        { seed: 13, numRuns: 500 },
    )
})

test.for([200, 550])(
    'three fixes that drift %i m off the road add nothing',
    (metres) => {
        const drift = [metres, 0]
        expect(
            getDistanceWalked(
                displace(straightRoad(50), 20, [drift, drift, drift]),
            ),
        ).toBe(3000)
    },
)

test('wild fixes in a row are not taken for a drive', async () => {
    const { fixes } = travel([{ kmh: 0, seconds: 300, turn: 0 }])
    await fc.assert(
        fc.property(
            fc.array(error(150, 800), { minLength: 2, maxLength: 4 }),
            (wild) => {
                expect(getDistanceWalked(displace(fixes, 8, wild))).toBe(0)
            },
        ),
        { seed: 14, numRuns: 500 },
    )
})
