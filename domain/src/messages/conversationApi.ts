import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { id } from '../api/fields.ts'
import { queuedWrite } from '../time/capture.ts'
import { conversation } from './conversation.ts'
import { messageBody } from './schemas.ts'

/** The alert's id. A patroller may also give the `clientId` of a press, which the phone knows before any reply. */
const params = z.object({ emergencyId: id })
const write = {
    method: 'POST',
    access: 'member',
    params,
    reply: conversation,
} as const

export const conversationApi = {
    send: endpoint({
        ...write,
        path: '/api/emergencies/:emergencyId/messages',
        summary: "Send a message between an emergency's patroller and the desk",
        body: queuedWrite.extend({ body: messageBody }),
    }),
    markSeen: endpoint({
        ...write,
        path: '/api/emergencies/:emergencyId/seen',
        summary:
            "Confirm that the other side's messages were seen, up to this one",
        body: z.object({ messageId: id }),
    }),
}
