import { messagesApi } from '@wardline/domain/messages/api'
import type { Capture } from '@wardline/domain/time/capture'
import { randomUUID } from 'expo-crypto'
import { useRef } from 'react'
import { useServices } from '../../context/ServicesContext'
import { useSide } from './useSide'

export interface MessageDraft {
    readonly body: string
    readonly photoId: string | null
}

export interface Messaging {
    readonly send: (draft: MessageDraft) => Promise<void>
    readonly edit: (messageId: string, body: string) => Promise<void>
    readonly remove: (messageId: string) => Promise<void>
}

interface Stamp {
    readonly clientId: string
    readonly capture: Capture
}

/** A patroller writes through the outbox. The desk writes directly, and hears at once when that fails. */
export function useMessaging(threadId: string): Messaging {
    const { api, reads, devices, patrol, photos } = useServices()
    const unconfirmed = useRef(new Map<string, string>())

    // A write whose reply was lost may have been stored, so trying it again must use the same clientId.
    async function directly(
        what: unknown[],
        write: (stamp: Stamp) => Promise<unknown>,
    ): Promise<void> {
        const key = JSON.stringify([threadId, ...what])
        const clientId = unconfirmed.current.get(key) ?? randomUUID()
        unconfirmed.current.set(key, clientId)
        await write({
            clientId,
            capture: { at: devices.clock.now(), unverified: false },
        })
        unconfirmed.current.delete(key)
        void reads.refresh(messagesApi.read, messagesApi.threads)
    }

    if (useSide() === 'patroller')
        return {
            send: (draft) => patrol.sendMessage(threadId, draft),
            edit: (messageId, body) =>
                patrol.editMessage(threadId, messageId, body),
            remove: (messageId) => patrol.deleteMessage(threadId, messageId),
        }
    return {
        send: (draft) =>
            directly(['send', draft], async (stamp) => {
                if (draft.photoId) await photos.upload(draft.photoId, threadId)
                await api.call(messagesApi.send, {
                    params: { threadId },
                    body: { ...stamp, ...draft },
                })
            }),
        edit: (messageId, body) =>
            directly(['edit', messageId, body], (stamp) =>
                api.call(messagesApi.edit, {
                    params: { threadId, messageId },
                    body: { ...stamp, body },
                }),
            ),
        remove: (messageId) =>
            directly(['remove', messageId], (stamp) =>
                api.call(messagesApi.remove, {
                    params: { threadId, messageId },
                    body: stamp,
                }),
            ),
    }
}
