import { scheduleApi } from '@wardline/domain/rounds/scheduleApi'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { cancelRound } from './cancelOperations.ts'

export function scheduleRoutes(app: FastifyInstance): void {
    const { context } = app

    serve(app, scheduleApi.cancel, ({ caller, params, body }) =>
        cancelRound(context, caller, params.roundId, body.reason),
    )
}
