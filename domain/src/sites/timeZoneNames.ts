// Only the server imports this file: Hermes cannot list time zones.
import { tzOffset } from '@date-fns/tz'
import { toCurrentZoneName } from './renamedZones.ts'

export function listTimeZones(
    now: number,
): { name: string; offsetMin: number }[] {
    const names = Intl.supportedValuesOf('timeZone').map(toCurrentZoneName)
    return [...new Set([...names, 'UTC'])].map((name) => ({
        name,
        offsetMin: tzOffset(name, new Date(now)),
    }))
}

/**
 * The IANA name of a zone typed in any letter case, or null.
 * Offsets and abbreviations are not names: an offset knows no summer time, and Intl takes "BST" for Bangladesh.
 */
export function parseTimeZone(typed: string): string | null {
    if (!/\/|^utc$/i.test(typed)) return null
    try {
        const { timeZone } = new Intl.DateTimeFormat('en', {
            timeZone: typed.replaceAll(' ', '_'),
        }).resolvedOptions()
        return toCurrentZoneName(timeZone)
    } catch {
        return null
    }
}
