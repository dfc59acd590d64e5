import { alertsApi } from '@wardline/domain/alerts/api'
import type { FastifyInstance } from 'fastify'
import { serve, tokenOf } from '../platform/serve.ts'
import {
    acknowledgeAlert,
    acknowledgeSeveral,
    addNote,
    resolveAlert,
    resolveSeveral,
} from './handling.ts'
import {
    countAlerts,
    currentAlerts,
    readAlertFile,
    readInbox,
} from './inbox.ts'
import { confirmShown } from './showings.ts'
import { sosRoutes } from './sosRoutes.ts'

export function alertRoutes(app: FastifyInstance): void {
    const { context } = app
    const { db, clock } = context

    sosRoutes(app)

    serve(app, alertsApi.current, async ({ caller }) => ({
        alerts: await currentAlerts(db, caller),
    }))
    serve(app, alertsApi.inbox, ({ caller, query }) =>
        readInbox(db, caller.orgId, query),
    )
    serve(app, alertsApi.counts, ({ caller }) =>
        countAlerts(db, caller.orgId, clock.now()),
    )
    serve(app, alertsApi.read, ({ caller, params }) =>
        readAlertFile(db, caller.orgId, params.alertId),
    )

    serve(app, alertsApi.shown, ({ caller, params, body, request }) =>
        confirmShown(context, caller, params.alertId, {
            ...body,
            token: tokenOf(request) ?? '',
        }),
    )
    serve(app, alertsApi.acknowledge, ({ caller, params, body }) =>
        acknowledgeAlert(context, caller, params.alertId, body?.presses),
    )
    serve(app, alertsApi.addNote, ({ caller, params, body }) =>
        addNote(context, caller, params.alertId, body),
    )
    serve(app, alertsApi.resolve, ({ caller, params, body }) =>
        resolveAlert(context, caller, params.alertId, body),
    )
    serve(app, alertsApi.acknowledgeSeveral, async ({ caller, body }) => ({
        alerts: await acknowledgeSeveral(context, caller, body.alertIds),
    }))
    serve(app, alertsApi.resolveSeveral, async ({ caller, body }) => ({
        alerts: await resolveSeveral(context, caller, body.alertIds, body),
    }))
}
