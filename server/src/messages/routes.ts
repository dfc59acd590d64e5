import { OK_REPLY } from '@wardline/domain/api/fields'
import { messagesApi } from '@wardline/domain/messages/api'
import { conversationApi } from '@wardline/domain/messages/conversationApi'
import type { FastifyInstance } from 'fastify'
import { EMERGENCY, serve } from '../http/serve.ts'
import {
    markConversationSeen,
    sendConversationMessage,
} from './conversationOperations.ts'
import { changeMessage, markThreadRead, sendMessage } from './operations.ts'
import { countUnread, getThread, listThreads } from './threadOperations.ts'

export function messageRoutes(app: FastifyInstance): void {
    const { context } = app
    const { db, clock } = context

    serve(
        app,
        conversationApi.send,
        ({ context, caller, params, body, arrival }) =>
            sendConversationMessage(context, caller, params.emergencyId, {
                ...body,
                arrival,
            }),
        EMERGENCY,
    )
    serve(
        app,
        conversationApi.markSeen,
        ({ context, caller, params, body }) =>
            markConversationSeen(
                context,
                caller,
                params.emergencyId,
                body.messageId,
            ),
        EMERGENCY,
    )

    serve(app, messagesApi.threads, ({ caller, query }) =>
        listThreads(db, caller, query.cursor),
    )
    serve(app, messagesApi.unread, async ({ caller }) => ({
        unread: await countUnread(db, caller),
    }))
    serve(app, messagesApi.read, ({ caller, params, query }) =>
        getThread(db, caller, params.threadId, query),
    )
    serve(app, messagesApi.markRead, async ({ caller, params, body }) => {
        await markThreadRead(db, caller, { ...params, ...body }, clock.now())
        return OK_REPLY
    })
    serve(app, messagesApi.send, ({ caller, params, body, arrival }) =>
        sendMessage(db, caller, params.threadId, { ...body, arrival }),
    )
    serve(app, messagesApi.edit, ({ caller, params, body, arrival }) =>
        changeMessage(db, caller, params, { ...body, arrival }),
    )
    serve(
        app,
        messagesApi.remove,
        async ({ caller, params, body, arrival }) => {
            await changeMessage(db, caller, params, { ...body, arrival })
            return OK_REPLY
        },
    )
}
