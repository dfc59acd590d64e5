import { z } from 'zod'
import { instant } from '../api/fields.ts'

export const point = z.object({
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
})
export type Point = z.infer<typeof point>

/** What a receiver reports when it has no fix. */
export function isZeroZero({ lat, lng }: Point): boolean {
    return lat === 0 && lng === 0
}

/** Where someone was, and when. */
export const position = point.extend({
    accuracyM: z.number().min(0).max(40_000_000).nullable(),
    at: instant,
})
export type Position = z.infer<typeof position>

/** A reading from the phone, timed by its own clock. */
export const fix = position.extend({ mocked: z.boolean().default(false) })
export type Fix = z.infer<typeof fix>
