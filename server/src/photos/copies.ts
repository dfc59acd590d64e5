import { createRequire } from 'node:module'
import type { Point } from '@wardline/domain/geo/position'
import { toWallTime } from '@wardline/domain/time/siteClock'
import { getSiteClock } from '@wardline/domain/time/zones'
import sharp, { type Sharp } from 'sharp'

// A server may have no fonts of its own, and sharp would then draw boxes.
const FONT_FILE = createRequire(import.meta.url).resolve(
    '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
)
const THUMBNAIL_PX = 320
const QUALITY = 82
const TEXT_PX = 36
const MARGIN_PX = 24
/** The band is drawn for a photo this wide, then scaled to the real one. */
const BAND_PX = 1280

export interface PhotoStamp {
    readonly at: number
    readonly timeZone: string
    readonly point: Point | null
    readonly name: string
}

/** Figures and names only, so that it reads the same in every language. */
export function formatStamp({
    at,
    timeZone,
    point,
    name,
}: PhotoStamp): string[] {
    const wall = toWallTime(at, getSiteClock(timeZone, at)).toISOString()
    return [
        `${wall.slice(0, 10)} ${wall.slice(11, 19)} · ${timeZone.replaceAll('_', ' ')}`,
        point
            ? `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)} · ${name}`
            : name,
    ]
}

/** sharp reads its text as Pango markup. */
function escapeMarkup(text: string): string {
    return text
        .replace(/\p{Cc}/gu, ' ')
        .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

export async function drawBand(stamp: PhotoStamp): Promise<Buffer> {
    const { data, info } = await sharp({
        text: {
            text: `<span foreground="white">${formatStamp(stamp).map(escapeMarkup).join('\n')}</span>`,
            font: `Inter ${TEXT_PX}px`,
            fontfile: FONT_FILE,
            width: BAND_PX - 2 * MARGIN_PX,
            wrap: 'word-char',
            rgba: true,
        },
    })
        .png()
        .toBuffer({ resolveWithObject: true })
    return sharp({
        create: {
            width: BAND_PX,
            height: info.height + 2 * MARGIN_PX,
            channels: 4,
            background: '#000000b0',
        },
    })
        .composite([{ input: data, left: MARGIN_PX, top: MARGIN_PX }])
        .png()
        .toBuffer()
}

export async function createStampedCopy(
    photo: Sharp,
    band: Buffer,
): Promise<Buffer> {
    const { autoOrient: size } = await photo.metadata()
    const input = await sharp(band)
        .resize({ ...size, fit: 'inside' })
        .toBuffer()
    return photo
        .composite([{ input, gravity: 'southwest' }])
        .jpeg({ quality: QUALITY })
        .toBuffer()
}

export function createThumbnail(photo: Sharp): Promise<Buffer> {
    return photo
        .resize(THUMBNAIL_PX, THUMBNAIL_PX, {
            fit: 'inside',
            withoutEnlargement: true,
        })
        .jpeg({ quality: QUALITY })
        .toBuffer()
}
