import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { id } from '../api/fields.ts'
import { fix } from '../geo/position.ts'
import { queuedWrite } from '../time/capture.ts'
import { helpAssignment, helpRequest } from './schemas.ts'

/** The phone sends `shown` by itself, once the request is on its screen. */
export const helpAnswer = z.enum(['shown', 'on_the_way', 'arrived', 'declined'])
export type HelpAnswer = z.infer<typeof helpAnswer>

const helpAsk = z.object({
    helperId: id,
    /** One more than the requests to this helper that the desk knows of, so a repeat or a stale screen never asks again. */
    number: z.int().min(1).max(1_000_000).default(1),
})
export type HelpAsk = z.infer<typeof helpAsk>

const params = z.object({ requestId: id })
const fromHelper = {
    method: 'POST',
    access: 'patroller',
    params,
    reply: helpAssignment,
} as const

export const helpApi = {
    ask: endpoint({
        method: 'POST',
        path: '/api/alerts/:alertId/helpers',
        summary: 'Ask a patroller to go to an emergency',
        access: 'desk',
        params: z.object({ alertId: id }),
        body: helpAsk,
        reply: helpRequest,
    }),
    standDown: endpoint({
        method: 'POST',
        path: '/api/help/:requestId/stand-down',
        summary: "End a request, and with it the helper's access and sharing",
        access: 'desk',
        params,
        reply: helpRequest,
    }),
    answer: endpoint({
        ...fromHelper,
        path: '/api/help/:requestId/answer',
        summary:
            'Answer a request to help. It only moves forward, and not once it has ended',
        body: queuedWrite.extend({ answer: helpAnswer }),
    }),
    locate: endpoint({
        ...fromHelper,
        path: '/api/help/:requestId/position',
        summary:
            "Share a helper's position. It is dropped before the request is accepted, and after it has ended",
        body: z.object({ fix }),
    }),
}
