import { z } from 'zod'
import type { Recurrence } from '../plans/schemas.ts'
import { NOON, suggestNightStart } from '../plans/times.ts'

/** The first and last planned starts that belong to a night, as `HH:mm`. */
export const night = z.object({ first: z.string(), last: z.string() })
export type Night = z.infer<typeof night>

/** 18:00 to 06:00, widened to take in every round of these plans' night shifts. */
export function getNight(
    plans: readonly Pick<Recurrence, 'times' | 'nightStart'>[],
): Night {
    let [first, last] = ['18:00', '06:00']
    for (const { times, nightStart = suggestNightStart(times) } of plans) {
        for (const time of nightStart ? times : []) {
            if (time >= NOON && time < first) first = time
            if (time < NOON && time > last) last = time
        }
    }
    return { first, last }
}
