import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { parseCoordinates } from './coordinates.ts'

const near = (lat: number, lng: number) => ({
    value: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) },
})

test.each([
    '51.5074, -0.0218',
    ' 51.5074,-0.0218\n',
    '51.5074\t−0.0218',
    '(51.5074; -0.0218)',
    '51,5074 -0,0218',
    '51,5074, -0,0218',
    '51,5074,-0,0218',
    '51.5074° N, 0.0218° W',
    '51.5074n0.0218w',
    '51,5074 N 0,0218 O',
    '0.0218 W 51.5074 N',
    'N 51.5074 W 0.0218',
    `51°30'26.6"N 0°01'18.5"W`,
    `N51° 30.444' W0° 1.308'`,
    'Lat: 51.5074, Long: -0.0218',
    'https://maps.example/place/Depot/@51.6,-0.3,17z/data=!3d51.5074!4d-0.0218',
    'https://maps.example/?q=51.5074%2C-0.0218',
    'geo:51.5074,-0.0218',
    '51.5074, -0.0218.',
    '51,5074 -0,0218.',
    'N 51 30.444 W 0 1.308',
    '51 30 26,6 N, 0 1 18,5 O',
    '51:30:26.6N 0:01:18.5W',
    '51:30:26.6, -0:01:18.5',
    'https://maps.example/maps/search/51.5074,+-0.0218',
    'https://maps.example/maps/search/51.5074,%20-0.0218/@51.6,-0.3,17z',
])('%j is the depot', (text) => {
    expect(parseCoordinates(text)).toEqual(near(51.5074, -0.0218))
})

test.each([
    ['51.5074', 'oneCoordinate'],
    ['51,5074', 'oneCoordinate'],
    ['51,50,21', 'coordinatesAmbiguous'],
    ['51.5 N, -0.02 W', 'coordinateSignAndLetter'],
    ['51.5 N, 0.02 S', 'coordinatesOnOneAxis'],
    ['151.2, -33.9', 'latitudeOutOfRange'],
    ['51.5, 181', 'longitudeOutOfRange'],
    [`51°61' N 0°1' W`, 'notCoordinates'],
    ['51.5, -0.02, 14.0', 'notCoordinates'],
    ['51 30.444 0 1.308', 'notCoordinates'],
    ['N 51 60 W 0 1', 'notCoordinates'],
    ['https://maps.app.goo.gl/Xy12Ab34', 'linkWithoutCoordinates'],
    ['Harbour Depot goo.gl/maps/51', 'linkWithoutCoordinates'],
    ['14 Quay Road', 'notCoordinates'],
])('%j is refused as %s', (text, problem) => {
    expect(parseCoordinates(text)).toEqual({ problem })
})

test('any point survives being written with decimal points or decimal commas', async () => {
    const degrees = (limit: number) =>
        fc
            .integer({ min: -limit * 1e5, max: limit * 1e5 })
            .map((units) => units / 1e5)
    await fc.assert(
        fc.property(
            degrees(90),
            degrees(180),
            fc.constantFrom('.', ','),
            fc.constantFrom(', ', ',', ' ', ';'),
            (lat, lng, mark, between) => {
                const text = [lat, lng]
                    .map((angle) => angle.toFixed(5).replace('.', mark))
                    .join(between)

                expect(parseCoordinates(text)).toEqual(near(lat, lng))
            },
        ),
        { seed: 515074, numRuns: 300 },
    )
})
