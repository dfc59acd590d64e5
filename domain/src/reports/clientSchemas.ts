// What a site's client may read. These list their own fields, and extend no other record, so that a field added
// elsewhere cannot reach a client.
import { z } from 'zod'
import { id, instant } from '../api/fields.ts'
import { category, severity } from '../occurrences/schemas.ts'
import { visitStatus } from '../rounds/schemas.ts'
import { siteClock } from '../time/siteClock.ts'
import { reportFilter, reportSummary } from './schemas.ts'

export const MAX_PDF_ROWS = 5000
/** The rounds that fit across a page. */
export const MAX_GRID_COLUMNS = 10

export const clientFilter = reportFilter.safeExtend({ siteId: id })
export type ClientFilter = z.infer<typeof clientFilter>

const tally = reportSummary.pick({ rounds: true, visits: true })
export type Tally = z.infer<typeof tally>

const clientVisit = z.object({
    checkpointId: id,
    name: z.string(),
    status: visitStatus,
    at: instant.nullable(),
    timeUnverified: z.boolean(),
    skipReason: z.string().nullable(),
})
export type ClientVisit = z.infer<typeof clientVisit>

const clientRound = z.object({
    id,
    planId: id,
    name: z.string(),
    clock: siteClock,
    scheduledStart: instant,
    status: z.enum([
        'in_progress',
        'completed',
        'completed_with_skips',
        'incomplete',
        'missed',
        'cancelled',
    ]),
    isExtra: z.boolean(),
    syncedLateAt: instant.nullable(),
    /** Those who walked it. */
    patrollerNames: z.array(z.string()),
    visits: z.array(clientVisit),
    /** The checkpoints that were skipped or missed, of which a long range lists the first few, and none for a missed round. */
    lapses: z.int(),
})
export type ClientRound = z.infer<typeof clientRound>

const clientEvent = z.object({
    at: instant,
    clock: siteClock,
    /** One of the site's checkpoints. */
    near: z.string().nullable(),
})

const clientOccurrence = clientEvent.extend({
    category,
    severity,
    description: z.string(),
    photoIds: z.array(id),
})
export type ClientOccurrence = z.infer<typeof clientOccurrence>

const clientEmergency = clientEvent.extend({
    /** False where it was raised for the patroller. */
    pressed: z.boolean(),
    /** The time to answer counts from here, as in the firm's own reports. */
    receivedAt: instant,
    answeredAt: instant.nullable(),
    helpArrivedAt: instant.nullable(),
    closedAt: instant.nullable(),
})
export type ClientEmergency = z.infer<typeof clientEmergency>

export const clientReport = tally.extend({
    siteName: z.string(),
    timeZones: z.array(z.string()),
    notOver: z.int(),
    /** One for each day that `splitIntoDays` gives for the range. */
    days: z.array(tally),
    /** In a range that `fitsGrid`, all but those still waiting. In a longer one, those that fell short or were cancelled. */
    listedRounds: z.array(clientRound),
    occurrences: z.array(clientOccurrence),
    emergencies: z.array(clientEmergency),
})
export type ClientReport = z.infer<typeof clientReport>
