import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { multilineText } from '../api/fields.ts'
import { roundParams } from './api.ts'
import { round } from './schemas.ts'

export const scheduleApi = {
    cancel: endpoint({
        method: 'POST',
        path: '/api/rounds/:roundId/cancel',
        summary:
            'Cancel a round that nobody has started and whose window has not ended',
        access: 'desk',
        params: roundParams,
        body: z.object({ reason: multilineText(1, 500) }),
        reply: round,
    }),
}
