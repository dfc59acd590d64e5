import { z } from 'zod'
import { because } from '../api/problems.ts'
import { readMinutes } from '../typing/minutes.ts'
import { typed } from '../typing/typed.ts'
import {
    type PlanDraft,
    planDraft,
    type Recurrence,
    recurrence,
} from './schemas.ts'

/** Holds both a date and weekdays, so that switching between the two kinds loses neither. */
const typedRecurrence = z.object({
    type: z.enum(['daily', 'once']),
    date: z.string(),
    weekdays: z.array(z.number()),
    times: z.array(z.string()),
    /** A time was typed that could not be read. Saving now would silently leave it out. */
    unreadTime: z.boolean().refine((unread) => !unread, because('notATime')),
})

/** A plan as it is typed. */
export const planForm = planDraft.extend({
    recurrence: typedRecurrence
        .transform(({ type, date, weekdays, times }): Recurrence =>
            type === 'once' ? { type, date, times } : { type, weekdays, times },
        )
        .pipe(recurrence),
    windowMin: typed(readMinutes).pipe(planDraft.shape.windowMin),
    maxGapMin: typed(readMinutes).pipe(planDraft.shape.maxGapMin),
})
export type TypedPlan = z.input<typeof planForm>

/** What the form opens with. `today` is the date that "once" then starts on. */
export function typedPlan(plan: PlanDraft, today: string): TypedPlan {
    return {
        ...plan,
        recurrence: {
            date: today,
            weekdays: [],
            ...plan.recurrence,
            unreadTime: false,
        },
        windowMin: String(plan.windowMin),
        maxGapMin: String(plan.maxGapMin),
    }
}
