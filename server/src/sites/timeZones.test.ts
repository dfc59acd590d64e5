import { expect, test } from 'vitest'
import { findTimeZoneAt, listTimeZones } from './timeZones.ts'

test.each([
    ['Houston', 'America/Chicago'],
    ['Barcelona', 'Europe/Madrid'],
    ['Mumbai', 'Asia/Kolkata'],
    ['Pacific Time', 'America/Los_Angeles'],
    ['hora del Pacífico', 'America/Los_Angeles'],
    ['Londres', 'Europe/London'],
    ['Nueva York', 'America/New_York'],
    ['Alemania', 'Europe/Berlin'],
    ['Rosario', 'America/Buenos_Aires'],
])('%s names the zone %s', async (typed, expected) => {
    const zone = (await listTimeZones(0)).find(({ name }) => name === expected)!

    expect([...zone.cities, ...zone.otherNames]).toContain(typed)
})

test('a position gives a zone that can be chosen, and none at sea', async () => {
    const choices = [null, ...(await listTimeZones(0)).map(({ name }) => name)]
    const found = new Set<string | null>()
    for (let lat = -90; lat <= 90; lat += 5)
        for (let lng = -180; lng <= 180; lng += 5)
            found.add(findTimeZoneAt({ lat, lng }))

    expect(choices).toEqual(expect.arrayContaining([...found]))
    expect(findTimeZoneAt({ lat: 34.05, lng: -118.24 })).toBe(
        'America/Los_Angeles',
    )
    expect(findTimeZoneAt({ lat: 40, lng: -45 })).toBeNull()
})
