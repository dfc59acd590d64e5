import type { CompassPoint } from '../alerts/schemas.ts'
import type { Language } from './languages.ts'

/** For the desk and for mail, which must name a place alike. */
export const COMPASS_NAMES: Record<Language, Record<CompassPoint, string>> = {
    en: {
        north: 'north',
        northEast: 'north-east',
        east: 'east',
        southEast: 'south-east',
        south: 'south',
        southWest: 'south-west',
        west: 'west',
        northWest: 'north-west',
    },
    es: {
        north: 'norte',
        northEast: 'noreste',
        east: 'este',
        southEast: 'sureste',
        south: 'sur',
        southWest: 'suroeste',
        west: 'oeste',
        northWest: 'noroeste',
    },
}
