import { z } from 'zod'
import { selfResolution } from '../alerts/disproof.ts'
import { alert } from '../alerts/schemas.ts'
import { id, instant, named } from '../api/fields.ts'
import { occurrence } from '../occurrences/schemas.ts'
import { roundSummary, visitStatus } from '../rounds/schemas.ts'
import { siteClock } from '../time/siteClock.ts'
import { range } from './range.ts'

export const reportFilter = range.safeExtend({
    siteId: id.optional(),
    patrollerId: id.optional(),
})
export type ReportFilter = z.infer<typeof reportFilter>

export const roundResult = z.enum(['completed', 'incomplete', 'missed'])
export type RoundResult = z.infer<typeof roundResult>

export const visitResult = visitStatus.exclude(['pending'])

export const alertKind = z.enum(['emergencies', 'routineAlerts'])
export type AlertKind = z.infer<typeof alertKind>

const roundCounts = z.record(roundResult, z.int())
const visitCounts = z.record(visitResult, z.int())

/** Medians, in milliseconds from receipt. */
const medians = z.object({
    toAcknowledge: z.number().nullable(),
    toResolve: z.number().nullable(),
})
const responseTimes = medians.extend({ count: z.int() })

export const reportSummary = z.object({
    timeZones: z.array(z.string()),
    rounds: roundCounts,
    completedWithSkips: z.int(),
    syncedLate: z.int(),
    /** Rounds in the range that are not over yet, and so count for nothing. */
    notOver: z.int(),
    /** Cancelled rounds count for nothing either. */
    cancellations: z.int(),
    visits: visitCounts,
    /** One for each day that `splitIntoDays` gives for the range. */
    days: z.array(roundCounts),
    mostMissed: z.array(
        z.object({
            checkpoint: named,
            siteName: z.string(),
            visits: visitCounts,
        }),
    ),
    occurrences: z.int(),
    photos: z.int(),
    alerts: z.int(),
    ...medians.shape,
    emergencies: responseTimes,
    routineAlerts: responseTimes,
})
export type ReportSummary = z.infer<typeof reportSummary>

const roundColumns = z.object({
    round: named,
    siteName: z.string(),
    clock: siteClock,
})

export const visitRow = roundColumns.extend({
    seq: z.int(),
    checkpointName: z.string(),
    status: visitResult,
    /** When it was verified or skipped, or else the planned start of its round. */
    at: instant,
    patrollerNames: z.array(z.string()),
    skipReason: z.string().nullable(),
})
export type VisitRow = z.infer<typeof visitRow>

export const occurrenceRow = roundColumns.extend({ occurrence })
export type OccurrenceRow = z.infer<typeof occurrenceRow>

/** The times are milliseconds from receipt. The first acknowledgement counts, where an SOS was pressed again. */
export const alertRow = z.object({
    alert,
    /** How later evidence contradicts it. */
    disproof: selfResolution.nullable(),
    toAcknowledge: z.number().nullable(),
    toResolve: z.number().nullable(),
})
export type AlertRow = z.infer<typeof alertRow>

export const REPORT_ROWS = {
    rounds: roundSummary,
    visits: visitRow,
    occurrences: occurrenceRow,
    alerts: alertRow,
    cancellations: roundSummary,
}
export type ReportTable = keyof typeof REPORT_ROWS
export type ReportRows = {
    [Table in ReportTable]: z.infer<(typeof REPORT_ROWS)[Table]>
}
