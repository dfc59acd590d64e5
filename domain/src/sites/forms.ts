import { z } from 'zod'
import { parseCoordinates } from '../parsing/coordinates.ts'
import { parsedText } from '../parsing/parsedText.ts'
import {
    checkMethodRequirements,
    type CheckpointDraft,
    checkpointDraft,
    type SiteDraft,
    siteDraft,
} from './schemas.ts'

const position = parsedText(parseCoordinates)

/** A site as it is typed. */
export const siteForm = siteDraft
    .omit({ lat: true, lng: true })
    .extend({ position, contacts: siteDraft.shape.contacts.unwrap() })
    .transform(({ position: point, ...rest }): SiteDraft => ({
        ...rest,
        ...point,
    }))

/** A checkpoint as it is typed. */
export const checkpointForm = z
    .object(checkpointDraft.shape)
    .omit({ lat: true, lng: true })
    .extend({
        position,
        radiusM: checkpointDraft.shape.radiusM.unwrap(),
        nfcUid: z
            .string()
            .transform((uid) => uid.trim() || null)
            .pipe(checkpointDraft.shape.nfcUid),
    })
    // Runs whatever else is wrong, so that one press of Save shows every error.
    .superRefine(checkMethodRequirements, { when: () => true })
    .transform(({ position: point, ...rest }): CheckpointDraft => ({
        ...rest,
        ...point,
    }))
export type CheckpointFormValues = z.input<typeof checkpointForm>
