import { z } from 'zod'
import { distinctIds, id, line } from '../api/fields.ts'

export const WINDOW_MIN = { min: 15, max: 480 } as const
export const MAX_STOPS = 100
export const MAX_ASSIGNEES = 20

const times = z
    .array(z.iso.time({ precision: -1 }))
    .min(1)
    .max(48)

/** Times are `HH:mm` in site time. Weekdays run from 1 for Monday to 7 for Sunday. */
export const recurrence = z.discriminatedUnion('type', [
    z.object({ type: z.literal('once'), date: z.iso.date(), times }),
    z.object({
        type: z.literal('daily'),
        weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
        times,
    }),
])
export type Recurrence = z.infer<typeof recurrence>

export const planDraft = z.object({
    siteId: id,
    name: line(1, 80),
    checkpointIds: distinctIds(1, MAX_STOPS),
    recurrence,
    windowMin: z.int().min(WINDOW_MIN.min).max(WINDOW_MIN.max),
    maxGapMin: z.int().min(1).max(WINDOW_MIN.max),
    assigneeIds: distinctIds(1, MAX_ASSIGNEES),
})
export type PlanDraft = z.infer<typeof planDraft>

export const plan = planDraft.extend({
    id,
    checkpointIds: z.array(id),
    assigneeIds: z.array(id),
})
export type Plan = z.infer<typeof plan>
