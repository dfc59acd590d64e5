import { plansApi } from '@wardline/domain/plans/api'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { listPlans, previewRounds } from './operations.ts'

export function planRoutes(app: FastifyInstance): void {
    const { context } = app

    serve(app, plansApi.list, async ({ caller }) => ({
        plans: await listPlans(context, caller.orgId),
    }))
    serve(app, plansApi.preview, ({ caller, body }) =>
        previewRounds(context, caller.orgId, body),
    )
}
