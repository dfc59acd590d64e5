import { usersApi } from '@wardline/domain/accounts/usersApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { plansApi } from '@wardline/domain/plans/api'
import { closuresApi } from '@wardline/domain/plans/closures'
import type { PlanOverview } from '@wardline/domain/plans/schemas'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import type { Checkpoint, SiteOverview } from '@wardline/domain/sites/schemas'
import { LONDON, NIGHT, sampleAccount } from './samples'
import type { createScriptedNetwork } from './scriptedNetwork'

const toId = (serial: number) =>
    `00000000-0000-4000-8000-${String(serial).padStart(12, '7')}`

export const SITE: SiteOverview = {
    id: toId(100),
    name: 'Harbour Depot',
    lat: 51.5074,
    lng: -0.0218,
    timeZone: 'Europe/London',
    address: '14 Quay Road',
    instructions: '',
    contacts: [],
    checkpointCount: 3,
    today: '2027-01-14',
}

export const CHECKPOINTS = ['Gate', 'Yard', 'Dock'].map(
    (name, index): Checkpoint => ({
        ...offsetPoint(SITE, 100, index * 90),
        id: toId(200 + index),
        name,
        nfcUid: null,
        refPhotoId: null,
        radiusM: 30,
        methods: ['geo'],
    }),
)

export const GUARD = {
    ...sampleAccount('patroller').membership!.user,
    invitedAt: NIGHT,
    joinedAt: NIGHT,
    invitationMail: null,
}
export const LEAVER = {
    ...GUARD,
    id: toId(300),
    displayName: 'Luis Ferro',
    active: false,
}

export const PLAN: PlanOverview = {
    id: toId(400),
    siteId: SITE.id,
    siteName: SITE.name,
    name: 'Night perimeter',
    checkpointIds: CHECKPOINTS.map(({ id }) => id),
    recurrence: {
        type: 'daily',
        weekdays: [1, 2, 3, 4, 5],
        times: ['02:00', '23:00'],
    },
    windowMin: 60,
    maxGapMin: 15,
    assigneeIds: [GUARD.id, LEAVER.id],
    clock: LONDON,
    nextStart: Date.parse('2027-01-14T02:00Z'),
    staffed: true,
    paused: false,
}

/** An organisation with one site and one plan. */
export function scriptPlanning(
    server: ReturnType<typeof createScriptedNetwork>,
) {
    server.on(sitesApi.overview, { sites: [SITE] })
    server.on(sitesApi.timeZones, {
        zones: [
            { name: 'Europe/London', offsetMin: 0 },
            { name: 'America/St_Johns', offsetMin: -210 },
        ].map((zone) => ({ ...zone, cities: [], otherNames: [] })),
    })
    server.on(checkpointsApi.list, { checkpoints: CHECKPOINTS })
    server.on(usersApi.list, { users: [GUARD, LEAVER] })
    server.on(closuresApi.list, { today: SITE.today, closures: [] })
    server.on(plansApi.list, { plans: [PLAN] })
    server.on(plansApi.preview, { rounds: [] })
}
