import { formatMinuteOfDay } from '@wardline/domain/plans/times'

/** New York, for America/New_York. */
export function cityOf(timeZone: string): string {
    return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')
}

export function offsetLabel(offsetMin: number): string {
    return `UTC${offsetMin < 0 ? '-' : '+'}${formatMinuteOfDay(Math.abs(offsetMin))}`
}
