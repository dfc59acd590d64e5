import { sosApi, type SosPress } from '@wardline/domain/alerts/sosApi'
import type { FastifyInstance } from 'fastify'
import { repeat } from '../live/repeat.ts'
import { linkTimingsOf } from '../platform/connectionTimings.ts'
import { arrivalOf, describeRoute, serve, tokenOf } from '../platform/serve.ts'
import {
    admitPatroller,
    pressSos,
    refreshPosition,
    rehearseSos,
    reportMistake,
} from './sos.ts'

// A whole document pasted into the note is cut, not refused.
const MOST_BYTES_A_PRESS = 1024 * 1024

export function sosRoutes(app: FastifyInstance): void {
    const { context } = app
    const { database, settings, log } = context
    let stopRehearsing: (() => Promise<void>) | undefined

    app.readinessChecks.push({
        passes: () =>
            rehearseSos(database).then(
                () => true,
                () => false,
            ),
        problem: 'databaseAway',
    })
    app.addHook('onReady', (next) => {
        stopRehearsing = repeat(
            linkTimingsOf(settings).probeInterval,
            () => rehearseSos(database),
            (error) => {
                log.warn({ err: error }, 'a connection kept for SOS failed')
            },
        )
        next()
    })
    app.addHook('onClose', async () => {
        await stopRehearsing?.()
    })

    app.route({
        ...describeRoute(sosApi.press),
        bodyLimit: MOST_BYTES_A_PRESS,
        attachValidation: true,
        handler: async (request) => {
            const arrival = arrivalOf(request)
            const token = tokenOf(request) ?? ''
            if (!request.validationError)
                return pressSos(
                    database,
                    token,
                    request.body as SosPress,
                    arrival,
                )
            // As on every other route, a stranger hears nothing about the body.
            await admitPatroller(database, token, arrival.receivedAt)
            throw request.validationError
        },
    })
    serve(app, sosApi.locate, ({ caller, params, body, arrival }) =>
        refreshPosition(context, caller, params.pressId, body.fix, arrival),
    )
    serve(app, sosApi.mistake, ({ caller, params }) =>
        reportMistake(context, caller, params.pressId),
    )
}
