import type { ParsedCallOf } from '@wardline/domain/api/endpoint'
import { DONE } from '@wardline/domain/api/fields'
import { correctedTime } from '@wardline/domain/time/capture'
import { trackingApi } from '@wardline/domain/tracking/api'
import type { FastifyInstance } from 'fastify'
import { entitled } from '../auth/admit.ts'
import { bearersInGroups } from '../auth/tokens.ts'
import { pacedAt } from '../platform/pacing.ts'
import {
    arrivalOf,
    type Call,
    describeRoute,
    serve,
    tokenOf,
} from '../platform/serve.ts'
import { walkedPath } from './operations.ts'
import { openRecorder } from './recorder.ts'

/** About 20,000 points. */
const BACKLOG_BYTES_A_SECOND = 2_000_000

type Recording = typeof trackingApi.record
type Admitted = Pick<Call<Recording>, 'caller' | 'arrival'>

export function trackingRoutes(app: FastifyInstance): void {
    const { db } = app.context
    const recorder = openRecorder(app.context)
    app.addHook('onClose', recorder.close)

    // Every phone on patrol calls this route all the time, so even its tokens are looked up in groups.
    const bearerOf = bearersInGroups(app.context)
    app.route({
        ...describeRoute(trackingApi.record),
        onRequest: async (request) => {
            const [arrival, token] = [arrivalOf(request), tokenOf(request)]
            const caller = entitled(
                token === undefined ? null : await bearerOf(token),
                trackingApi.record.access,
            )
            request.setDecorator<Admitted>('admitted', { caller, arrival })
        },
        preParsing: pacedAt(BACKLOG_BYTES_A_SECOND),
        handler: async (request) => {
            const { caller, arrival } =
                request.getDecorator<Admitted>('admitted')
            const { params, body } = request as ParsedCallOf<Recording>
            await recorder.record({
                clientId: body.clientId,
                roundId: params.roundId,
                userId: caller.id,
                points: body.points.map((point) => ({
                    ...point,
                    at: correctedTime(point.at, arrival),
                })),
            })
            return DONE
        },
    })

    serve(app, trackingApi.read, async ({ caller, params }) => ({
        path: await walkedPath(db, caller, params.roundId),
    }))
}
