import { callsApi } from '@wardline/domain/alerts/callsApi'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { logCall, notifySupervisor } from './callOperations.ts'

export function callRoutes(app: FastifyInstance): void {
    const { context } = app

    serve(app, callsApi.log, ({ caller, params, body }) =>
        logCall(context, caller, params.alertId, body),
    )
    serve(app, callsApi.notifySupervisor, ({ caller, params, body }) =>
        notifySupervisor(context, caller, params.alertId, body.clientId),
    )
}
