import { alertsApi } from '@wardline/domain/alerts/api'
import { incidentApi } from '@wardline/domain/alerts/incidentApi'
import type { FastifyInstance } from 'fastify'
import { EMERGENCY, getToken, serve } from '../http/serve.ts'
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
    serve(
        app,
        alertsApi.read,
        ({ context: { db }, caller, params }) =>
            getAlertDetails(db, caller.orgId, params.alertId),
        EMERGENCY,
    )
    serve(app, incidentApi.trail, async ({ caller, params }) => ({
        trail: await getWholeTrail(db, caller.orgId, params.alertId),
    }))

    serve(
        app,
        alertsApi.shown,
        ({ context, caller, params, body, request }) =>
            confirmShown(context, caller, params.alertId, {
                ...body,
                token: getToken(request) ?? '',
            }),
        EMERGENCY,
    )
    serve(
        app,
        alertsApi.acknowledge,
        ({ context, caller, params, body }) =>
            acknowledgeAlert(context, caller, params.alertId, body?.presses),
        EMERGENCY,
    )
    serve(
        app,
        alertsApi.addNote,
        ({ context, caller, params, body }) =>
            addNote(context, caller, params.alertId, body),
        EMERGENCY,
    )
    serve(
        app,
        alertsApi.resolve,
        ({ context, caller, params, body }) =>
            resolveAlert(context, caller, params.alertId, body),
        EMERGENCY,
    )
    serve(app, alertsApi.acknowledgeSeveral, async ({ caller, body }) => ({
        alerts: await acknowledgeAlerts(context, caller, body.alertIds),
    }))
    serve(app, alertsApi.resolveSeveral, async ({ caller, body }) => ({
        alerts: await resolveAlerts(context, caller, body.alertIds, body),
    }))
}
