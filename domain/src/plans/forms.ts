import { z } from 'zod'
import { withProblem } from '../api/problems.ts'
import { parseMinutes } from '../parsing/minutes.ts'
import { parsedText } from '../parsing/parsedText.ts'
import {
    type PlanDraft,
    planDraft,
    type Recurrence,
    recurrence,
} from './schemas.ts'

/** Holds both a date and weekdays, so that switching between the two kinds loses neither. */
const recurrenceForm = z.object({
    type: z.enum(['daily', 'once']),
    date: z.string(),
    weekdays: z.array(z.number()),
    times: z.array(z.string()),
    /** Empty where every time is on the chosen day. */
    nightStart: z.string(),
    /** A time was typed that could not be parsed. Saving now would silently leave it out. */
    hasInvalidTime: z
        .boolean()
        .refine((invalid) => !invalid, withProblem('notATime')),
})

/** A plan as it is typed. */
export const planForm = planDraft.extend({
    recurrence: recurrenceForm
        .transform(
            ({ type, date, weekdays, times, nightStart }): Recurrence => ({
                ...(type === 'once' ? { type, date } : { type, weekdays }),
                times,
                ...(nightStart && { nightStart }),
            }),
        )
        .pipe(recurrence),
    windowMin: parsedText(parseMinutes).pipe(planDraft.shape.windowMin),
    maxGapMin: parsedText(parseMinutes).pipe(planDraft.shape.maxGapMin),
})
export type PlanFormValues = z.input<typeof planForm>

/** What the form opens with. `today` is the date that "once" then starts on. */
export function toPlanFormValues(
    plan: PlanDraft,
    today: string,
): PlanFormValues {
    return {
        ...plan,
        recurrence: {
            date: today,
            weekdays: [],
            nightStart: '',
            ...plan.recurrence,
            hasInvalidTime: false,
        },
        windowMin: String(plan.windowMin),
        maxGapMin: String(plan.maxGapMin),
    }
}
