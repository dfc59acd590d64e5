import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { distinctIds, okReply, id, pageOf, pageQuery } from '../api/fields.ts'
import { queuedWrite } from '../time/capture.ts'
import { message, messageBody, recipients, thread } from './schemas.ts'

const MAX_RECIPIENTS = 100

const threadParams = z.object({ threadId: id })
const messageParams = z.object({ threadId: id, messageId: id })
const write = { method: 'POST', access: 'member' } as const

export const messagesApi = {
    threads: endpoint({
        method: 'GET',
        path: '/api/threads',
        summary: 'Threads with messages, the latest first',
        access: 'member',
        query: pageQuery,
        reply: pageOf(thread),
    }),
    unread: endpoint({
        method: 'GET',
        path: '/api/threads/unread',
        summary: 'How many messages this patroller, or the desk, has not read',
        access: 'member',
        reply: z.object({ unread: z.int() }),
    }),
    read: endpoint({
        method: 'GET',
        path: '/api/threads/:threadId',
        summary: 'A thread and its messages, newest first',
        access: 'member',
        params: threadParams,
        // A 1.0 app does not ask, since it would show each as an empty message.
        query: pageQuery.extend({ include: z.literal('deleted').optional() }),
        reply: z.object({
            thread,
            messages: pageOf(message),
            // Absent from a 1.0 server, and from what a 1.0 app has kept.
            recipients: recipients.optional(),
        }),
    }),
    markRead: endpoint({
        ...write,
        path: '/api/threads/:threadId/read',
        summary:
            'Mark a thread as read by this patroller, or by the desk, up to a message',
        params: threadParams,
        body: z.object({ messageId: id }),
        reply: okReply,
    }),
    send: endpoint({
        ...write,
        path: '/api/threads/:threadId/messages',
        summary: 'Send a message. The desk may name its recipients',
        params: threadParams,
        body: queuedWrite.extend({
            body: messageBody,
            photoId: id.nullable(),
            recipientIds: distinctIds(0, MAX_RECIPIENTS).optional(),
        }),
        reply: message,
    }),
    edit: endpoint({
        ...write,
        path: '/api/threads/:threadId/messages/:messageId/edit',
        summary:
            "Edit one's own message before the round ends. The desk's cannot change",
        params: messageParams,
        body: queuedWrite.extend({ body: messageBody }),
        reply: message,
    }),
    remove: endpoint({
        ...write,
        path: '/api/threads/:threadId/messages/:messageId/delete',
        summary:
            "Delete one's own message before the round ends. The desk's cannot change",
        params: messageParams,
        body: queuedWrite,
        reply: okReply,
    }),
}
