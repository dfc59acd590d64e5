import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { distinctIds, id } from '../api/fields.ts'
import { queuedWrite } from '../time/capture.ts'
import { emergencyMessage } from './emergencySchemas.ts'
import { messageBody } from './schemas.ts'

const MAX_SEEN_AT_ONCE = 100

/** The alert's id. A patroller may also give the `clientId` of a press, which the phone knows before any reply. */
const params = z.object({ emergencyId: id })
const write = { method: 'POST', access: 'member', params } as const
const several = z.object({ messages: z.array(emergencyMessage) })

export const emergencyMessagesApi = {
    current: endpoint({
        method: 'GET',
        path: '/api/emergencies/messages',
        summary:
            "The messages of a patroller's latest emergency. For the desk, those of unresolved ones, and any of the last day that it has not seen",
        access: 'member',
        reply: several,
    }),
    send: endpoint({
        ...write,
        path: '/api/emergencies/:emergencyId/messages',
        summary: "Send a message between an emergency's patroller and the desk",
        body: queuedWrite.extend({ body: messageBody }),
        reply: emergencyMessage,
    }),
    markSeen: endpoint({
        ...write,
        path: '/api/emergencies/:emergencyId/messages/seen',
        summary: "Confirm that these of the other side's messages were seen",
        body: z.object({ messageIds: distinctIds(1, MAX_SEEN_AT_ONCE) }),
        reply: several,
    }),
}
