import type { Endpoint, ReplyOf } from '@wardline/domain/api/endpoint'
import { reportsApi } from '@wardline/domain/reports/api'
import type { FastifyInstance } from 'fastify'
import type { Db } from '../db/database.ts'
import { type Call, serve } from '../http/serve.ts'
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

type ReportEndpoint = Endpoint &
    Required<Pick<Endpoint, 'query'>> & { access: 'desk' }

export function reportRoutes(app: FastifyInstance): void {
    const { db, clock } = app.context

    function serveReport<E extends ReportEndpoint>(
        endpoint: E,
        read: (
            db: Db,
            orgId: string,
            query: Call<E>['query'],
        ) => Promise<ReplyOf<E>>,
    ): void {
        serve(
            app,
            endpoint,
            ({ context, caller, query }) =>
                read(context.db, caller.orgId, query),
            { lane: 'reports' },
        )
    }

    serve(app, reportsApi.choices, ({ caller }) =>
        getReportChoices(db, caller.orgId, clock.now()),
    )
    serveReport(reportsApi.summary, getSummary)
    serveReport(reportsApi.client, getClientReport)
    serveReport(reportsApi.rounds, listRounds)
    serveReport(reportsApi.cancellations, listCancellations)
    serveReport(reportsApi.visits, listVisits)
    serveReport(reportsApi.occurrences, listOccurrences)
    serveReport(reportsApi.alerts, listAlerts)
    serve(
        app,
        reportsApi.record,
        ({ context, caller, params }) =>
            getRoundRecord(context, caller, params.roundId),
        { lane: 'reports' },
    )
}
