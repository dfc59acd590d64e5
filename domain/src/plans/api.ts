import { z } from 'zod'
import { creationOf, editOf } from '../api/edits.ts'
import { endpoint } from '../api/endpoint.ts'
import { okReply, id } from '../api/fields.ts'
import { siteClock } from '../time/siteClock.ts'
import { plan, planDraft, planOverview, roundWindow } from './schemas.ts'

const params = z.object({ planId: id })

export const plansApi = {
    list: endpoint({
        method: 'GET',
        path: '/api/plans',
        summary: "The organisation's plans",
        access: 'admin',
        reply: z.object({ plans: z.array(planOverview) }),
    }),
    preview: endpoint({
        method: 'POST',
        path: '/api/plans/preview',
        summary:
            'The next rounds that a timetable would give. Nothing is stored',
        access: 'admin',
        body: planDraft
            .pick({
                siteId: true,
                recurrence: true,
                windowMin: true,
            })
            .extend({ planId: id.optional() }),
        reply: z.object({
            rounds: z.array(
                roundWindow.extend({
                    clock: siteClock,
                    /** The round that `planId` already has at this time. */
                    roundId: id.nullable(),
                }),
            ),
        }),
    }),
    create: endpoint({
        method: 'POST',
        path: '/api/plans',
        summary:
            'Create a plan and its next rounds. A repeated clientId changes the same plan',
        access: 'admin',
        body: creationOf(planDraft),
        reply: plan,
    }),
    update: endpoint({
        method: 'PUT',
        path: '/api/plans/:planId',
        summary: 'Change a plan and its future scheduled rounds',
        access: 'admin',
        params,
        body: editOf(planDraft),
        reply: plan,
    }),
    setPaused: endpoint({
        method: 'PUT',
        path: '/api/plans/:planId/paused',
        summary:
            'Pause a plan, which cancels its open round and withdraws the later ones, or resume it',
        access: 'admin',
        params,
        body: z.object({ paused: z.boolean() }),
        reply: okReply,
    }),
    remove: endpoint({
        method: 'DELETE',
        path: '/api/plans/:planId',
        summary:
            'Delete a plan, which cancels its open round and withdraws the later ones',
        access: 'admin',
        params,
        reply: okReply,
    }),
}
