import { z } from 'zod'
import { id, instant } from '../api/fields.ts'

/** What every live record has. Each kind extends it with a literal `kind`, and is listed in `records.ts`. */
export const versionedRecord = z.object({
    id,
    /** Rises with every change, so that an older copy never replaces a newer one. */
    version: z.int(),
    /** Once it is set, a snapshot may leave the record out. */
    endedAt: instant.nullable(),
})
