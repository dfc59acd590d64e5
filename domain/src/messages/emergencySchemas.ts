import { z } from 'zod'
import { id, instant } from '../api/fields.ts'
import { message } from './schemas.ts'

/** A message between the desk and a patroller, as part of that patroller's emergency. Only `seenAt` ever changes. */
export const emergencyMessage = message
    .omit({ threadId: true, recipients: true, editedAt: true })
    .extend({
        alertId: id,
        /** Rises in the order of arrival. */
        seq: z.int(),
        /** When the other side first saw it. */
        seenAt: instant.nullable(),
    })
export type EmergencyMessage = z.infer<typeof emergencyMessage>
