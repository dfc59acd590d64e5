import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { offsetPoint } from '../geo/distance.ts'
import type { Fix } from '../geo/position.ts'
import { type Checkpoint, method } from '../sites/schemas.ts'
import { MINUTE, SECOND } from '../time/units.ts'
import {
    evaluateEvidence,
    evaluatePosition,
    evaluateTag,
    findRetakeReason,
} from './evidence.ts'

const NOW = Date.parse('2027-01-14T01:00:00Z')
const dock: Checkpoint = {
    id: 'dock',
    name: 'Loading dock',
    lat: 51.5074,
    lng: -0.0218,
    radiusM: 30,
    nfcUid: '04A27C5E916B80',
    refPhotoId: null,
    methods: ['geo'],
}

function fixFrom(metres: number, change: Partial<Fix> = {}): Fix {
    return {
        ...offsetPoint(dock, metres, 70),
        accuracyM: 8,
        at: NOW,
        mocked: false,
        ...change,
    }
}

test.for([
    [38, { accuracyM: 8 }, null],
    [39, { accuracyM: 8 }, 'out_of_range'],
    [80, { accuracyM: 8 }, 'out_of_range'],
    [55, { accuracyM: 50 }, null],
    [56, { accuracyM: 50 }, 'out_of_range'],
    [0, { accuracyM: 51 }, 'weak_fix'],
    [0, { accuracyM: null }, 'weak_fix'],
    [0, { mocked: true }, 'mocked_fix'],
    [0, { at: NOW - 30 * SECOND }, null],
] as const)(
    'radius 30, %i m away with %o: %s',
    ([distanceM, change, shortfall]) => {
        expect(evaluatePosition(dock, fixFrom(distanceM, change), NOW)).toEqual(
            {
                shortfall,
                distanceM,
            },
        )
    },
)

test('a fix over 30 s old gives no distance, even where the tag passes', () => {
    const fix = fixFrom(100, { at: NOW - 31 * SECOND })
    const evidence = { tagUid: dock.nfcUid, photoId: null, fix }

    expect(evaluateEvidence(dock, evidence, NOW)).toEqual({
        shortfalls: ['stale_fix'],
        distanceM: null,
    })
    expect(
        evaluateEvidence({ ...dock, methods: ['nfc'] }, evidence, NOW),
    ).toEqual({ shortfalls: [], distanceM: null })
})

test.for([
    [['nfc', 'geo'], fixFrom(1100), 0, 'too_far'],
    [['nfc', 'geo'], fixFrom(1100, { accuracyM: 900 }), 0, null],
    [['nfc', 'geo'], fixFrom(1100, { at: NOW - 6 * MINUTE }), 0, null],
    [['nfc', 'geo'], null, 3 * MINUTE, null],
    [['nfc', 'geo'], fixFrom(5), 3 * MINUTE + SECOND, 'too_old'],
    [['nfc', 'photo'], fixFrom(1100), 0, null],
    [['nfc', 'photo'], null, 5 * MINUTE, 'too_old'],
] as const)(
    'evidence for %j, collected with %j and confirmed %i ms later: %s',
    ([methods, fix, wait, reason]) => {
        expect(
            findRetakeReason(
                { ...dock, methods: [...methods] },
                { at: NOW, fix },
                NOW + wait,
            ),
        ).toBe(reason)
    },
)

test('the boundary is the radius plus the accuracy up to 25 m, anywhere and in any direction', async () => {
    const geofences = fc.record({
        lat: fc.integer({ min: -85, max: 85 }),
        lng: fc.integer({ min: -180, max: 180 }),
        radiusM: fc.integer({ min: 10, max: 200 }),
    })
    await fc.assert(
        fc.property(
            geofences,
            fc.nat(50),
            fc.nat(359),
            (geofence, accuracyM, bearing) => {
                const edge = geofence.radiusM + Math.min(accuracyM, 25)
                const results = [edge, edge + 0.02].map(
                    (metres) =>
                        evaluatePosition(
                            geofence,
                            fixFrom(0, {
                                ...offsetPoint(geofence, metres, bearing),
                                accuracyM,
                            }),
                            NOW,
                        ).shortfall,
                )
                expect(results).toEqual([null, 'out_of_range'])
            },
        ),
        { seed: 5 },
    )
})

test('a tag matches in any spelling, and only in full', () => {
    expect(evaluateTag(dock, '04:a2:7c:5e:91:6b:80')).toBeNull()
    expect(evaluateTag(dock, '04A27C5E')).toBe('wrong_tag')
    expect(evaluateTag(dock, null)).toBe('no_tag')
})

test('a checkpoint passes exactly when every method that it requires does', async () => {
    await fc.assert(
        fc.property(
            fc.subarray(method.options, { minLength: 1 }),
            fc.subarray(method.options),
            (methods, given) => {
                const evidence = {
                    tagUid: given.includes('nfc') ? dock.nfcUid : null,
                    photoId: given.includes('photo') ? 'photo' : null,
                    fix: given.includes('geo') ? fixFrom(5) : null,
                }
                const lacking = methods.filter(
                    (required) => !given.includes(required),
                )
                expect(
                    evaluateEvidence({ ...dock, methods }, evidence, NOW)
                        .shortfalls,
                ).toHaveLength(lacking.length)
            },
        ),
        { seed: 6 },
    )
})
