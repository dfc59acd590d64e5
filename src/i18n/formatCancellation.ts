import type { Cancellation } from '@wardline/domain/rounds/schemas'
import type { TFunction } from 'i18next'

export function formatCancelReason(
    t: TFunction,
    { cause, reason }: Cancellation,
): string {
    return reason ?? t(`schedule.cancel.causes.${cause}`)
}

/** Who cancelled a round, and why. */
export function formatCancellation(
    t: TFunction,
    cancellation: Cancellation,
): string {
    return t('schedule.cancel.summary', {
        name: cancellation.by.name,
        reason: formatCancelReason(t, cancellation),
    })
}
