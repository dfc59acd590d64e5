import { z } from 'zod'
import { instant, named } from '../api/fields.ts'
import { withFallback } from '../api/tolerantReader.ts'
import { position } from '../geo/position.ts'
import { versionedRecord } from '../live/versioned.ts'

/** What starts a welfare check: no sign of life on a round, the desk, or a safety timer. */
export const welfareReason = z.enum(['inactivity', 'desk', 'timer'])
export type WelfareReason = z.infer<typeof welfareReason>

/** A check is `withdrawn` by an SOS or a sign of life, and `not_asked` once its phone has stayed out of reach. */
const outcome = z.enum(['ok', 'unanswered', 'withdrawn', 'not_asked'])
export type WelfareOutcome = z.infer<typeof outcome>

/** One asking of "Are you OK?". A safety timer is a check whose `askAt` is still to come. */
export const welfareCheck = versionedRecord.extend({
    kind: z.literal('welfare_check'),
    // A phone must ask whatever the reason.
    reason: withFallback(welfareReason, () => 'desk' as const),
    patroller: named,
    askedBy: named.nullable(),
    /** How long the timer is, or the time with no sign of life. */
    minutes: z.int().nullable(),
    note: z.string().nullable(),
    /** Where the timer was set. */
    position: position.nullable(),
    askAt: instant,
    /** When it becomes an emergency. Other than for a timer, it is null until the phone confirms that it is asking. */
    dueAt: instant.nullable(),
    outcome: outcome.nullable(),
})
export type WelfareCheck = z.infer<typeof welfareCheck>
