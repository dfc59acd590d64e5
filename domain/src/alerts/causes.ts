import { z } from 'zod'
import { id, instant, named } from '../api/fields.ts'
import { welfareReason } from '../welfare/schemas.ts'

/** A call for help that the patroller did not press: an operator raised it, or a welfare check had no answer. */
export const cause = z.object({
    kind: z.enum(['operator', ...welfareReason.options]),
    /** It counts as a press, with this number among the alert's `presses`. */
    press: z.int(),
    /** What the patroller's follow-ups name it by. */
    pressId: id,
    at: instant,
    /** The operator who raised it, or who asked. */
    by: named.nullable(),
    /** How long the timer was, or the time with no sign of life. */
    minutes: z.int().nullable(),
})
export type Cause = z.infer<typeof cause>

interface Emergency {
    readonly presses: number
    readonly causes: readonly Cause[]
}

/** Why that press was made for the patroller, the latest unless given. Undefined where they pressed SOS themselves. */
export function findCause(
    { presses, causes }: Emergency,
    press = presses,
): Cause | undefined {
    return causes.find((one) => one.press === press)
}

export function countOwnPresses({ presses, causes }: Emergency): number {
    return presses - causes.length
}
