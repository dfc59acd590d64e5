import { helpApi } from '@wardline/domain/help/api'
import type { FastifyInstance } from 'fastify'
import { locateHelper } from '../../help/positionOperations.ts'
import { serve } from '../../http/serve.ts'
import { answerRequest, askHelper, standDownHelper } from './operations.ts'

export function sendHelpRoutes(app: FastifyInstance): void {
    const { context } = app

    serve(app, helpApi.ask, ({ caller, params, body }) =>
        askHelper(context, caller, params.alertId, body),
    )
    serve(app, helpApi.standDown, ({ caller, params }) =>
        standDownHelper(context, caller, params.requestId),
    )
    serve(app, helpApi.answer, (call) => answerRequest(context, call))
    serve(app, helpApi.locate, ({ caller, params, body, arrival }) =>
        locateHelper(context, caller, params.requestId, body.fix, arrival),
    )
}
