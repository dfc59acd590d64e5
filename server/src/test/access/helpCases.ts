import { helpApi } from '@wardline/domain/help/api'
import { fixAt } from '../../../../dev/server/fixtures/roundSteps.ts'
import { DESK, GUARDS, route } from './routeCase.ts'
import type { TenantFixture } from './tenantFixture.ts'

const ofRequest = ({ ids }: TenantFixture) => ({
    params: { requestId: ids.helpRequest },
})

export const helpCases = [
    route(helpApi.ask, DESK, ({ ids }) => ({
        params: { alertId: ids.emergency },
        body: { helperId: ids.recruit },
    })),
    route(helpApi.answer, GUARDS, (fixture) => ({
        ...ofRequest(fixture),
        body: { ...fixture.newWrite(), answer: 'on_the_way' as const },
    })),
    route(helpApi.locate, GUARDS, (fixture) => ({
        ...ofRequest(fixture),
        body: {
            fix: fixAt(fixture.depot.site, fixture.testServer.clock.now()),
        },
    })),
    route(helpApi.standDown, DESK, ofRequest),
]
