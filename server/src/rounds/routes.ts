import { roundsApi } from '@wardline/domain/rounds/api'
import { expandRepeats } from '@wardline/domain/rounds/repeats'
import { scheduleApi } from '@wardline/domain/rounds/scheduleApi'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { streamList } from '../http/streamList.ts'
import { cancelRound } from './cancelOperations.ts'
import {
    getDeskBoard,
    getRound,
    listHistory,
    listTodaysRounds,
} from './readOperations.ts'
import { startRound, submitRound } from './startSubmitOperations.ts'
import { visitCheckpoint } from './visitOperations.ts'

export function roundRoutes(app: FastifyInstance): void {
    const { context } = app
    serve(
        app,
        roundsApi.today,
        async ({ caller, query, reply }) => {
            const rounds = await listTodaysRounds(context, caller)
            return query?.itineraries === 'once'
                ? { rounds }
                : streamList(reply, 'rounds', expandRepeats(rounds))
        },
        { lane: 'todaysRounds' },
    )
    serve(app, roundsApi.history, ({ caller, query }) =>
        listHistory(context, caller, query.cursor),
    )
    serve(app, roundsApi.board, ({ caller }) => getDeskBoard(context, caller))
    serve(app, roundsApi.read, ({ caller, params }) =>
        getRound(context, caller, params.roundId),
    )
    serve(app, scheduleApi.cancel, ({ caller, params, body }) =>
        cancelRound(context, caller, params.roundId, body.reason),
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
