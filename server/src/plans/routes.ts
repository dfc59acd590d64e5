import { OK_REPLY } from '@wardline/domain/api/fields'
import { plansApi } from '@wardline/domain/plans/api'
import type { FastifyInstance } from 'fastify'
import { serve } from '../platform/serve.ts'
import { existingRecord, newRecord } from '../sites/planningTurn.ts'
import { deletePlan, listPlans, previewRounds, savePlan } from './operations.ts'

export function planRoutes(app: FastifyInstance): void {
    const { context } = app

    serve(app, plansApi.list, async ({ caller }) => ({
        plans: await listPlans(context, caller.orgId),
    }))
    serve(app, plansApi.preview, ({ caller, body }) =>
        previewRounds(context, caller.orgId, body),
    )
    serve(app, plansApi.create, ({ caller, body: { clientId, ...draft } }) =>
        savePlan(context, caller, newRecord(clientId), draft),
    )
    serve(app, plansApi.update, ({ caller, params, body }) =>
        savePlan(context, caller, existingRecord(params.planId), body),
    )
    serve(app, plansApi.remove, async ({ caller, params }) => {
        await deletePlan(context, caller, params.planId)
        return OK_REPLY
    })
}
