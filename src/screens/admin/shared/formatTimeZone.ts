import { formatMinuteOfDay } from '@wardline/domain/plans/times'

/** New York, for America/New_York. */
export function formatZoneCity(timeZone: string): string {
    return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')
}

export function formatUtcOffset(offsetMin: number): string {
    return `UTC${offsetMin < 0 ? '-' : '+'}${formatMinuteOfDay(Math.abs(offsetMin))}`
}
