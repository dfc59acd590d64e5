import type { ParsedCallOf } from '@wardline/domain/api/endpoint'
import { DONE } from '@wardline/domain/api/fields'
import { correctedTime } from '@wardline/domain/time/capture'
import { trackingApi } from '@wardline/domain/tracking/api'
import type { FastifyInstance } from 'fastify'
import { entitled } from '../auth/admit.ts'
import { bearersOf } from '../auth/tokens.ts'
import {
    arrivalOf,
    type Call,
    describeRoute,
    serve,
    tokenOf,
} from '../platform/serve.ts'
import { inGroups } from './groups.ts'
import { walkedPath } from './operations.ts'
import { openRecorder } from './recorder.ts'

const TOKENS_A_GROUP = 500

type Recording = typeof trackingApi.record
type Admitted = Pick<Call<Recording>, 'caller' | 'arrival'>

export function trackingRoutes(app: FastifyInstance): void {
    const { db, clock } = app.context
    const recorder = openRecorder(app.context)
    app.addHook('onClose', recorder.close)

    // Every phone on patrol calls this route all the time, so even its tokens are looked up in groups.
    const bearerOf = inGroups({
        work: (tokens: string[]) => bearersOf(db, tokens, clock.now()),
        capacity: TOKENS_A_GROUP,
        weigh: () => 1,
    })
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
