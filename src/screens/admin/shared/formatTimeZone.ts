/** New York, for America/New_York. */
export function formatZoneCity(timeZone: string): string {
    return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')
}
