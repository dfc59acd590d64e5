import type { z } from 'zod'
import { id, named } from '../api/fields.ts'
import { withProblem } from '../api/problems.ts'
import { range, type Range } from '../reports/range.ts'

export const coverDraft = range
    .safeExtend({ absentId: id, replacementId: id })
    .refine(({ absentId, replacementId }) => absentId !== replacementId, {
        path: ['replacementId'],
        ...withProblem('coverBySelf'),
    })
export type CoverDraft = z.infer<typeof coverDraft>

/** One patroller walks another's rounds between two times, which each site reads on its own clock. */
export const cover = range.safeExtend({ id, absent: named, replacement: named })
export type Cover = z.infer<typeof cover>

/** A round that starts just as the cover ends is included, since a night "to 06:00" has its 06:00 round. */
export function isCovered(window: Range, { from, to }: Range): boolean {
    return window.to > from && window.from <= to
}

/** Who walks a round in that window. A replacement who is away too is replaced in turn. */
export function applyCovers(
    patrollerIds: readonly string[],
    covers: readonly Cover[],
    window: Range,
): string[] {
    const replace = (userId: string, unused: readonly Cover[]): string => {
        const next = unused.find(({ absent }) => absent.id === userId)
        if (!next) return userId
        const others = unused.filter((other) => other !== next)
        return replace(next.replacement.id, others)
    }
    const inForce = covers.filter((period) => isCovered(window, period))
    return [...new Set(patrollerIds.map((userId) => replace(userId, inForce)))]
}
