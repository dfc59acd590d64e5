import type { Message } from '@wardline/domain/messages/schemas'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import {
    applyOutboxToMessages,
    type ShownMessage,
} from '../../services/patroller/optimisticMessages'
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
        useShallow(({ items, recentlySent }) => ({ items, recentlySent })),
    )
    return applyOutboxToMessages(threadId, messages, work, useAuthor())
}
