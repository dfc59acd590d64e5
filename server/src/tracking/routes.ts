import { OK_REPLY } from '@wardline/domain/api/fields'
import { toServerTime } from '@wardline/domain/time/capture'
import { trackingApi } from '@wardline/domain/tracking/api'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { createBatchRecorder } from './batchOperations.ts'
import { reportMockedPoints } from './mockedOperations.ts'
import { getRoundTracks } from './operations.ts'

/** About 20,000 points. */
const BACKLOG_BYTES_A_SECOND = 2_000_000

export function trackingRoutes(app: FastifyInstance): void {
    const { db, clock } = app.context
    const recorder = createBatchRecorder(app.context)
    app.addHook('onClose', recorder.close)

    serve(
        app,
        trackingApi.record,
        async ({ caller, arrival, params, body }) => {
            const now = clock.now()
            const batch = {
                clientId: body.clientId,
                roundId: params.roundId,
                userId: caller.id,
                points: body.points.map((point) => ({
                    ...point,
                    at: toServerTime(point.at, arrival),
                })),
            }
            await recorder.record(batch)
            await reportMockedPoints(db, caller, batch, now)
            return OK_REPLY
        },
        { lane: 'grouped', bytesPerSecond: BACKLOG_BYTES_A_SECOND },
    )
    serve(app, trackingApi.read, ({ caller, params }) =>
        getRoundTracks(db, caller, params.roundId),
    )
}
