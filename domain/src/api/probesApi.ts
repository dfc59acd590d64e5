import { endpoint } from './endpoint.ts'
import { done } from './fields.ts'

const probe = { method: 'GET', access: 'public', reply: done } as const

export const probesApi = {
    health: endpoint({
        ...probe,
        path: '/health',
        summary: 'The process is running',
    }),
    ready: endpoint({
        ...probe,
        path: '/ready',
        summary: 'The process can store an SOS and hear alerts',
    }),
}
