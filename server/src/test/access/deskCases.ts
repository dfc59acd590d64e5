import { randomUUID } from 'node:crypto'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { messagesApi } from '@wardline/domain/messages/api'
import { reportsApi } from '@wardline/domain/reports/api'
import { fixAt } from '../../../../dev/server/walking.ts'
import type { Patch } from './patch.ts'
import { DESK, GUARDS, MEMBERS, route } from './routeCase.ts'

const note = 'Spoke to the guard.'
const ofThread = ({ ids }: Patch) => ({ params: { threadId: ids.round } })
const ofMessage = ({ ids }: Patch) => ({
    params: { threadId: ids.round, messageId: ids.message },
})
const ofEmergency = ({ ids }: Patch) => ({ params: { alertId: ids.emergency } })
const pressesOf = async ({ people }: Patch) =>
    (await people.patroller.call(alertsApi.current)).alerts[0]!.presses
const tonight = ({ ids }: Patch) => ({
    query: {
        from: '2027-01-13T18:00',
        to: '2027-01-14T06:00',
        siteId: ids.pastSite,
        patrollerId: ids.user,
    },
})

export const deskCases = [
    route(messagesApi.threads, MEMBERS),
    route(messagesApi.unread, MEMBERS),
    route(messagesApi.read, MEMBERS, ({ ids }) => ({
        params: { threadId: ids.press },
        query: {},
    })),
    route(messagesApi.markRead, MEMBERS, (patch) => ({
        ...ofThread(patch),
        body: { messageId: patch.ids.message },
    })),
    route(messagesApi.send, MEMBERS, (patch) => ({
        ...ofThread(patch),
        body: { ...patch.stamp(), body: 'Gate is open.', photoId: null },
    })),
    route(messagesApi.send, [...DESK, 'patroller'], (patch) => ({
        ...ofThread(patch),
        body: {
            ...patch.stamp(),
            body: 'Close it.',
            photoId: null,
            recipientIds: [patch.ids.user],
        },
    })),
    route(messagesApi.edit, MEMBERS, (patch) => ({
        ...ofMessage(patch),
        body: { ...patch.stamp(), body: 'All quiet.' },
    })),
    route(messagesApi.remove, MEMBERS, (patch) => ({
        ...ofMessage(patch),
        body: patch.stamp(),
    })),

    route(sosApi.press, GUARDS, ({ ids, stamp }) => ({
        body: { ...stamp(), roundId: ids.round },
    })),
    route(sosApi.locate, GUARDS, ({ ids, depot, stage }) => ({
        params: { pressId: ids.press },
        body: { fix: fixAt(depot.site, stage.clock.now()) },
    })),
    route(sosApi.mistake, GUARDS, ({ ids, stamp }) => ({
        params: { pressId: ids.press },
        body: stamp(),
    })),
    route(alertsApi.current, MEMBERS),
    route(alertsApi.inbox, DESK, ({ ids }) => ({
        query: { siteId: ids.site },
    })),
    route(alertsApi.counts, DESK),
    route(alertsApi.read, DESK, ofEmergency),
    route(alertsApi.shown, DESK, (patch) => ({
        ...ofEmergency(patch),
        body: { deskId: randomUUID(), presses: 1 },
    })),
    route(alertsApi.acknowledge, DESK, async (patch) => ({
        ...ofEmergency(patch),
        body: { presses: await pressesOf(patch) },
    })),
    route(alertsApi.addNote, DESK, (patch) => ({
        ...ofEmergency(patch),
        body: { clientId: patch.stamp().clientId, note },
    })),
    route(alertsApi.resolve, DESK, async (patch) => ({
        ...ofEmergency(patch),
        body: {
            clientId: patch.stamp().clientId,
            note,
            presses: await pressesOf(patch),
        },
    })),
    route(alertsApi.acknowledgeSeveral, DESK, ({ ids }) => ({
        body: { alertIds: [ids.alert] },
    })),
    route(alertsApi.resolveSeveral, DESK, ({ ids, stamp }) => ({
        body: { clientId: stamp().clientId, alertIds: [ids.alert], note },
    })),

    route(reportsApi.choices, DESK),
    route(reportsApi.summary, DESK, tonight),
    route(reportsApi.rounds, DESK, tonight),
    route(reportsApi.visits, DESK, (patch) => ({
        query: { ...tonight(patch).query, checkpointId: patch.ids.skippedStop },
    })),
    route(reportsApi.occurrences, DESK, tonight),
    route(reportsApi.alerts, DESK, tonight),
    route(reportsApi.record, DESK, ({ ids }) => ({
        params: { roundId: ids.round },
    })),
]
