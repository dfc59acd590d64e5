import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { bearingBetween, metresBetween, offsetPoint } from './distance.ts'

const between = (min: number, max: number) =>
    fc.double({ min, max, noNaN: true })
const anywhere = fc.record({ lat: between(-90, 90), lng: between(-180, 180) })

test('a degree along the equator is 111,195 m, across the date line too', () => {
    expect(metresBetween({ lat: 0, lng: 0 }, { lat: 0, lng: 1 })).toBeCloseTo(
        111_195,
        0,
    )
    expect(
        metresBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }),
    ).toBeCloseTo(111_195, 0)
})

test('distance is the same both ways, and no detour is shorter', async () => {
    await fc.assert(
        fc.property(anywhere, anywhere, anywhere, (a, b, via) => {
            expect(metresBetween(a, b)).toBeCloseTo(metresBetween(b, a), 0)
            expect(metresBetween(a, b)).toBeLessThanOrEqual(
                metresBetween(a, via) + metresBetween(via, b) + 1,
            )
        }),
        { seed: 1 },
    )
})

test('going so far on a bearing ends that far away on that bearing', async () => {
    const start = fc.record({ lat: between(-85, 85), lng: between(-180, 180) })
    await fc.assert(
        fc.property(
            start,
            between(1, 50_000),
            between(1, 359),
            (from, metres, bearing) => {
                const to = offsetPoint(from, metres, bearing)
                expect(metresBetween(from, to)).toBeCloseTo(metres, 2)
                expect(bearingBetween(from, to)).toBeCloseTo(bearing, 2)
            },
        ),
        { seed: 2 },
    )
})
