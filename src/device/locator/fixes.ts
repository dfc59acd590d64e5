import type { Fix } from '@wardline/domain/geo/position'
import { SECOND } from '@wardline/domain/time/units'

export const FIX_INTERVAL = 5 * SECOND

/** What expo-location and the browser have in common. */
interface Reading {
    readonly coords: {
        readonly latitude: number
        readonly longitude: number
        readonly accuracy: number | null
    }
    readonly timestamp: number
    readonly mocked?: boolean
}

export function toFix({ coords, timestamp, mocked = false }: Reading): Fix {
    const { latitude, longitude, accuracy } = coords
    // iOS marks an invalid fix with a negative accuracy, and gives fractions of a millisecond.
    return {
        lat: latitude,
        lng: longitude,
        accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : null,
        at: Math.round(timestamp),
        mocked,
    }
}
