import type { Point } from '../geo/position.ts'
import type { ParseResult } from './parsedText.ts'

interface Angle {
    readonly degrees: number
    /** Known only from a compass letter. */
    readonly axis: keyof Point | undefined
}

// O is the Spanish "oeste".
const AXES: Partial<Record<string, keyof Point>> = {
    N: 'lat',
    S: 'lat',
    E: 'lng',
    W: 'lng',
    O: 'lng',
}
const NUMBER = String.raw`(\d+(?:\.\d+)?)`
const ANGLE = `([+-])?${NUMBER}(?: ?°(?: ?${NUMBER} ?')?(?: ?${NUMBER} ?")?)?`

function createPairPattern(coordinate: string): RegExp {
    return new RegExp(`^(${coordinate})[ ,;/]+(${coordinate})$`)
}

const LETTERS_AFTER = createPairPattern(`${ANGLE}(?: ?[NSEWO])?`)
const LETTERS_BEFORE = createPairPattern(`[NSEWO] ?${ANGLE}`)
const GROUPS_PER_COORDINATE = 5

/** A map link holds its pin as `!3d…!4d…`, and otherwise as a pair. Null for a link with neither. */
function extractFromLink(text: string): string | null {
    const pair =
        /!3d(-?[\d.]+)!4d(-?[\d.]+)/.exec(text) ??
        /(?:[@=]|geo:|search\/|place\/)(-?\d+\.\d+),\+?(-?\d+\.\d+)/i.exec(
            text.replace(/%2C/gi, ',').replaceAll('%20', '+'),
        )
    if (pair) return pair.slice(1).join(' ')
    return /\.[a-z]{2,6}\//i.test(text) ? null : text
}

function normaliseSymbols(text: string): string {
    return text
        .toUpperCase()
        .replace(/\b(LAT|LON|LNG)[A-Z]*:?|[()[\]]/g, ' ')
        .replace(/[−–—]/g, '-')
        .replace(/[º˚]/g, '°')
        .replace(/[′’]/g, "'")
        .replace(/[″”]|''/g, '"')
        .replace(/([NSEWO])(?=\d)/g, '$1 ')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/ ?[.,;]$/, '')
}

/** Where there is no decimal point, a comma between digits is one. Null where that leaves the pair unclear. */
function withDecimalPoints(text: string): string | null {
    if (text.includes('.')) return text
    const spaced = text.replace(/^([+-]?\d+,\d+),([+-]?\d+,\d+)$/, '$1 $2')
    return /,\d+,\d/.test(spaced) ? null : spaced.replace(/(\d),(?=\d)/g, '$1.')
}

/** Marks the minutes and seconds in `51:30:26.6`, and in `51 30.444` where two compass letters show that it is not a pair. */
function withUnitMarks(text: string): string {
    const between = text.match(/[NSEWO]/g)?.length === 2 ? '[ :]' : ':'
    return text.replace(
        new RegExp(
            String.raw`((?:^|[^\d.])\d+)${between}${NUMBER}(?:${between}${NUMBER})?`,
            'g',
        ),
        (_match, degrees: string, minutes: string, seconds?: string) =>
            `${degrees}°${minutes}'${seconds ?? '0'}"`,
    )
}

function parseAngle(text: string): ParseResult<Angle> {
    const letter = /[NSEWO]/.exec(text)?.[0] ?? ''
    const [, sign, degrees, minutes = 0, seconds = 0] =
        new RegExp(ANGLE).exec(text) ?? []
    if (sign === '-' && letter) return { problem: 'coordinateSignAndLetter' }
    if (Number(minutes) >= 60 || Number(seconds) >= 60)
        return { problem: 'notCoordinates' }
    const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600
    return {
        value: {
            degrees: sign === '-' || /[SWO]/.test(letter) ? -size : size,
            axis: AXES[letter],
        },
    }
}

function toPoint(first: Angle, second: Angle): ParseResult<Point> {
    if (first.axis && first.axis === second.axis)
        return { problem: 'coordinatesOnOneAxis' }
    const [{ degrees: lat }, { degrees: lng }] =
        first.axis === 'lng' || second.axis === 'lat'
            ? [second, first]
            : [first, second]
    if (Math.abs(lat) > 90) return { problem: 'latitudeOutOfRange' }
    return Math.abs(lng) > 180
        ? { problem: 'longitudeOutOfRange' }
        : { value: { lat, lng } }
}

/** Parses a pair in decimal degrees or degrees, minutes and seconds, with signs or compass letters, or a map link. */
export function parseCoordinates(text: string): ParseResult<Point> {
    const extracted = extractFromLink(text)
    if (extracted === null) return { problem: 'linkWithoutCoordinates' }
    const decimal = withDecimalPoints(normaliseSymbols(extracted))
    if (decimal === null) return { problem: 'coordinatesAmbiguous' }
    const plain = withUnitMarks(decimal)
    const pair = LETTERS_AFTER.exec(plain) ?? LETTERS_BEFORE.exec(plain)
    if (!pair)
        return {
            problem: /^[+-]?[\d.]+[ °,NSEWO]*$/.test(plain)
                ? 'oneCoordinate'
                : 'notCoordinates',
        }

    const first = parseAngle(pair[1] ?? '')
    const second = parseAngle(pair[1 + GROUPS_PER_COORDINATE] ?? '')
    if ('problem' in first) return first
    return 'problem' in second ? second : toPoint(first.value, second.value)
}
