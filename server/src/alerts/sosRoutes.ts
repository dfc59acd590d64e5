import { sosApi, type SosPress } from '@wardline/domain/alerts/sosApi'
import type { FastifyInstance } from 'fastify'
import {
    EMERGENCY,
    getArrival,
    getToken,
    serve,
    toRouteOptions,
} from '../http/serve.ts'
import { getConnectionTimings } from '../platform/connectionTimings.ts'
import { repeat } from '../platform/repeat.ts'
import { toPatrollerAlert } from './mappers.ts'
import { raiseByOperator } from './raiseOperations.ts'
import {
    authorisePatroller,
    pressSos,
    refreshPosition,
    reportMistake,
    warmUpSosConnections,
} from './sosOperations.ts'

// A whole document pasted into the note is cut, not refused.
const MAX_PRESS_BYTES = 1024 * 1024

export function sosRoutes(app: FastifyInstance): void {
    const { database, settings, log } = app.context
    let stopWarmUp: (() => Promise<void>) | undefined

    app.readinessChecks.push({
        passes: () =>
            warmUpSosConnections(database).then(
                () => true,
                () => false,
            ),
        problem: 'databaseAway',
    })
    app.addHook('onReady', (next) => {
        stopWarmUp = repeat(
            getConnectionTimings(settings).probeInterval,
            () => warmUpSosConnections(database),
            (error) => {
                log.warn({ err: error }, 'a connection kept for SOS failed')
            },
        )
        next()
    })
    app.addHook('onClose', async () => {
        await stopWarmUp?.()
    })

    app.route({
        ...toRouteOptions(sosApi.press),
        bodyLimit: MAX_PRESS_BYTES,
        attachValidation: true,
        handler: async (request) => {
            const arrival = getArrival(request)
            const token = getToken(request) ?? ''
            if (!request.validationError)
                return pressSos(
                    database,
                    app.lanes.emergency.takeTurn,
                    token,
                    request.body as SosPress,
                    arrival,
                ).then(toPatrollerAlert)
            // As on every other route, an unauthorised caller gets no validation error.
            await authorisePatroller(database, token, arrival.receivedAt)
            throw request.validationError
        },
    })
    serve(
        app,
        sosApi.locate,
        ({ context, caller, params, body, arrival }) =>
            refreshPosition(
                context,
                caller,
                params.pressId,
                body.fix,
                arrival,
            ).then(toPatrollerAlert),
        EMERGENCY,
    )
    serve(
        app,
        sosApi.raise,
        ({ context, caller, body }) => raiseByOperator(context, caller, body),
        EMERGENCY,
    )
    serve(
        app,
        sosApi.mistake,
        ({ context, caller, params }) =>
            reportMistake(context, caller, params.pressId).then(
                toPatrollerAlert,
            ),
        EMERGENCY,
    )
}
