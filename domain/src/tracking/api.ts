import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { okReply, id } from '../api/fields.ts'
import { fix } from '../geo/position.ts'
import { roundParams } from '../rounds/api.ts'
import { capture } from '../time/capture.ts'
import { roundTracks } from './schemas.ts'

export const MAX_POINTS_PER_BATCH = 250

export const trackingApi = {
    record: endpoint({
        method: 'POST',
        path: '/api/rounds/:roundId/track',
        summary:
            'Store a batch of track points. An empty batch says only that the phone is there',
        access: 'patrolWork',
        params: roundParams,
        body: z.object({
            clientId: id,
            /** That of the first point. */
            capture: capture.optional(),
            points: z.array(fix).max(MAX_POINTS_PER_BATCH),
        }),
        reply: okReply,
    }),
    read: endpoint({
        method: 'GET',
        path: '/api/rounds/:roundId/track',
        summary:
            "Each patroller's path, oldest first, without poor fixes and impossible jumps",
        access: 'member',
        params: roundParams,
        reply: roundTracks,
    }),
}
