import { z } from 'zod'
import { distinctIds, id, instant, singleLineText } from '../api/fields.ts'
import { withProblem } from '../api/problems.ts'
import { siteClock } from '../time/siteClock.ts'

export const WINDOW_MINUTES = { min: 15, max: 480 } as const
export const MAX_PLAN_CHECKPOINTS = 100
export const MAX_TIMES = 48
export const MAX_ASSIGNEES = 20

const time = z.iso.time({ precision: -1 })

const times = z
    .array(time)
    .overwrite((given) =>
        [...new Set(given)].sort((a, b) => a.localeCompare(b)),
    )
    .min(1)
    .max(MAX_TIMES)

/** With it, a weekday or date is the evening on which a night begins: earlier times fall on the morning after. */
const nightStart = time.optional()

export const calendarDate = z.iso
    .date()
    .refine((given) => given.startsWith('20'), withProblem('notADate'))

/** Times are `HH:mm` in site time. Weekdays run from 1 for Monday to 7 for Sunday. */
export const recurrence = z.discriminatedUnion('type', [
    z.object({
        type: z.literal('once'),
        date: calendarDate,
        times,
        nightStart,
    }),
    z.object({
        type: z.literal('daily'),
        weekdays: z
            .array(z.int().min(1).max(7))
            .overwrite((given) => [...new Set(given)].sort((a, b) => a - b))
            .min(1),
        times,
        nightStart,
    }),
])
export type Recurrence = z.infer<typeof recurrence>

export const planDraft = z.object({
    siteId: id,
    name: singleLineText(1, 80),
    checkpointIds: distinctIds(1, MAX_PLAN_CHECKPOINTS),
    recurrence,
    windowMin: z.int().min(WINDOW_MINUTES.min).max(WINDOW_MINUTES.max),
    maxGapMin: z.int().min(1).max(WINDOW_MINUTES.max),
    assigneeIds: distinctIds(1, MAX_ASSIGNEES),
})
export type PlanDraft = z.infer<typeof planDraft>

export const plan = planDraft.extend({
    id,
    checkpointIds: z.array(id),
    assigneeIds: z.array(id),
})
export type Plan = z.infer<typeof plan>

export const planOverview = plan.extend({
    siteName: z.string(),
    clock: siteClock,
    /** The next planned start, if the plan has one left. */
    nextStart: instant.nullable(),
    /** Whether any assignee is still an active patroller. */
    staffed: z.boolean(),
    paused: z.boolean(),
})
export type PlanOverview = z.infer<typeof planOverview>

export const roundWindow = z.object({
    scheduledStart: instant,
    windowEnd: instant,
})
export type RoundWindow = z.infer<typeof roundWindow>
