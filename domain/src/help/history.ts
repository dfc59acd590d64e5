import { z } from 'zod'
import { instant, named } from '../api/fields.ts'
import { position } from '../geo/position.ts'

/** `other_emergency` is a later request that the helper accepted. `cut_off` is a helper signed out, deactivated or given another role. */
export const helpEndReason = z.enum([
    'declined',
    'stood_down',
    'resolved',
    'own_emergency',
    'other_emergency',
    'cut_off',
])
export type HelpEndReason = z.infer<typeof helpEndReason>

/** One request to help, as the emergency's record keeps it. */
export const helperHistory = z.object({
    helper: named,
    phone: z.string().nullable(),
    askedAt: instant,
    acceptedAt: instant.nullable(),
    arrivedAt: instant.nullable(),
    endedAt: instant.nullable(),
    endReason: helpEndReason.nullable(),
    /** From "On my way" until the request ended, oldest first, without rejected fixes. */
    trail: z.array(position),
})
export type HelperHistory = z.infer<typeof helperHistory>
