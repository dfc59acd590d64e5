import { callsApi } from '@wardline/domain/alerts/callsApi'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { logCall } from './callOperations.ts'

export function callRoutes(app: FastifyInstance): void {
    const { context } = app

    serve(app, callsApi.log, ({ caller, params, body }) =>
        logCall(context, caller, params.alertId, body),
    )
}
