import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { done, id, pageOf, pageQuery } from '../api/fields.ts'
import { queuedWrite } from '../time/capture.ts'
import { message, messageBody, thread } from './schemas.ts'

const ofThread = z.object({ threadId: id })
const ofMessage = z.object({ threadId: id, messageId: id })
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
        summary: "How many messages the caller's side has not read",
        access: 'member',
        reply: z.object({ unread: z.int() }),
    }),
    read: endpoint({
        method: 'GET',
        path: '/api/threads/:threadId',
        summary: 'A thread and its messages, newest first',
        access: 'member',
        params: ofThread,
        query: pageQuery,
        reply: z.object({ thread, messages: pageOf(message) }),
    }),
    markRead: endpoint({
        ...write,
        path: '/api/threads/:threadId/read',
        summary: "Mark a thread as read by the caller's side, up to a message",
        params: ofThread,
        body: z.object({ messageId: id }),
        reply: done,
    }),
    send: endpoint({
        ...write,
        path: '/api/threads/:threadId/messages',
        summary: 'Send a message',
        params: ofThread,
        body: queuedWrite.extend({ body: messageBody, photoId: id.nullable() }),
        reply: message,
    }),
    edit: endpoint({
        ...write,
        path: '/api/threads/:threadId/messages/:messageId/edit',
        summary: "Edit one's own message before the round ends",
        params: ofMessage,
        body: queuedWrite.extend({ body: messageBody }),
        reply: message,
    }),
    remove: endpoint({
        ...write,
        path: '/api/threads/:threadId/messages/:messageId/delete',
        summary: "Delete one's own message before the round ends",
        params: ofMessage,
        body: queuedWrite,
        reply: done,
    }),
}
