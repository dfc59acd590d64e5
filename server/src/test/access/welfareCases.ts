import { sosApi } from '@wardline/domain/alerts/sosApi'
import { DESK, route } from './routeCase.ts'

export const welfareCases = [
    route(sosApi.raise, DESK, ({ ids, newWrite }) => ({
        body: {
            clientId: newWrite().clientId,
            patrollerId: ids.user,
            roundId: ids.round,
            note: 'Phoned for help.',
        },
    })),
]
