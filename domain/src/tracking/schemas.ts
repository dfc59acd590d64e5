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

export const roundTracks = z.object({
    /** That of the round's patroller, or the caller's own if they walked it too. */
    path: z.array(position),
    /** Those of everyone else who walked it. */
    otherPaths: z
        .array(z.object({ userId: id, path: z.array(position) }))
        .default([]),
})
export type RoundTracks = z.infer<typeof roundTracks>
