import { deskApi } from '@wardline/domain/rounds/deskApi'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { getDeskOverview, listRoundPatrollers } from './deskOperations.ts'

export function deskRoutes(app: FastifyInstance): void {
    const { context } = app
    serve(app, deskApi.overview, ({ caller, query }) =>
        getDeskOverview(context, caller, query.siteId),
    )
    serve(app, deskApi.patrollers, async ({ caller, params }) => ({
        patrollers: await listRoundPatrollers(context, caller, params.roundId),
    }))
}
