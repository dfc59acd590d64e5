import { z } from 'zod'
import { instant } from '../api/fields.ts'
import { withFallback } from '../api/tolerantReader.ts'
import { MINUTE } from '../time/units.ts'

/** An emergency rings again once its owner has had no desk connected for this long, while the service was up. */
export const MAX_OWNER_ABSENCE = 3 * MINUTE
/** The same for an owner who left to dial, since a phone suspends the app during a call. */
export const MAX_OWNER_ABSENCE_ON_CALL = 10 * MINUTE
/** A desk that disconnects this soon after dialling has left to dial. */
export const LEFT_TO_DIAL_WITHIN = MINUTE

export const ownerLeftReason = withFallback(
    z.enum(['signed_out', 'deactivated', 'role_changed', 'away']),
    () => 'away' as const,
)
export type OwnerLeftReason = z.infer<typeof ownerLeftReason>

export const ownerLeft = z.object({
    name: z.string(),
    reason: ownerLeftReason,
    at: instant,
})
export type OwnerLeft = z.infer<typeof ownerLeft>

/** Since when an open alert has waited for an operator. */
export function getUnansweredSince(alert: {
    ownerLeft: OwnerLeft | null
    waitingSince: number
}): number {
    return alert.ownerLeft?.at ?? alert.waitingSince
}
