/** Turns a number as people write it into a `tel:` URL. The 0 in "+44 (0)20" is not dialled. */
export function toTelUrl(number: string): string {
    const dialled = number.trim().startsWith('+')
        ? number.replace('(0)', '')
        : number
    return `tel:${dialled.replace(/[^\d+*#,;]/g, '').replaceAll('#', '%23')}`
}
