import { OK_REPLY } from '@wardline/domain/api/fields'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import { listTimeZones } from '@wardline/domain/sites/timeZoneNames'
import type { FastifyInstance } from 'fastify'
import { serve } from '../platform/serve.ts'
import { deleteCheckpoint, saveCheckpoint } from './checkpointOperations.ts'
import {
    deleteSite,
    listCheckpoints,
    listSiteOverviews,
    listSites,
    saveSite,
} from './operations.ts'
import { existingRecord, newRecord } from './planningTurn.ts'

export function siteRoutes(app: FastifyInstance): void {
    const { context } = app
    const { db, clock } = context

    serve(app, sitesApi.list, async ({ caller }) => ({
        sites: await listSites(db, caller.orgId),
    }))
    serve(app, sitesApi.overview, async ({ caller }) => ({
        sites: await listSiteOverviews(db, caller.orgId, clock.now()),
    }))
    serve(app, sitesApi.timeZones, () => ({
        zones: listTimeZones(clock.now()),
    }))
    serve(app, sitesApi.create, ({ caller, body: { clientId, ...draft } }) =>
        saveSite(context, caller, newRecord(clientId), draft),
    )
    serve(app, sitesApi.update, ({ caller, params, body }) =>
        saveSite(context, caller, existingRecord(params.siteId), body),
    )
    serve(app, sitesApi.remove, async ({ caller, params }) => {
        await deleteSite(context, caller, params.siteId)
        return OK_REPLY
    })

    serve(app, checkpointsApi.list, async ({ caller, params }) => ({
        checkpoints: await listCheckpoints(db, caller.orgId, params.siteId),
    }))
    serve(
        app,
        checkpointsApi.create,
        ({ caller, params, body: { clientId, ...draft } }) =>
            saveCheckpoint(
                context,
                caller,
                { ...newRecord(clientId), siteId: params.siteId },
                draft,
            ),
    )
    serve(app, checkpointsApi.revise, ({ caller, params, body }) =>
        saveCheckpoint(
            context,
            caller,
            existingRecord(params.checkpointId),
            body,
        ),
    )
    serve(app, checkpointsApi.remove, async ({ caller, params }) => {
        await deleteCheckpoint(context, caller, params.checkpointId)
        return OK_REPLY
    })
}
