import { z } from 'zod'
import { id, singleLineText, multilineText } from '../api/fields.ts'
import { withProblem } from '../api/problems.ts'
import { point } from '../geo/position.ts'
import { MAX_SITE_CONTACTS, siteContact } from './contacts.ts'
import { registrableUid } from './tagUid.ts'

export const RADIUS_M = { min: 10, max: 200, usual: 30 } as const

export const method = z.enum(['nfc', 'photo', 'geo'])
export type Method = z.infer<typeof method>

export const siteDraft = point.extend({
    name: singleLineText(1, 80),
    timeZone: singleLineText(1, 64),
    address: singleLineText(0, 200),
    instructions: multilineText(0, 1000),
    contacts: z.array(siteContact).max(MAX_SITE_CONTACTS).default([]),
})
export type SiteDraft = z.infer<typeof siteDraft>

export const site = point.extend({
    id,
    name: z.string(),
    timeZone: z.string(),
    address: z.string(),
    instructions: z.string(),
    contacts: z.array(siteContact),
})
export type Site = z.infer<typeof site>

export const siteOverview = site.extend({
    checkpointCount: z.int(),
    /** The date at the site, which a phone cannot work out. */
    today: z.iso.date(),
})
export type SiteOverview = z.infer<typeof siteOverview>

const checkpointFields = point.extend({
    name: singleLineText(1, 80),
    nfcUid: registrableUid.nullable(),
    refPhotoId: id.nullable(),
    radiusM: z
        .int()
        .min(RADIUS_M.min)
        .max(RADIUS_M.max)
        .default(RADIUS_M.usual),
    methods: z
        .array(method)
        .overwrite((chosen) =>
            method.options.filter((each) => chosen.includes(each)),
        )
        .refine((chosen) => chosen.length > 0, withProblem('methodNeeded')),
})

/** NFC needs a registered tag, and photo a reference photo. */
export function checkMethodRequirements(
    {
        methods,
        nfcUid,
        refPhotoId,
    }: Pick<Checkpoint, 'methods' | 'nfcUid' | 'refPhotoId'>,
    context: z.RefinementCtx,
): void {
    if (methods.includes('nfc') && nfcUid === null)
        context.addIssue({
            code: 'custom',
            path: ['nfcUid'],
            ...withProblem('tagNeeded'),
        })
    if (methods.includes('photo') && refPhotoId === null)
        context.addIssue({
            code: 'custom',
            path: ['refPhotoId'],
            ...withProblem('referencePhotoNeeded'),
        })
}

export const checkpointDraft = checkpointFields.superRefine(
    checkMethodRequirements,
)
export type CheckpointDraft = z.infer<typeof checkpointDraft>

export const checkpoint = point.extend({
    id,
    name: z.string(),
    nfcUid: z.string().nullable(),
    refPhotoId: id.nullable(),
    radiusM: z.int(),
    methods: z.array(method),
})
export type Checkpoint = z.infer<typeof checkpoint>
