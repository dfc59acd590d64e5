import type { Named } from '@wardline/domain/api/fields'
import { messagesApi } from '@wardline/domain/messages/api'
import { useServices } from '../../context/ServicesContext'
import { useThreadSide } from './useThreadSide'

export interface MessageDraft {
    readonly body: string
    readonly photoId: string | null
    /** The patrollers that the desk is writing to. With null, the server decides. */
    readonly to: Named[] | null
}

export type SendMessage = (
    draft: MessageDraft,
    clientId: string,
) => Promise<void>

/** A patroller writes through the outbox. The desk calls the API directly, so it sees an error at once. */
export function useSendMessage(threadId: string): SendMessage {
    const { api, queries, devices, patrol, photos } = useServices()

    if (useThreadSide() === 'patroller')
        return ({ body, photoId }, clientId) =>
            patrol.sendMessage(threadId, { body, photoId }, clientId)
    return async ({ to, ...draft }, clientId) => {
        const capture = { at: devices.clock.now(), unverified: false }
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
        void queries.refresh(messagesApi.read, messagesApi.threads)
    }
}
