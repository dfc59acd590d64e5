import { z } from 'zod'
import { id, instant, named } from '../api/fields.ts'
import { withFallback } from '../api/tolerantReader.ts'
import { position } from '../geo/position.ts'
import { occurrence } from '../occurrences/schemas.ts'
import { checkpoint, method } from '../sites/schemas.ts'
import { timing } from '../time/capture.ts'
import { siteClock } from '../time/siteClock.ts'

export const roundStatus = z.enum([
    'scheduled',
    'in_progress',
    'completed',
    'incomplete',
    'missed',
])
export type RoundStatus = z.infer<typeof roundStatus>

export const visitStatus = z.enum(['pending', 'verified', 'skipped', 'missed'])
export type VisitStatus = z.infer<typeof visitStatus>

/** Why evidence does not prove a checkpoint. */
export const shortfall = z.enum([
    'no_tag',
    'wrong_tag',
    'no_photo',
    'no_fix',
    'mocked_fix',
    'stale_fix',
    'weak_fix',
    'out_of_range',
    'outside_window',
])
export type Shortfall = z.infer<typeof shortfall>

/** One try at a checkpoint, as the server evaluated and stored it. */
export const attempt = timing.extend({
    id,
    checkpointId: id,
    by: named,
    outcome: z.enum(['verified', 'skipped', 'failed']),
    shortfalls: z.array(shortfall),
    methods: z.array(method),
    tagUid: z.string().nullable(),
    photoId: id.nullable(),
    position: position.nullable(),
    distanceM: z.number().nullable(),
    skipReason: z.string().nullable(),
})
export type Attempt = z.infer<typeof attempt>

/** A checkpoint as it was issued with a round. */
export const roundCheckpoint = checkpoint.extend({
    /** The tag that has replaced `nfcUid` since. Either passes. */
    newNfcUid: z.string().optional(),
})
export type RoundCheckpoint = z.infer<typeof roundCheckpoint>

/** A checkpoint in its place on a round, counted from 1, with the attempt that settled it. */
export const visit = z.object({
    seq: z.int(),
    checkpoint: roundCheckpoint,
    status: visitStatus,
    attempt: attempt.nullable(),
})
export type Visit = z.infer<typeof visit>

/** The desk cancelled the round, or a change to its plan or site did while it was open. */
const cancelCause = withFallback(
    z.enum([
        'desk',
        'plan_paused',
        'plan_deleted',
        'site_closed',
        'site_deleted',
        'no_checkpoints',
    ]),
    () => 'desk' as const,
)
export type CancelCause = z.infer<typeof cancelCause>

const cancellation = z.object({
    at: instant,
    by: named,
    cause: cancelCause,
    /** What the desk wrote. */
    reason: z.string().nullable(),
})
export type Cancellation = z.infer<typeof cancellation>

export const roundSummary = z.object({
    id,
    /** Rises with every change, so that an older copy never replaces a newer one. */
    version: z.int(),
    name: z.string(),
    site: named,
    clock: siteClock,
    status: roundStatus,
    scheduledStart: instant,
    windowEnd: instant,
    startedAt: instant.nullable(),
    endedAt: instant.nullable(),
    patroller: named.nullable(),
    /** Whoever else started it, on a phone that had not heard of the first Start. */
    coPatrollers: withFallback(z.array(named), () => []),
    assignees: z.array(named),
    /** The status of each visit, in the planned order. */
    progress: z.array(visitStatus),
    /** When the gap since the last verification runs out. It may lie in the past. */
    nextDueAt: instant.nullable(),
    distanceM: z.int(),
    /** When evidence arrived that changed the result after the window had ended. */
    syncedLateAt: instant.nullable(),
    /** When it was taken off the schedule. A Start from a phone that had not heard of that puts it back. */
    withdrawnAt: instant.nullable(),
    /** The status stays `scheduled`, unless a phone that had not heard of it starts the round all the same. */
    cancellation: cancellation.nullable(),
    /** Set where the desk asked for this round, outside its plan's times. */
    extra: z
        .object({
            by: named,
            message: z.string(),
            /** Whether its patroller's phone has fetched it. */
            delivered: z.boolean(),
        })
        .nullable(),
    /** False for a waiting round none of whose assignees is still an active patroller. */
    staffed: withFallback(z.boolean(), () => true),
})
export type RoundSummary = z.infer<typeof roundSummary>

/** A time in which the patroller was away to help a colleague. `until` is null while they still are. */
export const pause = z.object({ since: instant, until: instant.nullable() })

export const round = roundSummary.extend({
    /** Names the checkpoint revisions and limits that this copy of the round was issued with. */
    itineraryId: id,
    maxGapMin: z.int(),
    pauses: withFallback(z.array(pause), () => []),
    visits: z.array(visit),
    occurrences: z.array(occurrence),
})
export type Round = z.infer<typeof round>
