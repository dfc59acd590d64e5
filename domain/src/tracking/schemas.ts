import { z } from 'zod'
import { id } from '../api/fields.ts'
import { position } from '../geo/position.ts'

/** The accepted position of the patroller on a round in progress. */
export const livePosition = z.object({
    roundId: id,
    userId: id,
    ...position.shape,
})
export type LivePosition = z.infer<typeof livePosition>
