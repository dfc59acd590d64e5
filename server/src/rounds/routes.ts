import { roundsApi } from '@wardline/domain/rounds/api'
import type { FastifyInstance } from 'fastify'
import { serve } from '../platform/serve.ts'
import { deskBoard, historyOf, readRound, todaysRounds } from './reading.ts'
import { reassignRound } from './reassigning.ts'
import { visitCheckpoint } from './visiting.ts'
import { startRound, submitRound } from './walking.ts'

export function roundRoutes(app: FastifyInstance): void {
    const { context } = app
    serve(app, roundsApi.today, async ({ caller }) => ({
        rounds: await todaysRounds(context, caller),
    }))
    serve(app, roundsApi.history, ({ caller, query }) =>
        historyOf(context, caller, query.cursor),
    )
    serve(app, roundsApi.board, ({ caller }) => deskBoard(context, caller))
    serve(app, roundsApi.read, ({ caller, params }) =>
        readRound(context, caller, params.roundId),
    )
    serve(app, roundsApi.reassign, ({ caller, params, body }) =>
        reassignRound(context, caller, params.roundId, body.assigneeIds),
    )

    serve(app, roundsApi.start, (call) => startRound(context, call))
    serve(app, roundsApi.verify, (call) =>
        visitCheckpoint(context, call, { kind: 'verify', ...call.body }),
    )
    serve(app, roundsApi.skip, (call) =>
        visitCheckpoint(context, call, { kind: 'skip', ...call.body }),
    )
    serve(app, roundsApi.wrongTag, (call) =>
        visitCheckpoint(context, call, { kind: 'wrongTag', ...call.body }),
    )
    serve(app, roundsApi.submit, (call) => submitRound(context, call))
}
