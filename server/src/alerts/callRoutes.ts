import { callsApi } from '@wardline/domain/alerts/callsApi'
import type { FastifyInstance } from 'fastify'
import { EMERGENCY, serve } from '../http/serve.ts'
import { logCall, notifySupervisor } from './callOperations.ts'

export function callRoutes(app: FastifyInstance): void {
    serve(
        app,
        callsApi.log,
        ({ context, caller, params, body }) =>
            logCall(context, caller, params.alertId, body),
        EMERGENCY,
    )
    serve(
        app,
        callsApi.notifySupervisor,
        ({ context, caller, params, body }) =>
            notifySupervisor(context, caller, params.alertId, body.clientId),
        EMERGENCY,
    )
}
