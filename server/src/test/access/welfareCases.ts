import { sosApi } from '@wardline/domain/alerts/sosApi'
import { welfareApi } from '@wardline/domain/welfare/api'
import { DESK, GUARDS, route } from './routeCase.ts'

export const welfareCases = [
    route(sosApi.raise, DESK, ({ ids, newWrite }) => ({
        body: {
            clientId: newWrite().clientId,
            patrollerId: ids.user,
            roundId: ids.round,
            note: 'Phoned for help.',
        },
    })),
    route(welfareApi.ask, DESK, ({ ids, newWrite }) => ({
        body: {
            clientId: newWrite().clientId,
            patrollerId: ids.recruit,
            roundId: ids.round,
        },
    })),
    route(welfareApi.shown, GUARDS, ({ ids }) => ({
        params: { checkId: ids.timer },
    })),
    route(welfareApi.extend, GUARDS, ({ ids, newWrite }) => ({
        params: { checkId: ids.timer },
        body: { ...newWrite(), minutes: 45 },
    })),
    route(welfareApi.answer, GUARDS, ({ ids, newWrite }) => ({
        params: { checkId: ids.timer },
        body: newWrite(),
    })),
    route(welfareApi.arm, GUARDS, ({ name, newWrite }) => ({
        body: { ...newWrite(), minutes: 30, note: `${name} cellar` },
    })),
]
