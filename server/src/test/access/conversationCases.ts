import { conversationApi } from '@wardline/domain/messages/conversationApi'
import { DESK, MEMBERS, route } from './routeCase.ts'
import type { TenantFixture } from './tenantFixture.ts'

const message = ({ ids, newWrite }: TenantFixture) => ({
    params: { emergencyId: ids.emergency },
    body: { ...newWrite(), body: 'By the gate.' },
})

export const conversationCases = [
    route(conversationApi.send, MEMBERS, message),
    route(conversationApi.send, [...DESK, 'patroller'], message),
    route(conversationApi.markSeen, MEMBERS, ({ ids }) => ({
        params: { emergencyId: ids.emergency },
        body: { messageId: ids.emergencyMessage },
    })),
]
