import { toTiming } from '@wardline/domain/time/capture'
import { welfareApi } from '@wardline/domain/welfare/api'
import type { FastifyInstance } from 'fastify'
import { EMERGENCY, serve } from '../http/serve.ts'
import { answerCheck, askPatroller, confirmAsking } from './operations.ts'
import { armTimer, extendTimer } from './timerOperations.ts'

export function welfareRoutes(app: FastifyInstance): void {
    serve(
        app,
        welfareApi.ask,
        ({ context, caller, body }) => askPatroller(context, caller, body),
        EMERGENCY,
    )
    serve(
        app,
        welfareApi.arm,
        ({ context, caller, body, arrival }) =>
            armTimer(context, caller, body, arrival),
        EMERGENCY,
    )
    serve(
        app,
        welfareApi.extend,
        ({ context, caller, params, body, arrival }) =>
            extendTimer(
                context,
                caller,
                { ...params, minutes: body.minutes },
                toTiming(body.capture, arrival),
            ),
        EMERGENCY,
    )
    serve(
        app,
        welfareApi.shown,
        ({ context, caller, params }) =>
            confirmAsking(context, caller, params.checkId),
        EMERGENCY,
    )
    serve(
        app,
        welfareApi.answer,
        ({ context, caller, params, body, arrival }) =>
            answerCheck(
                context,
                caller,
                params.checkId,
                toTiming(body.capture, arrival),
            ),
        EMERGENCY,
    )
}
