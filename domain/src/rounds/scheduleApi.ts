import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { distinctIds, id, multilineText, named } from '../api/fields.ts'
import { MAX_PLAN_CHECKPOINTS } from '../plans/schemas.ts'
import { roundParams } from './api.ts'
import { round } from './schemas.ts'

const runnablePlan = named.extend({
    site: named,
    windowMin: z.int(),
    checkpoints: z.array(named),
})
export type RunnablePlan = z.infer<typeof runnablePlan>

export const extraRoundDraft = z.object({
    planId: id,
    /** Some or all of the plan's. They are walked in the plan's order. */
    checkpointIds: distinctIds(1, MAX_PLAN_CHECKPOINTS),
    patrollerId: id,
    message: multilineText(0, 500).default(''),
})
export type ExtraRoundDraft = z.infer<typeof extraRoundDraft>

export const scheduleApi = {
    runnablePlans: endpoint({
        method: 'GET',
        path: '/api/desk/plans',
        summary:
            'The plans that a patroller can be sent on, with their checkpoints',
        access: 'desk',
        reply: z.object({ plans: z.array(runnablePlan) }),
    }),
    runNow: endpoint({
        method: 'POST',
        path: '/api/rounds',
        summary:
            'Send a patroller on an extra round that opens now. A repeated clientId returns the same round',
        access: 'desk',
        body: extraRoundDraft.extend({ clientId: id }),
        reply: round,
    }),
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
