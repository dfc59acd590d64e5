import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { SECOND } from '../time/units.ts'
import {
    getAcceptedPosition,
    MAX_LOOKBACK_FIXES,
    buildTrail,
} from './positionFilter.ts'
import { offsetPoint } from './distance.ts'
import type { Position } from './position.ts'

const GATE = { lat: 51.5074, lng: -0.0218 }
const FAR = 300_000

/** So many metres north of the gate. */
function fix(seconds: number, metres = 0, accuracyM: number | null = 8) {
    return { ...offsetPoint(GATE, metres, 0), accuracyM, at: seconds * SECOND }
}

const zero = (seconds: number) => ({ ...fix(seconds), lat: 0, lng: 0 })
const byTime = (one: Position, other: Position) => one.at - other.at

/** The position after each batch, for a server that keeps only the position and the raw fixes. */
function receive(batches: Position[][], start: Position | null = null) {
    const stored: Position[] = []
    let current = start
    return batches.map((batch) => {
        const since = stored
            .filter(({ at }) => current && at > current.at)
            .sort(byTime)
            .slice(-MAX_LOOKBACK_FIXES)
        current = getAcceptedPosition(current, [...since, ...batch])
        stored.push(...batch)
        return current
    })
}

test.for<[string, Position[], number | null]>([
    ['0, 0 alone', [zero(0)], null],
    ['0, 0 however often', [fix(0), zero(5), zero(10), zero(15), zero(9e6)], 0],
    ['an older fix', [fix(10), fix(5, 20)], 0],
    ['a jump of 300 km', [fix(0), fix(5, FAR, 330)], 0],
    ['a jump of unknown accuracy', [fix(0), fix(5, FAR, null)], 0],
    ['a jump that one fix confirms', [fix(0), fix(5, FAR), fix(10, FAR)], 0],
    ['a jump sent three times', [fix(0), ...Array(3).fill(fix(5, FAR))], 0],
    [
        'jumps that disagree',
        [fix(0), fix(5, FAR), fix(10, -FAR), fix(15, 2 * FAR)],
        0,
    ],
    [
        'one jump again and again, between good fixes',
        [fix(0), fix(5, FAR), fix(10, FAR), fix(15), fix(20, FAR)],
        3,
    ],
    [
        'a jump whose confirmations lie far apart',
        [
            fix(0),
            fix(5, FAR),
            fix(10, FAR),
            ...Array.from({ length: MAX_LOOKBACK_FIXES }, (_, n) =>
                zero(15 + n),
            ),
            fix(60, FAR),
        ],
        0,
    ],
    ['a wrong first fix', [fix(0, FAR), fix(5), fix(10), fix(15)], 3],
    [
        'a wrong first fix, and more noise',
        [fix(0, FAR), fix(5), zero(10), fix(15), fix(20, -FAR), fix(25)],
        5,
    ],
    ['a car at 180 km/h', [fix(0), fix(5, 250), fix(10, 500)], 2],
    ['a car that leaves a tunnel', [fix(0), fix(600, 20_000)], 1],
    ['a cell fix that covers a good one', [fix(0, 0, 30), fix(5, 90, 100)], 0],
    ['a cell fix that just misses it', [fix(0), fix(5, 1700, 1500)], 0],
    [
        'cell fixes that grow ever vaguer',
        [fix(0), fix(5, 50, 60), fix(10, 90, 100), fix(15, 150, 180)],
        0,
    ],
    ['a cell fix two minutes on', [fix(0), fix(120, 1500, 2000)], 1],
    ['a cell fix alone', [fix(0, 0, 2000)], 0],
    ['nothing but cell fixes', [fix(0, 0, 800), fix(5, 300, 900)], 1],
    ['a good fix after a cell fix', [fix(0, 1500, 2000), fix(5)], 1],
    ['a slightly worse fix', [fix(0), fix(5, 10, 45)], 1],
])('which fix is accepted after %s', ([, fixes, index]) => {
    const expected = index === null ? null : fixes[index]
    expect(receive(fixes.map((one) => [one])).at(-1)).toEqual(expected)
    expect(getAcceptedPosition(null, fixes)).toEqual(expected)
})

test('a position stored at 0, 0 is replaced by the next fix', () => {
    expect(getAcceptedPosition(zero(10), [fix(5)])).toEqual(fix(5))
})

test('a trail leaves out what was accepted and then corrected, and what never was', () => {
    const before = [5, 10, 15].map((seconds) => fix(seconds, seconds))
    const outlier = [20, 25, 30].map((seconds) => fix(seconds, FAR))
    const after = [35, 40, 45].map((seconds) => fix(seconds, seconds))
    const hoursLater = fix(9000)

    expect(
        buildTrail(hoursLater, [
            ...[fix(0, -FAR), ...before, ...outlier, ...after],
            ...[fix(47, 900, 2000), fix(50, FAR), hoursLater, zero(9005)],
        ]),
    ).toEqual([...before, ...after, hoursLater])
})

const leg = fc.record({
    seconds: fc.integer({ min: 2, max: 30 }),
    metresASecond: fc.nat(50),
    bearing: fc.nat(359),
    accuracyM: fc.integer({ min: 3, max: 50 }),
    noise: fc.constantFrom('none', 'zero', 'jump', 'cell'),
})

/** A journey on foot or by car, anywhere on earth, with at most one bad fix a second after each true one. */
const journeys = fc
    .tuple(
        fc.integer({ min: -80, max: 80 }),
        fc.integer({ min: -180, max: 180 }),
        fc.array(leg, { minLength: 3, maxLength: 30, size: 'max' }),
    )
    .map(([lat, lng, legs]) => {
        let here = { lat: lat + 0.5, lng, at: 0 }
        const truth: Position[] = []
        const fixes: Position[] = []
        for (const { seconds, bearing, accuracyM, noise, ...pace } of legs) {
            const at = here.at + seconds * SECOND
            const metres = pace.metresASecond * seconds
            here = { ...offsetPoint(here, metres, bearing), at }
            const off = (errorM: number, claimedM: number, after: number) => ({
                ...offsetPoint(here, errorM, 7 * bearing),
                accuracyM: claimedM,
                at: at + after,
            })
            const good = off(0.9 * accuracyM, accuracyM, 0)
            const bad = {
                none: [],
                zero: [{ ...off(0, accuracyM, SECOND), lat: 0, lng: 0 }],
                jump: [off(FAR, 10 * accuracyM, SECOND)],
                cell: [off(900, 2000, SECOND)],
            }
            truth.push(good)
            fixes.push(good, ...bad[noise])
        }
        return { truth, fixes }
    })

const anyFixes = fc
    .uniqueArray(
        fc.tuple(
            fc.nat(300),
            fc.constantFrom(null, 0, 40, 600, 5000, FAR, -FAR),
            fc.constantFrom(null, 8, 60, 330, 2000),
        ),
        { selector: ([seconds]) => seconds, maxLength: 40, size: 'max' },
    )
    .map((drawn) =>
        drawn.map(([seconds, metres, accuracyM]) =>
            metres === null ? zero(seconds) : fix(seconds, metres, accuracyM),
        ),
    )

test('every true fix of a journey is followed at once, no bad one ever is, and the trail is the journey', async () => {
    await fc.assert(
        fc.property(journeys, ({ truth, fixes }) => {
            expect(receive(fixes.map((one) => [one]))).toEqual(
                fixes.map(({ at }) => truth.findLast((one) => one.at <= at)),
            )
            expect(buildTrail(truth.at(-1)!, fixes)).toEqual(truth)
        }),
        { seed: 11, numRuns: 300 },
    )
})

test('a wrong first fix is corrected by the third true one, and leaves the trail', async () => {
    await fc.assert(
        fc.property(journeys, ({ truth, fixes }) => {
            const wrong = { ...fix(0), ...offsetPoint(truth[0]!, 3 * FAR, 90) }
            const positions = receive([wrong, ...fixes].map((one) => [one]))

            expect(positions).toEqual(expect.arrayContaining(truth.slice(2)))
            expect(buildTrail(truth.at(-1)!, [wrong, ...truth])).toEqual(truth)
        }),
        { seed: 12, numRuns: 300 },
    )
})

test('arriving late or twice, fixes never take the position back in time or to a jump', async () => {
    const arrivals = journeys.chain(({ truth, fixes }) => {
        const accurate = fixes.filter(({ accuracyM }) => accuracyM !== 2000)
        return fc.tuple(
            fc.constant(truth),
            fc.shuffledSubarray([...accurate, ...accurate], {
                minLength: 2 * accurate.length,
            }),
        )
    })
    await fc.assert(
        fc.property(arrivals, ([truth, arrived]) => {
            const positions = receive(
                arrived.map((one) => [one]),
                truth[0],
            ) as Position[]

            expect(truth).toEqual(expect.arrayContaining(positions))
            expect(positions).toEqual(positions.toSorted(byTime))
            expect(positions.at(-1)).toEqual(truth.at(-1))
        }),
        { seed: 13, numRuns: 300 },
    )
})

test('whatever the fixes, one shuffled batch gives the same position as sending each in turn', async () => {
    await fc.assert(
        fc.property(anyFixes, (fixes) => {
            const oneByOne = fixes.toSorted(byTime).map((one) => [one])
            expect(getAcceptedPosition(null, [...fixes, ...fixes])).toEqual(
                receive(oneByOne).at(-1) ?? null,
            )
        }),
        { seed: 14, numRuns: 1000 },
    )
})
