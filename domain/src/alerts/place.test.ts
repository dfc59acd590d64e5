import { expect, test } from 'vitest'
import { pointFrom } from '../geo/distance.ts'
import { placeBeside, supersedes } from './place.ts'

test.each([
    [22, 'north'],
    [23, 'northEast'],
    [90, 'east'],
    [225, 'southWest'],
    [337, 'northWest'],
    [338, 'north'],
])(
    'a bearing of %i° is %s, even across the date line',
    (bearing, direction) => {
        const jetty = { name: 'Jetty', lat: -16.8, lng: 179.9999 }

        expect(placeBeside(jetty, pointFrom(jetty, 60, bearing))).toEqual({
            checkpointName: 'Jetty',
            distanceM: 60,
            direction,
        })
    },
)

test.for([
    ['an older one', { at: -1 }, false],
    ['a cell fix that covers it', { accuracyM: 2000 }, false],
    ['a cell fix from elsewhere', { accuracyM: 900 }, true],
    ['a cell fix two minutes on', { accuracyM: 2000, at: 120_000 }, true],
    ['a slightly worse one', { lat: 51, accuracyM: 30 }, true],
] as const)(
    'whether a position good to 8 m gives way to %s',
    ([, changes, givesWay]) => {
        const held = { lat: 51, lng: 0, accuracyM: 8, at: 0 }
        expect(
            supersedes({ ...held, lat: 51.01, at: 3000, ...changes }, held),
        ).toBe(givesWay)
    },
)
