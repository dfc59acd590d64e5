import type { Named } from '@wardline/domain/api/fields'
import { messagesApi } from '@wardline/domain/messages/api'
import type { Capture } from '@wardline/domain/time/capture'
import { randomUUID } from 'expo-crypto'
import { useServices } from '../../context/ServicesContext'
import { useThreadSide } from './useThreadSide'

export interface MessageDraft {
    readonly body: string
    readonly photoId: string | null
    /** The patrollers that the desk is writing to. With null, the server decides. */
    readonly to: Named[] | null
}

export interface Messaging {
    readonly send: (draft: MessageDraft, clientId: string) => Promise<void>
    readonly edit: (
        messageId: string,
        body: string,
        clientId: string,
    ) => Promise<void>
    readonly remove: (messageId: string) => Promise<void>
}

/** A patroller writes through the outbox. The desk calls the API directly, so it sees an error at once. */
export function useMessaging(threadId: string): Messaging {
    const { api, queries, devices, patrol, photos } = useServices()

    async function writeDirectly(
        write: (capture: Capture) => Promise<unknown>,
    ): Promise<void> {
        await write({ at: devices.clock.now(), unverified: false })
        void queries.refresh(messagesApi.read, messagesApi.threads)
    }

    if (useThreadSide() === 'patroller')
        return {
            send: ({ body, photoId }, clientId) =>
                patrol.sendMessage(threadId, { body, photoId }, clientId),
            edit: (messageId, body) =>
                patrol.editMessage(threadId, messageId, body),
            remove: (messageId) => patrol.deleteMessage(threadId, messageId),
        }
    return {
        send: ({ to, ...draft }, clientId) =>
            writeDirectly(async (capture) => {
                if (draft.photoId) await photos.upload(draft.photoId, threadId)
                await api.call(messagesApi.send, {
                    params: { threadId },
                    body: {
                        clientId,
                        capture,
                        ...draft,
                        recipientIds: to?.map(({ id }) => id),
                    },
                })
            }),
        edit: (messageId, body, clientId) =>
            writeDirectly((capture) =>
                api.call(messagesApi.edit, {
                    params: { threadId, messageId },
                    body: { clientId, capture, body },
                }),
            ),
        // Deleting is idempotent, so a retry need not reuse the client id.
        remove: (messageId) =>
            writeDirectly((capture) =>
                api.call(messagesApi.remove, {
                    params: { threadId, messageId },
                    body: { clientId: randomUUID(), capture },
                }),
            ),
    }
}
