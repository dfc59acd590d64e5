import { z } from 'zod'
import { id, instant } from '../api/fields.ts'
import type { Position } from '../geo/position.ts'
import { SECOND } from './units.ts'

/** When something was done, by the phone's own clock. `unverified` says that this clock had been set back. */
export const capture = z.object({
    at: instant,
    unverified: z.boolean().default(false),
    /** The same moment, corrected for the clock error that the phone then knew of. */
    reckonedAt: instant.optional(),
})
export type Capture = z.infer<typeof capture>

/** What every write from the outbox carries. Sending one `clientId` twice stores it once. */
export const queuedWrite = z.object({ clientId: id, capture })

/** When a stored record was captured, corrected for the phone's clock, and when it arrived. */
export const timing = z.object({
    at: instant,
    receivedAt: instant,
    timeUnverified: z.boolean(),
})
export type Timing = z.infer<typeof timing>

export interface Arrival {
    readonly receivedAt: number
    /** The phone's clock as it sent the request, or null where it did not say. */
    readonly phoneTime: number | null
    /** The clock's error at capture, where the clock has been changed since and `phoneTime` would mislead. */
    readonly earlierError?: number
}

// A smaller difference is mostly time in transit, and correcting for it would only shuffle close records.
export const CLOCK_SKEW_TOLERANCE = 5 * SECOND

/** Converts a time on the phone's clock to the server's, never later than the receipt. */
export function toServerTime(
    phoneAt: number,
    { receivedAt, phoneTime, earlierError }: Arrival,
): number {
    const error = phoneTime === null ? 0 : receivedAt - phoneTime
    const correction =
        earlierError ?? (Math.abs(error) > CLOCK_SKEW_TOLERANCE ? error : 0)
    return Math.max(0, Math.min(phoneAt + correction, receivedAt))
}

/**
 * A clock that is put right between capture and sending hides the error that it had. So where the usual correction
 * gives an implausible time, and `reckonedAt` a plausible one, `reckonedAt` is used and marked "time unverified".
 * It is never used where the clock was set back.
 */
export function getPlausibleArrival(
    { at, unverified, reckonedAt }: Capture,
    arrival: Arrival,
    isPlausible: (at: number) => boolean,
): Arrival {
    if (
        unverified ||
        reckonedAt === undefined ||
        isPlausible(toServerTime(at, arrival))
    )
        return arrival
    const alternative = { ...arrival, earlierError: reckonedAt - at }
    return isPlausible(toServerTime(at, alternative)) ? alternative : arrival
}

export function toTiming(
    { at, unverified }: Capture,
    arrival: Arrival,
): Timing {
    return {
        at: toServerTime(at, arrival),
        receivedAt: arrival.receivedAt,
        timeUnverified: unverified || arrival.earlierError !== undefined,
    }
}

export function withServerTime(
    { lat, lng, accuracyM, at }: Position,
    arrival: Arrival,
): Position {
    return { lat, lng, accuracyM, at: toServerTime(at, arrival) }
}
