import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { id, instant } from '../api/fields.ts'
import { callee } from './callee.ts'
import { alert } from './schemas.ts'

/** `callee` is as the desk showed it, whatever has been edited since. `at` is by the server's clock. */
export const dialledCall = z.object({ clientId: id, at: instant, callee })
export type DialledCall = z.infer<typeof dialledCall>

const action = {
    method: 'POST',
    access: 'desk',
    params: z.object({ alertId: id }),
    reply: alert,
} as const

export const callsApi = {
    log: endpoint({
        ...action,
        path: '/api/alerts/:alertId/calls',
        summary: 'Log that a number was dialled, also once it is resolved',
        body: dialledCall,
    }),
    notifySupervisor: endpoint({
        ...action,
        path: '/api/alerts/:alertId/notify-supervisor',
        summary:
            'Mail its facts to the supervisor on call, at most once a minute',
        body: z.object({ clientId: id }),
    }),
}
