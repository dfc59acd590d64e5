import { randomUUID } from 'node:crypto'
import { alertsApi } from '@wardline/domain/alerts/api'
import { callsApi } from '@wardline/domain/alerts/callsApi'
import { handoverApi } from '@wardline/domain/alerts/handoverApi'
import { incidentApi } from '@wardline/domain/alerts/incidentApi'
import { DESK, route } from './routeCase.ts'

export const callCases = [
    route(incidentApi.trail, DESK, ({ ids }) => ({
        params: { alertId: ids.emergency },
    })),
    route(handoverApi.coverage, DESK),
    route(handoverApi.takeOver, DESK, async ({ ids, people }) => {
        const params = { alertId: ids.emergency }
        const { alert } = await people.admin.call(alertsApi.read, { params })
        return {
            params,
            body: {
                clientId: randomUUID(),
                presses: alert.presses,
                ownerId: alert.acknowledged?.by.id ?? people.admin.id,
            },
        }
    }),
    route(callsApi.notifySupervisor, DESK, ({ ids }) => ({
        params: { alertId: ids.emergency },
        body: { clientId: randomUUID() },
    })),
    route(callsApi.log, DESK, ({ ids, testServer }) => ({
        params: { alertId: ids.emergency },
        body: {
            clientId: randomUUID(),
            at: testServer.clock.now(),
            callee: { role: 'police' as const, name: '', number: '999' },
        },
    })),
]
