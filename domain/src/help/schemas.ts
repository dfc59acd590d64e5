import { z } from 'zod'
import { place } from '../alerts/schemas.ts'
import { id, instant, named } from '../api/fields.ts'
import { position } from '../geo/position.ts'
import { versionedRecord } from '../live/versioned.ts'
import { MINUTE } from '../time/units.ts'
import { helpEndReason } from './history.ts'

/** After this long with no answer, the desk is prompted. The helper's phone goes on ringing. */
export const HELP_ANSWER_TIME = MINUTE

/** How far a request to help has got, in order. */
export const helpStage = z.enum(['asked', 'shown', 'on_the_way', 'arrived'])
export type HelpStage = z.infer<typeof helpStage>

// One request has a kind of record for each of its three readers, so that each is sent only what they may see.
const progress = versionedRecord.extend({
    stage: helpStage,
    endReason: helpEndReason.nullable(),
})
export type HelpProgress = z.infer<typeof progress>

/** Whether the helper has said "On my way", whatever has happened since. */
export function isAccepted({ stage }: Pick<HelpProgress, 'stage'>): boolean {
    return stage === 'on_the_way' || stage === 'arrived'
}

/** A request to help, as the desk sees it. */
export const helpRequest = progress.extend({
    kind: z.literal('help_request'),
    alertId: id,
    helper: named,
    helperPhone: z.string().nullable(),
    /** Counts the requests to this helper for this emergency, from 1. */
    number: z.int(),
    askedAt: instant,
    /** When the time for an answer ran out. Null again once an answer has come. */
    unansweredAt: instant.nullable(),
    /** Shared from "On my way" until the request ends. */
    position: position.nullable(),
})
export type HelpRequest = z.infer<typeof helpRequest>

/** A request to help, as the helper sees it. */
export const helpAssignment = progress.extend({
    kind: z.literal('help_assignment'),
    askedByName: z.string(),
    askedAt: instant,
    /** The time of the helper's latest position that the desk has. */
    sharedAt: instant.nullable(),
    /** Null once the request has ended. */
    emergency: z
        .object({
            patrollerName: z.string(),
            position: position.nullable(),
            place: place.nullable(),
            note: z.string().nullable(),
            siteName: z.string().nullable(),
            siteAddress: z.string(),
            siteInstructions: z.string(),
        })
        .nullable(),
})
export type HelpAssignment = z.infer<typeof helpAssignment>

/** A request that was accepted, as the patroller in the emergency sees it. */
export const comingHelper = progress.extend({
    kind: z.literal('coming_helper'),
    alertId: id,
    helper: named,
    number: z.int(),
    /** `at` is the time of the older of the two positions. */
    distance: z.object({ metres: z.int(), at: instant }).nullable(),
})
export type ComingHelper = z.infer<typeof comingHelper>
