import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { id } from '../api/fields.ts'
import { position } from '../geo/position.ts'

export const MAX_REPORT_TRAIL_LENGTH = 10_000

export const incidentApi = {
    trail: endpoint({
        method: 'GET',
        path: '/api/alerts/:alertId/trail',
        summary:
            'An emergency’s trail from its start, where the alert’s details have only the end',
        access: 'desk',
        params: z.object({ alertId: id }),
        reply: z.object({ trail: z.array(position) }),
    }),
}
