import { z } from 'zod'
import { readCoordinates } from '../typing/coordinates.ts'
import { typed } from '../typing/typed.ts'
import {
    checkMethodNeeds,
    type CheckpointDraft,
    checkpointDraft,
    type SiteDraft,
    siteDraft,
} from './schemas.ts'

const position = typed(readCoordinates)

/** A site as it is typed. */
export const siteForm = siteDraft
    .omit({ lat: true, lng: true })
    .extend({ position })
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
    // Runs whatever else is wrong, so that one press of Save shows every fault.
    .superRefine(checkMethodNeeds, { when: () => true })
    .transform(({ position: point, ...rest }): CheckpointDraft => ({
        ...rest,
        ...point,
    }))
export type TypedCheckpoint = z.input<typeof checkpointForm>
