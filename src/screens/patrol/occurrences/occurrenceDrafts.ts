import {
    category,
    type Occurrence,
    type OccurrenceDraft,
    severity,
} from '@wardline/domain/occurrences/schemas'
import { z } from 'zod'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useServices } from '../../../context/ServicesContext'
import { useMembership } from '../../../context/useMembership'
import type { DraftOptions } from '../../../context/useSavedDraft'
import { getDraftKey } from '../../../services/drafts'
import { patrolPaths } from '../patrolPaths'

const SUBJECT_PREFIX = 'occurrence.'

// The form's own schema refuses a draft with no category or severity yet.
const typedOccurrence = z.object({
    category: category.optional(),
    severity: severity.optional(),
    description: z.string(),
    photoIds: z.array(z.string()),
}) as z.ZodType<OccurrenceDraft>

/** Each round has a draft for a new occurrence, and each occurrence one for its edit. */
export function getOccurrenceDraftOptions(
    roundId: string,
    occurrenceId: string | undefined,
    reported: Occurrence | undefined,
): DraftOptions<OccurrenceDraft> {
    return {
        subject: `${SUBJECT_PREFIX}${roundId}.${occurrenceId ?? ''}`,
        shape: typedOccurrence,
        blank: typedOccurrence.parse(
            reported ?? { description: '', photoIds: [] },
        ),
    }
}

/** The address of each occurrence form that this user left unsaved. */
export function useOccurrenceDraftPaths(): string[] {
    const prefix = getDraftKey(useMembership().user.id, SUBJECT_PREFIX)
    const keys = useStore(
        useServices().drafts.store,
        useShallow((drafts) =>
            Object.keys(drafts).filter(
                (key) =>
                    key.startsWith(prefix) && drafts[key]?.value !== undefined,
            ),
        ),
    )
    return keys.map((key) => {
        const [id = '', occurrenceId] = key.slice(prefix.length).split('.')
        return occurrenceId
            ? patrolPaths.occurrence({ id }, occurrenceId)
            : patrolPaths.newOccurrence({ id })
    })
}
