import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { listCheckpoints } from './checkpointOperations.ts'
import { listSiteOverviews, listSites } from './operations.ts'
import { findTimeZoneAt, listTimeZones } from './timeZones.ts'

export function siteRoutes(app: FastifyInstance): void {
    const { db, clock } = app.context

    serve(app, sitesApi.list, async ({ caller }) => ({
        sites: await listSites(db, caller.orgId),
    }))
    serve(app, sitesApi.overview, async ({ caller }) => ({
        sites: await listSiteOverviews(db, caller.orgId, clock.now()),
    }))
    serve(app, sitesApi.timeZones, async () => ({
        zones: await listTimeZones(clock.now()),
    }))
    serve(app, sitesApi.timeZoneAt, ({ body }) => ({
        timeZone: findTimeZoneAt(body),
    }))

    serve(app, checkpointsApi.list, async ({ caller, params }) => ({
        checkpoints: await listCheckpoints(db, caller.orgId, params.siteId),
    }))
}
