import { reportsApi } from '@wardline/domain/reports/api'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { getClientReport } from './clientOperations.ts'
import {
    getSummary,
    listAlerts,
    listCancellations,
    listOccurrences,
    listRounds,
    listVisits,
} from './operations.ts'
import { getRoundRecord } from './recordOperations.ts'
import { getReportChoices } from './scopeOperations.ts'

export function reportRoutes(app: FastifyInstance): void {
    const { db, clock } = app.context
    serve(app, reportsApi.choices, ({ caller }) =>
        getReportChoices(db, caller.orgId, clock.now()),
    )
    serve(app, reportsApi.summary, ({ caller, query }) =>
        getSummary(db, caller.orgId, query),
    )
    serve(app, reportsApi.client, ({ caller, query }) =>
        getClientReport(db, caller.orgId, query),
    )
    serve(app, reportsApi.rounds, ({ caller, query }) =>
        listRounds(db, caller.orgId, query),
    )
    serve(app, reportsApi.cancellations, ({ caller, query }) =>
        listCancellations(db, caller.orgId, query),
    )
    serve(app, reportsApi.visits, ({ caller, query }) =>
        listVisits(db, caller.orgId, query),
    )
    serve(app, reportsApi.occurrences, ({ caller, query }) =>
        listOccurrences(db, caller.orgId, query),
    )
    serve(app, reportsApi.alerts, ({ caller, query }) =>
        listAlerts(db, caller.orgId, query),
    )
    serve(app, reportsApi.record, ({ caller, params }) =>
        getRoundRecord(app.context, caller, params.roundId),
    )
}
