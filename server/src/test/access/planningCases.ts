import { randomUUID } from 'node:crypto'
import { plansApi } from '@wardline/domain/plans/api'
import { planDraft } from '@wardline/domain/plans/schemas'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import { checkpointDraft } from '@wardline/domain/sites/schemas'
import { HARBOUR_DEPOT } from '../../../../dev/server/fixtures/depot.ts'
import type { TenantFixture } from './tenantFixture.ts'
import { ADMINS, DESK, route } from './routeCase.ts'

const ofSite = ({ ids }: TenantFixture) => ({ params: { siteId: ids.site } })
const ofDock = ({ ids }: TenantFixture) => ({
    params: { checkpointId: ids.dock },
})
const ofPlan = ({ ids }: TenantFixture) => ({ params: { planId: ids.plan } })
const photoCheckpoint = ({ depot }: TenantFixture, name: string) =>
    checkpointDraft.parse({
        ...depot.checkpoints[0],
        name,
        nfcUid: null,
        methods: ['photo'],
    })

export const planningCases = [
    route(sitesApi.list, DESK),
    route(sitesApi.overview, ADMINS),
    route(sitesApi.timeZones, ADMINS),
    route(sitesApi.timeZoneAt, ADMINS, () => ({ body: { lat: 51.5, lng: 0 } })),
    route(sitesApi.create, ADMINS, () => ({
        body: { ...HARBOUR_DEPOT, clientId: randomUUID() },
    })),
    route(sitesApi.update, ADMINS, (fixture) => ({
        ...ofSite(fixture),
        body: { ...HARBOUR_DEPOT, name: 'Quay' },
    })),
    route(checkpointsApi.list, ADMINS, ofSite),
    route(checkpointsApi.create, ADMINS, (fixture) => ({
        ...ofSite(fixture),
        body: { ...photoCheckpoint(fixture, 'Roof'), clientId: randomUUID() },
    })),
    route(checkpointsApi.revise, ADMINS, (fixture) => ({
        ...ofDock(fixture),
        body: photoCheckpoint(fixture, 'Dock'),
    })),
    route(plansApi.list, ADMINS),
    route(plansApi.preview, ADMINS, ({ ids, depot }) => ({
        body: {
            siteId: ids.site,
            planId: ids.plan,
            recurrence: depot.plan.recurrence,
            windowMin: 60,
        },
    })),
    route(plansApi.create, ADMINS, ({ depot }) => ({
        body: {
            ...planDraft.parse({ ...depot.plan, name: 'Lock-up' }),
            clientId: randomUUID(),
        },
    })),
    route(plansApi.update, ADMINS, (fixture) => ({
        ...ofPlan(fixture),
        body: planDraft.parse(fixture.depot.plan),
    })),
    route(plansApi.remove, ADMINS, ofPlan),
    route(checkpointsApi.remove, ADMINS, ofDock),
    route(sitesApi.remove, ADMINS, ofSite),
]
