import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import {
    id,
    instant,
    named,
    PAGE_SIZE,
    pageOf,
    pageQuery,
} from '../api/fields.ts'
import { roundParams } from '../rounds/api.ts'
import { siteClock } from '../time/siteClock.ts'
import { roundRecord } from './record.ts'
import { clientFilter, clientReport } from './clientSchemas.ts'
import { night } from './night.ts'
import {
    alertKind,
    REPORT_ROWS,
    reportFilter,
    reportSummary,
    roundResult,
    visitResult,
} from './schemas.ts'

export const MAX_PAGE_SIZE = 1000

export const rowsQuery = reportFilter.safeExtend({
    ...pageQuery.shape,
    size: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(MAX_PAGE_SIZE)
        .default(PAGE_SIZE),
    /** Narrows the rounds. */
    result: roundResult.optional(),
    /** These narrow the visits, which are otherwise the missed and skipped ones. */
    status: visitResult.optional(),
    checkpointId: id.optional(),
    /** Narrows the alerts. */
    kind: alertKind.optional(),
})
export type RowsQuery = z.infer<typeof rowsQuery>
export type RowsFilter = Omit<RowsQuery, 'cursor' | 'size'>

const choices = z.object({
    /** The clock of the zone that most sites are in. */
    clock: siteClock,
    /** Takes in every site's. */
    night,
    /** By name, with the deleted ones last. */
    sites: z.array(
        named.extend({
            clock: siteClock,
            night,
            deletedAt: instant.nullable(),
        }),
    ),
    patrollers: z.array(named),
})
export type ReportChoices = z.infer<typeof choices>

const read = { method: 'GET', access: 'desk' } as const
const rows = { ...read, query: rowsQuery }

export const reportsApi = {
    choices: endpoint({
        ...read,
        path: '/api/reports/choices',
        summary: 'The sites and patrollers to filter by, former ones too',
        reply: choices,
    }),
    summary: endpoint({
        ...read,
        path: '/api/reports/summary',
        summary: 'The figures of a report',
        query: reportFilter,
        reply: reportSummary,
    }),
    client: endpoint({
        ...read,
        path: '/api/reports/client',
        summary: "All that a site's client may read of a report",
        query: clientFilter,
        reply: clientReport,
    }),
    rounds: endpoint({
        ...rows,
        path: '/api/reports/rounds',
        summary: 'The ended rounds of a report, oldest first',
        reply: pageOf(REPORT_ROWS.rounds),
    }),
    cancellations: endpoint({
        ...rows,
        path: '/api/reports/cancellations',
        summary: 'The cancelled rounds of a report, with who and why',
        reply: pageOf(REPORT_ROWS.cancellations),
    }),
    visits: endpoint({
        ...rows,
        path: '/api/reports/visits',
        summary: 'The missed and skipped checkpoints of a report',
        reply: pageOf(REPORT_ROWS.visits),
    }),
    occurrences: endpoint({
        ...rows,
        path: '/api/reports/occurrences',
        summary: 'The occurrences of a report',
        reply: pageOf(REPORT_ROWS.occurrences),
    }),
    alerts: endpoint({
        ...rows,
        path: '/api/reports/alerts',
        summary:
            'The alerts of a report, with their times to acknowledge and resolve',
        reply: pageOf(REPORT_ROWS.alerts),
    }),
    record: endpoint({
        ...read,
        path: '/api/rounds/:roundId/record',
        summary: 'All that is on record for one round',
        params: roundParams,
        reply: roundRecord,
    }),
}
