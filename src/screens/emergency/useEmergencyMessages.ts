import type { ConversationMessage } from '@wardline/domain/messages/conversation'
import { useStore } from 'zustand'
import { useAuthor } from '../../context/patroller/useAuthor'
import { useServices } from '../../context/ServicesContext'
import { getShownMessages } from '../../services/patroller/sos/sosRecord'

export interface EmergencyMessage extends ConversationMessage {
    /** Only for one that the server does not have. */
    readonly delivery?: 'waiting' | 'refused'
    readonly refusal?: string | null
}

/** The conversation of the patroller's emergency, oldest first, and then what is still on this phone. */
export function useEmergencyMessages(): EmergencyMessage[] {
    const { sos, urgent } = useServices()
    const sender = useAuthor()
    const stored = getShownMessages(useStore(sos.store))
    const unsent = useStore(urgent.store, ({ items }) => items)
        .filter((item) => item.kind === 'emergencyMessage')
        // The socket can deliver a message before the reply to its request does.
        .filter(({ clientId }) => !stored.some(({ id }) => id === clientId))
    return [
        ...stored,
        ...unsent.map(
            ({ clientId, at, body: { body }, refusal }): EmergencyMessage => ({
                id: clientId,
                sender,
                fromDesk: false,
                body,
                photoId: null,
                at,
                receivedAt: at,
                timeUnverified: false,
                editedAt: null,
                deletedAt: null,
                seenAt: null,
                delivery: refusal === null ? 'waiting' : 'refused',
                refusal,
            }),
        ),
    ]
}
