import type { z } from 'zod'
import { id } from '../api/fields.ts'
import { type Round, round } from './schemas.ts'

export const listedRound = round.extend({
    /** An earlier round in the list. This one's `visits`, `progress` and `assignees` are sent empty, and are that one's. */
    sameAs: id.nullish(),
})
export type ListedRound = z.infer<typeof listedRound>

export function expandRepeats(listed: readonly ListedRound[]): Round[] {
    const byId = new Map(listed.map((one) => [one.id, one]))
    return listed.flatMap(({ sameAs, ...own }) => {
        const source = sameAs ? byId.get(sameAs) : own
        // An older app drops a round that it cannot read, and so its repeats too.
        if (!source) return []
        const { visits, progress, assignees } = source
        return { ...own, visits, progress, assignees }
    })
}
