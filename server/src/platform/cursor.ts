import type { z } from 'zod'
import { HttpError } from './httpError.ts'

const SEPARATOR = '_'

/** The `next` of a page, made from the sort key of its last row. */
export function formatCursor(...parts: readonly (string | number)[]): string {
    return parts.join(SEPARATOR)
}

/** The schema reads the parts as a tuple of strings. No cursor, as for a first page, gives undefined. */
export function parseCursor<Key>(
    schema: z.ZodType<Key>,
    cursor: string | undefined,
): Key | undefined {
    if (!cursor) return undefined
    const { data, success } = schema.safeParse(cursor.split(SEPARATOR))
    if (!success) throw new HttpError(400, 'staleCursor')
    return data
}
