import type { ParseResult } from './parsedText.ts'

/** Parses "45", "45 min", "1 h 30", "1:30" or "1,5 h" as a number of minutes. */
export function parseMinutes(text: string): ParseResult<number> {
    const plain = text
        .toLowerCase()
        .replace(/\s+/g, ' ')
        .trim()
        .replace(',', '.')
        .replace(/ ?m(in(ut[eo])?s?)?\.?$/, '')
        .replace(/ ?h(our|ora|r)?s? ?/, 'h')
    if (/^\d+(\.\d{1,2})?$/.test(plain)) return { value: Number(plain) }

    const [, hours, minutes = 0] =
        /^(\d+(?:\.\d+)?)h([0-5]?\d)?$/.exec(plain) ??
        /^(\d+):([0-5]\d)$/.exec(plain) ??
        []
    return hours === undefined
        ? { problem: 'notMinutes' }
        : { value: Math.round(Number(hours) * 60) + Number(minutes) }
}
