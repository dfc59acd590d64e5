import { z } from 'zod'
import {
    distinctIds,
    id,
    instant,
    named,
    multilineText,
} from '../api/fields.ts'
import { withFallback } from '../api/tolerantReader.ts'
import { point } from '../geo/position.ts'
import { timing } from '../time/capture.ts'

export const DESCRIPTION_LENGTH = { min: 10, max: 1000 } as const
export const MAX_OCCURRENCE_PHOTOS = 3

export const category = withFallback(
    z.enum(['intrusion', 'damage', 'safety_hazard', 'maintenance', 'other']),
    () => 'other' as const,
)
export type Category = z.infer<typeof category>

export const severity = z.enum(['low', 'medium', 'high'])
export type Severity = z.infer<typeof severity>

export const occurrenceDraft = z.object({
    category,
    severity,
    description: multilineText(DESCRIPTION_LENGTH.min, DESCRIPTION_LENGTH.max),
    photoIds: distinctIds(0, MAX_OCCURRENCE_PHOTOS),
})
export type OccurrenceDraft = z.infer<typeof occurrenceDraft>

/** Its author can name it by the `clientId` that it was reported with, so a phone can edit it before it has synced. */
export const occurrence = timing.extend({
    id,
    roundId: id,
    by: named,
    ...occurrenceDraft.shape,
    point: point.nullable(),
    nearCheckpoint: z.string().nullable(),
    editedAt: instant.nullable(),
})
export type Occurrence = z.infer<typeof occurrence>
