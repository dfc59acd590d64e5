import type { Message } from '@wardline/domain/messages/schemas'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import {
    messagesInHand,
    type ShownMessage,
} from '../../services/field/messagesInHand'
import { useServices } from '../ServicesContext'
import { useAuthor } from './useAuthor'

export type { ShownMessage }

/** A thread's messages, newest first, with those that are still on this phone. */
export function useMessagesWithOutbox(
    threadId: string,
    messages: readonly Message[],
): ShownMessage[] {
    const work = useStore(
        useServices().outbox.store,
        useShallow(({ items, echoes }) => ({ items, echoes })),
    )
    return messagesInHand(threadId, messages, work, useAuthor())
}
