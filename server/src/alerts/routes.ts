import { alertsApi } from '@wardline/domain/alerts/api'
import { incidentApi } from '@wardline/domain/alerts/incidentApi'
import type { FastifyInstance } from 'fastify'
import { getToken, serve } from '../http/serve.ts'
import {
    acknowledgeAlert,
    acknowledgeAlerts,
    addNote,
    resolveAlert,
    resolveAlerts,
} from './deskOperations.ts'
import {
    countAlerts,
    getAlertDetails,
    getWholeTrail,
    listInbox,
} from './inboxOperations.ts'
import { confirmShown } from './showingOperations.ts'
import { sosRoutes } from './sosRoutes.ts'

export function alertRoutes(app: FastifyInstance): void {
    const { context } = app
    const { db, clock } = context

    sosRoutes(app)

    serve(app, alertsApi.inbox, ({ caller, query }) =>
        listInbox(db, caller.orgId, query),
    )
    serve(app, alertsApi.counts, ({ caller }) =>
        countAlerts(db, caller.orgId, clock.now()),
    )
    serve(app, alertsApi.read, ({ caller, params }) =>
        getAlertDetails(db, caller.orgId, params.alertId),
    )
    serve(app, incidentApi.trail, async ({ caller, params }) => ({
        trail: await getWholeTrail(db, caller.orgId, params.alertId),
    }))

    serve(app, alertsApi.shown, ({ caller, params, body, request }) =>
        confirmShown(context, caller, params.alertId, {
            ...body,
            token: getToken(request) ?? '',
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
        alerts: await acknowledgeAlerts(context, caller, body.alertIds),
    }))
    serve(app, alertsApi.resolveSeveral, async ({ caller, body }) => ({
        alerts: await resolveAlerts(context, caller, body.alertIds, body),
    }))
}
