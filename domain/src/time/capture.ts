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
    /** The clock was changed, and nothing shows whether before the capture or after it. */
    readonly isClockChanged?: boolean
}

// A smaller difference is mostly time in transit, and correcting for it would only shuffle close records.
export const CLOCK_SKEW_TOLERANCE = 5 * SECOND
// Two measurements of one clock's error can differ by this much on a slow link.
const MIN_CLOCK_CHANGE = 30 * SECOND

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
 * A clock that is put right between capture and sending hides the error that it had. It shows as a difference between
 * the usual correction and `reckonedAt`. The time that the phone knew is then used, unless only the other is plausible,
 * and either is marked "time unverified". `reckonedAt` is never used where the clock had been set back.
 */
export function getPlausibleArrival(
    { at, unverified, reckonedAt }: Capture,
    { receivedAt, phoneTime }: Arrival,
    isPlausible: (at: number) => boolean = () => true,
): Arrival {
    const arrival = { receivedAt, phoneTime }
    if (unverified || reckonedAt === undefined) return arrival
    const corrected = toServerTime(at, arrival)
    const isPossible = reckonedAt <= receivedAt + CLOCK_SKEW_TOLERANCE
    const earlierError = reckonedAt - at
    const error = receivedAt - (phoneTime ?? receivedAt)
    const isClockChanged = Math.abs(error - earlierError) > MIN_CLOCK_CHANGE
    const isPreferred =
        isPlausible(reckonedAt) === isPlausible(corrected)
            ? isClockChanged
            : isPlausible(reckonedAt)
    return isPossible && isPreferred
        ? { ...arrival, earlierError, isClockChanged: true }
        : { ...arrival, isClockChanged }
}

export function toTiming(
    { at, unverified }: Capture,
    arrival: Arrival,
): Timing {
    return {
        at: toServerTime(at, arrival),
        receivedAt: arrival.receivedAt,
        timeUnverified: unverified || arrival.isClockChanged === true,
    }
}

export function withServerTime(
    { lat, lng, accuracyM, at }: Position,
    arrival: Arrival,
): Position {
    return { lat, lng, accuracyM, at: toServerTime(at, arrival) }
}
