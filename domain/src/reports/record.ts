import { z } from 'zod'
import { alert, alertDetails } from '../alerts/schemas.ts'
import { id, instant } from '../api/fields.ts'
import { recordedMessage } from '../messages/schemas.ts'
import { occurrence } from '../occurrences/schemas.ts'
import { attempt, pause, round } from '../rounds/schemas.ts'
import { roundTracks } from '../tracking/schemas.ts'

const recordedAttempt = attempt.extend({ checkpointName: z.string() })
export type RecordedAttempt = z.infer<typeof recordedAttempt>

const recordedPause = pause.extend({
    helpedName: z.string(),
    askedByName: z.string(),
})
export type RecordedPause = z.infer<typeof recordedPause>

/** A 1.0.0 server sends none of the fields that have a default. */
export const roundRecord = z.object({
    round,
    ...roundTracks.shape,
    /** Failed ones too, and those of anyone else who walked the round. */
    attempts: z.array(recordedAttempt),
    messages: z.array(recordedMessage),
    deletedMessages: z.array(recordedMessage).default([]),
    withdrawnOccurrences: z
        .array(occurrence.extend({ withdrawnAt: instant }))
        .default([]),
    /** Those reported from another site, where the patroller had been sent to help. */
    elsewhereOccurrenceIds: z.array(id).default([]),
    alerts: z.array(alert),
    alertLogs: z
        .array(
            alertDetails
                .pick({ timeline: true, messages: true })
                .extend({ alertId: id }),
        )
        .default([]),
    pauses: z.array(recordedPause).default([]),
    /** Set where the window ended the round: when its patrollers or their phones last did anything. */
    lastActivityAt: instant.nullable().default(null),
})
export type RoundRecord = z.infer<typeof roundRecord>
