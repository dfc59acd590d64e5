import { z } from 'zod'
import { id, line, prose } from '../api/fields.ts'
import { point } from '../geo/position.ts'
import { canonicalUid } from './tagUid.ts'

export const RADIUS_M = { min: 10, max: 200, usual: 30 } as const

export const method = z.enum(['nfc', 'photo', 'geo'])
export type Method = z.infer<typeof method>

export const siteDraft = point.extend({
    name: line(1, 80),
    timeZone: z.string().max(64),
    address: line(0, 200),
    instructions: prose(0, 1000),
})
export type SiteDraft = z.infer<typeof siteDraft>

export const site = point.extend({
    id,
    name: z.string(),
    timeZone: z.string(),
    address: z.string(),
    instructions: z.string(),
})
export type Site = z.infer<typeof site>

export const checkpointDraft = point.extend({
    name: line(1, 80),
    nfcUid: z.string().overwrite(canonicalUid).nullable(),
    refPhotoId: id.nullable(),
    radiusM: z
        .int()
        .min(RADIUS_M.min)
        .max(RADIUS_M.max)
        .default(RADIUS_M.usual),
    methods: z.array(method).min(1).max(3),
})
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
