import { toTiming } from '@wardline/domain/time/capture'
import { welfareApi } from '@wardline/domain/welfare/api'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { answerCheck, askPatroller, confirmAsking } from './operations.ts'
import { armTimer, extendTimer } from './timerOperations.ts'

export function welfareRoutes(app: FastifyInstance): void {
    const { context } = app

    serve(app, welfareApi.ask, ({ caller, body }) =>
        askPatroller(context, caller, body),
    )
    serve(app, welfareApi.arm, ({ caller, body, arrival }) =>
        armTimer(context, caller, body, arrival),
    )
    serve(app, welfareApi.extend, ({ caller, params, body, arrival }) =>
        extendTimer(
            context,
            caller,
            { ...params, minutes: body.minutes },
            toTiming(body.capture, arrival),
        ),
    )
    serve(app, welfareApi.shown, ({ caller, params }) =>
        confirmAsking(context, caller, params.checkId),
    )
    serve(app, welfareApi.answer, ({ caller, params, body, arrival }) =>
        answerCheck(
            context,
            caller,
            params.checkId,
            toTiming(body.capture, arrival),
        ),
    )
}
