import { offsetPoint } from '@wardline/domain/geo/distance'
import type { Fix } from '@wardline/domain/geo/position'
import { SECOND } from '@wardline/domain/time/units'
import { HARBOUR_DEPOT } from '../../../dev/server/fixtures/depot.ts'
import { fixAt } from '../../../dev/server/fixtures/roundSteps.ts'
import { NIGHT } from './scenario.ts'

export const FAR = 300_000

/** So many seconds after 01:00, and metres north of the depot. */
export function fixNorth(seconds: number, metres = 0, accuracyM = 8): Fix {
    const point = offsetPoint(HARBOUR_DEPOT, metres, 0)
    return { ...fixAt(point, NIGHT + seconds * SECOND), accuracyM }
}

export const OUTLIER_FIXES: [string, (seconds: number) => Fix][] = [
    ['at 0, 0', (seconds) => ({ ...fixNorth(seconds), lat: 0, lng: 0 })],
    ['300 km away', (seconds) => fixNorth(seconds, FAR, 330)],
    ['from a cell mast', (seconds) => fixNorth(seconds, 1500, 2000)],
]
