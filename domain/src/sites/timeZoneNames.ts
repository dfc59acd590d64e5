// Only the server imports this file: Hermes knows too little of time zones.
import { toCurrentZoneName } from './renamedZones.ts'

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
