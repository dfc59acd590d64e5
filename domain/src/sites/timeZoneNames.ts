// Only the server imports this file: Hermes cannot list time zones.
import { tzOffset } from '@date-fns/tz'

// Intl still answers with these former names.
const RENAMED: Partial<Record<string, string>> = {
    'Africa/Asmera': 'Africa/Asmara',
    'America/Godthab': 'America/Nuuk',
    'Asia/Calcutta': 'Asia/Kolkata',
    'Asia/Katmandu': 'Asia/Kathmandu',
    'Asia/Rangoon': 'Asia/Yangon',
    'Asia/Saigon': 'Asia/Ho_Chi_Minh',
    'Atlantic/Faeroe': 'Atlantic/Faroe',
    'Europe/Kiev': 'Europe/Kyiv',
}

export function timeZonesAt(
    now: number,
): { name: string; offsetMin: number }[] {
    const names = Intl.supportedValuesOf('timeZone').map(
        (name) => RENAMED[name] ?? name,
    )
    return [...new Set([...names, 'UTC'])].map((name) => ({
        name,
        offsetMin: tzOffset(name, new Date(now)),
    }))
}

/**
 * The IANA name of a zone typed in any letter case, or null.
 * Offsets and abbreviations are not names: an offset knows no summer time, and Intl takes "BST" for Bangladesh.
 */
export function timeZoneNamed(typed: string): string | null {
    if (!/\/|^utc$/i.test(typed)) return null
    try {
        const { timeZone } = new Intl.DateTimeFormat('en', {
            timeZone: typed.replaceAll(' ', '_'),
        }).resolvedOptions()
        return RENAMED[timeZone] ?? timeZone
    } catch {
        return null
    }
}
