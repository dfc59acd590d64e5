import {
    type ConversationMessage,
    listUnseen,
} from '@wardline/domain/messages/conversation'
import { useStore } from 'zustand'
import { useServices } from '../ServicesContext'

const NONE: ConversationMessage[] = []

/** The newest messages of an emergency, as the live feed has them. */
export function useConversation(alertId: string): ConversationMessage[] {
    return useStore(useServices().live.store, ({ records }) => {
        const record = records[alertId]
        return record?.kind === 'conversation' ? record.messages : NONE
    })
}

/** What the patroller has written that the desk has not seen. */
export function useUnseenMessages(alertId: string): ConversationMessage[] {
    return listUnseen(useConversation(alertId), 'desk')
}
