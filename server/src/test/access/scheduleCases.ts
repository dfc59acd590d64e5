import { randomUUID } from 'node:crypto'
import { plansApi } from '@wardline/domain/plans/api'
import { closuresApi } from '@wardline/domain/plans/closures'
import { coversApi } from '@wardline/domain/rounds/coversApi'
import { scheduleApi } from '@wardline/domain/rounds/scheduleApi'
import { addDays } from '@wardline/domain/time/zones'
import { ADMINS, DESK, route } from './routeCase.ts'

export const scheduleCases = [
    route(scheduleApi.cancel, DESK, ({ ids }) => ({
        params: { roundId: ids.laterRound },
        body: { reason: 'The client is on site.' },
    })),
    route(scheduleApi.runnablePlans, DESK),
    route(scheduleApi.runNow, DESK, ({ ids }) => ({
        body: {
            clientId: randomUUID(),
            planId: ids.plan,
            checkpointIds: [ids.fence],
            patrollerId: ids.recruit,
        },
    })),
    route(coversApi.list, DESK),
    route(coversApi.add, DESK, ({ ids, nextMonth }) => ({
        body: {
            absentId: ids.user,
            replacementId: ids.recruit,
            from: `${nextMonth}T18:00`,
            to: `${nextMonth}T22:00`,
        },
    })),
    route(coversApi.remove, DESK, ({ ids }) => ({
        params: { coverId: ids.cover },
    })),
    route(closuresApi.list, ADMINS, ({ ids }) => ({
        params: { siteId: ids.site },
    })),
    route(closuresApi.add, ADMINS, ({ ids, nextMonth }) => ({
        params: { siteId: ids.site },
        body: { from: nextMonth, to: addDays(nextMonth, 2) },
    })),
    route(closuresApi.remove, ADMINS, ({ ids }) => ({
        params: { siteId: ids.site, closureId: ids.closure },
    })),
    route(plansApi.setPaused, ADMINS, ({ ids }) => ({
        params: { planId: ids.plan },
        body: { paused: true },
    })),
]
