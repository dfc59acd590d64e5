import { type Edit, findConflicts } from '@wardline/domain/api/edits'
import { HttpError } from './httpError.ts'

/** The record as an edit leaves it. Read `stored` under a lock that lasts until the result is written. */
export function applyEdit<Stored extends Record<string, unknown>>(
    stored: Stored,
    { seen, ...changes }: Edit<NoInfer<Stored>>,
): Stored {
    const conflicts = findConflicts(stored, { ...changes, seen })
    if (conflicts.length > 0)
        throw new HttpError(409, 'editConflict', {}, ...conflicts)
    return { ...stored, ...changes }
}
