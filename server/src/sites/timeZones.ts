import { setImmediate } from 'node:timers/promises'
import { tzOffset } from '@date-fns/tz'
import lookUpZone from '@photostructure/tz-lookup'
import { rawTimeZones } from '@vvo/tzdb'
import type { Point } from '@wardline/domain/geo/position'
import { cities as spanishCities } from '@wardline/domain/locales/es/cities'
import { language } from '@wardline/domain/locales/languages'
import { toCurrentZoneName } from '@wardline/domain/sites/renamedZones'
import type { TimeZoneChoice } from '@wardline/domain/sites/api'
import { parseTimeZone } from '@wardline/domain/sites/timeZoneNames'

type NamedZone = Omit<TimeZoneChoice, 'offsetMin'>

function nameZone(name: string): NamedZone {
    const known = rawTimeZones.find(({ group }) => group.includes(name))
    // A group also holds small zones that merely keep the same time today.
    if (!known || parseTimeZone(known.name) !== name)
        return { name, cities: [], otherNames: [] }

    const cities = known.mainCities.filter(Boolean)
    const inEachLanguage = language.options.flatMap((locale) => [
        new Intl.DateTimeFormat(locale, {
            timeZone: name,
            timeZoneName: 'longGeneric',
        })
            .formatToParts()
            .find(({ type }) => type === 'timeZoneName')?.value,
        new Intl.DisplayNames(locale, { type: 'region' }).of(known.countryCode),
    ])
    const inSpanish = [...name.replaceAll('_', ' ').split('/'), ...cities].map(
        (city) => spanishCities[city],
    )
    const otherNames = new Set([
        known.alternativeName,
        ...inEachLanguage,
        ...inSpanish,
    ])
    return {
        name,
        cities,
        otherNames: [...otherNames].filter((other) => other !== undefined),
    }
}

let namedZones: Promise<NamedZone[]> | undefined

/** Intl is slow to name hundreds of zones, so this yields between them, and no SOS waits for it. */
async function nameZones(): Promise<NamedZone[]> {
    const zones: NamedZone[] = []
    for (const name of new Set([
        ...Intl.supportedValuesOf('timeZone').map(toCurrentZoneName),
        'UTC',
    ])) {
        zones.push(nameZone(name))
        await setImmediate()
    }
    return zones
}

export async function listTimeZones(now: number): Promise<TimeZoneChoice[]> {
    namedZones ??= nameZones()
    return (await namedZones).map((zone) => ({
        ...zone,
        offsetMin: tzOffset(zone.name, new Date(now)),
    }))
}

/** Null at sea. Within a few kilometres of a border it can give the neighbour's zone, so it is only a proposal. */
export function findTimeZoneAt({ lat, lng }: Point): string | null {
    const name = lookUpZone(lat, lng)
    return name.startsWith('Etc/') ? null : parseTimeZone(name)
}
