import { randomUUID } from 'node:crypto'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { messagesApi } from '@wardline/domain/messages/api'
import { reportsApi } from '@wardline/domain/reports/api'
import { deskApi } from '@wardline/domain/rounds/deskApi'
import { fixAt } from '../../../../dev/server/fixtures/roundSteps.ts'
import type { TenantFixture } from './tenantFixture.ts'
import { DESK, GUARDS, MEMBERS, route } from './routeCase.ts'

const note = 'Spoke to the guard.'
const ofThread = ({ ids }: TenantFixture) => ({
    params: { threadId: ids.round },
})
const ofMessage = ({ ids }: TenantFixture) => ({
    params: { threadId: ids.round, messageId: ids.message },
})
const ofEmergency = ({ ids }: TenantFixture) => ({
    params: { alertId: ids.emergency },
})
const getPresses = async ({ people }: TenantFixture) =>
    (await people.patroller.call(alertsApi.current)).alerts[0]!.presses
const tonight = ({ ids }: TenantFixture) => ({
    query: {
        from: '2027-01-13T18:00',
        to: '2027-01-14T06:00',
        siteId: ids.pastSite,
        patrollerId: ids.user,
    },
})

export const deskCases = [
    route(deskApi.overview, DESK, ({ ids }) => ({
        query: { siteId: ids.site },
    })),
    route(deskApi.patrollers, DESK, ({ ids }) => ({
        params: { roundId: ids.round },
    })),
    route(messagesApi.threads, MEMBERS),
    route(messagesApi.unread, MEMBERS),
    route(messagesApi.read, MEMBERS, ({ ids }) => ({
        params: { threadId: ids.press },
        query: {},
    })),
    route(messagesApi.markRead, MEMBERS, (fixture) => ({
        ...ofThread(fixture),
        body: { messageId: fixture.ids.message },
    })),
    route(messagesApi.send, MEMBERS, (fixture) => ({
        ...ofThread(fixture),
        body: { ...fixture.newWrite(), body: 'Gate is open.', photoId: null },
    })),
    route(messagesApi.send, [...DESK, 'patroller'], (fixture) => ({
        ...ofThread(fixture),
        body: {
            ...fixture.newWrite(),
            body: 'Close it.',
            photoId: null,
            recipientIds: [fixture.ids.user],
        },
    })),
    route(messagesApi.edit, MEMBERS, (fixture) => ({
        ...ofMessage(fixture),
        body: { ...fixture.newWrite(), body: 'All quiet.' },
    })),
    route(messagesApi.remove, MEMBERS, (fixture) => ({
        ...ofMessage(fixture),
        body: fixture.newWrite(),
    })),

    route(sosApi.press, GUARDS, ({ ids, newWrite }) => ({
        body: { ...newWrite(), roundId: ids.round },
    })),
    route(sosApi.locate, GUARDS, ({ ids, depot, testServer }) => ({
        params: { pressId: ids.press },
        body: { fix: fixAt(depot.site, testServer.clock.now()) },
    })),
    route(sosApi.mistake, GUARDS, ({ ids, newWrite }) => ({
        params: { pressId: ids.press },
        body: newWrite(),
    })),
    route(alertsApi.current, MEMBERS),
    route(alertsApi.inbox, DESK, ({ ids }) => ({
        query: { siteId: ids.site },
    })),
    route(alertsApi.counts, DESK),
    route(alertsApi.read, DESK, ofEmergency),
    route(alertsApi.shown, DESK, (fixture) => ({
        ...ofEmergency(fixture),
        body: { deskId: randomUUID(), presses: 1 },
    })),
    route(alertsApi.acknowledge, DESK, async (fixture) => ({
        ...ofEmergency(fixture),
        body: { presses: await getPresses(fixture) },
    })),
    route(alertsApi.addNote, DESK, (fixture) => ({
        ...ofEmergency(fixture),
        body: { clientId: fixture.newWrite().clientId, note },
    })),
    route(alertsApi.resolve, DESK, async (fixture) => ({
        ...ofEmergency(fixture),
        body: {
            clientId: fixture.newWrite().clientId,
            note,
            presses: await getPresses(fixture),
        },
    })),
    route(alertsApi.acknowledgeSeveral, DESK, ({ ids }) => ({
        body: { alertIds: [ids.alert] },
    })),
    route(alertsApi.resolveSeveral, DESK, ({ ids, newWrite }) => ({
        body: { clientId: newWrite().clientId, alertIds: [ids.alert], note },
    })),

    route(reportsApi.choices, DESK),
    route(reportsApi.summary, DESK, tonight),
    route(reportsApi.client, DESK, tonight),
    route(reportsApi.rounds, DESK, tonight),
    route(reportsApi.cancellations, DESK, tonight),
    route(reportsApi.visits, DESK, (fixture) => ({
        query: {
            ...tonight(fixture).query,
            checkpointId: fixture.ids.skippedCheckpoint,
        },
    })),
    route(reportsApi.occurrences, DESK, tonight),
    route(reportsApi.alerts, DESK, tonight),
    route(reportsApi.record, DESK, ({ ids }) => ({
        params: { roundId: ids.round },
    })),
]
