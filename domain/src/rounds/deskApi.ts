import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { id, instant, named } from '../api/fields.ts'
import { category, severity } from '../occurrences/schemas.ts'
import { siteClock } from '../time/siteClock.ts'
import { roundParams } from './api.ts'

const reported = z.object({
    id,
    roundId: id,
    site: named,
    clock: siteClock,
    by: named,
    at: instant,
    /** The description, or the reason for the skip. */
    text: z.string(),
})

const activity = z.discriminatedUnion('kind', [
    reported.extend({ kind: z.literal('occurrence'), category, severity }),
    reported.extend({ kind: z.literal('skip'), checkpointName: z.string() }),
])
export type Activity = z.infer<typeof activity>

const roundPatroller = named.extend({
    phone: z.string().nullable(),
    /** False for someone who has been deactivated or given another role. */
    active: z.boolean(),
})
export type RoundPatroller = z.infer<typeof roundPatroller>

export const deskApi = {
    overview: endpoint({
        method: 'GET',
        path: '/api/desk/overview',
        summary: 'The latest occurrences and skips',
        access: 'desk',
        query: z.object({ siteId: id.optional() }),
        reply: z.object({ activity: z.array(activity) }),
    }),
    patrollers: endpoint({
        method: 'GET',
        path: '/api/rounds/:roundId/patrollers',
        summary:
            'Whom to call about a round: its assignees, and whoever started it',
        access: 'desk',
        params: roundParams,
        reply: z.object({ patrollers: z.array(roundPatroller) }),
    }),
}
