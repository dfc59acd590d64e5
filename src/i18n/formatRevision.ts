import type { Alert } from '@wardline/domain/alerts/schemas'
import type { TFunction } from 'i18next'

/** In a word or two, how a high occurrence has changed since it was reported. Photos alone are no change. */
export function formatRevision(
    t: TFunction,
    { facts, revisedOccurrence: revised }: Alert,
): string | null {
    if (!revised || !('description' in facts)) return null
    if (revised.withdrawn) return t('serious.revision.withdrawn')
    if (revised.severity !== 'high')
        return t(`serious.revision.${revised.severity}`)
    const isEdited =
        revised.description !== facts.description ||
        revised.category !== facts.category
    return isEdited ? t('serious.revision.edited') : null
}
