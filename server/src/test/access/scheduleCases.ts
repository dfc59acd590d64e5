import { scheduleApi } from '@wardline/domain/rounds/scheduleApi'
import { DESK, route } from './routeCase.ts'

export const scheduleCases = [
    route(scheduleApi.cancel, DESK, ({ ids }) => ({
        params: { roundId: ids.laterRound },
        body: { reason: 'The client is on site.' },
    })),
]
