import { helpApi } from '@wardline/domain/help/api'
import type { FastifyInstance } from 'fastify'
import { locateHelper } from '../../help/positionOperations.ts'
import { EMERGENCY, serve } from '../../http/serve.ts'
import { answerRequest, askHelper, standDownHelper } from './operations.ts'

export function sendHelpRoutes(app: FastifyInstance): void {
    serve(
        app,
        helpApi.ask,
        ({ context, caller, params, body }) =>
            askHelper(context, caller, params.alertId, body),
        EMERGENCY,
    )
    serve(
        app,
        helpApi.standDown,
        ({ context, caller, params }) =>
            standDownHelper(context, caller, params.requestId),
        EMERGENCY,
    )
    serve(
        app,
        helpApi.answer,
        (call) => answerRequest(call.context, call),
        EMERGENCY,
    )
    serve(
        app,
        helpApi.locate,
        ({ context, caller, params, body, arrival }) =>
            locateHelper(context, caller, params.requestId, body.fix, arrival),
        EMERGENCY,
    )
}
