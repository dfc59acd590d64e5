import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { done, id } from '../api/fields.ts'
import { plan, planDraft } from './schemas.ts'

const params = z.object({ planId: id })

export const plansApi = {
    create: endpoint({
        method: 'POST',
        path: '/api/plans',
        summary: 'Create a plan and its next rounds',
        access: 'admin',
        body: planDraft,
        reply: plan,
    }),
    update: endpoint({
        method: 'PUT',
        path: '/api/plans/:planId',
        summary: 'Change a plan and its future scheduled rounds',
        access: 'admin',
        params,
        body: planDraft,
        reply: plan,
    }),
    remove: endpoint({
        method: 'DELETE',
        path: '/api/plans/:planId',
        summary: 'Delete a plan and withdraw its future rounds',
        access: 'admin',
        params,
        reply: done,
    }),
}
