import { expect, test } from 'vitest'
import { offsetPoint } from '../geo/distance.ts'
import { toPlace } from './place.ts'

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

        expect(toPlace(jetty, offsetPoint(jetty, 60, bearing))).toEqual({
            checkpointName: 'Jetty',
            distanceM: 60,
            direction,
        })
    },
)
