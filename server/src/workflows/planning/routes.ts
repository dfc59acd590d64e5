import { OK_REPLY } from '@wardline/domain/api/fields'
import { plansApi } from '@wardline/domain/plans/api'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import type { FastifyInstance } from 'fastify'
import { existingRecord, newRecord } from '../../access/saveOperations.ts'
import { serve } from '../../http/serve.ts'
import {
    deleteCheckpoint,
    deletePlan,
    deleteSite,
    saveCheckpoint,
    savePlan,
    saveSite,
} from './operations.ts'

export function planningRoutes(app: FastifyInstance): void {
    const { context } = app

    serve(app, sitesApi.create, ({ caller, body: { clientId, ...draft } }) =>
        saveSite(context, caller, newRecord(clientId), draft),
    )
    serve(app, sitesApi.update, ({ caller, params, body }) =>
        saveSite(context, caller, existingRecord(params.siteId), body),
    )
    serve(app, sitesApi.remove, async ({ caller, params }) => {
        await deleteSite(context, caller, params.siteId)
        return OK_REPLY
    })

    serve(
        app,
        checkpointsApi.create,
        ({ caller, params, body: { clientId, ...draft } }) =>
            saveCheckpoint(
                context,
                caller,
                { ...newRecord(clientId), siteId: params.siteId },
                draft,
            ),
    )
    serve(app, checkpointsApi.revise, ({ caller, params, body }) =>
        saveCheckpoint(
            context,
            caller,
            existingRecord(params.checkpointId),
            body,
        ),
    )
    serve(app, checkpointsApi.remove, async ({ caller, params }) => {
        await deleteCheckpoint(context, caller, params.checkpointId)
        return OK_REPLY
    })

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
