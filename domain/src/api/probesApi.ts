import { endpoint } from './endpoint.ts'
import { okReply } from './fields.ts'

const probe = { method: 'GET', access: 'public', reply: okReply } as const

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
