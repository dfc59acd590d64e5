import { messagesApi } from '@wardline/domain/messages/api'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useIsInView } from '../../components/shell/useIsInView'
import { useServices } from '../../context/ServicesContext'
import { ignoreApiError } from '../../services/apiError'
import { isOnline } from '../../stores/connectivityStore'

/** Marks a thread as read up to a message, only while its screen is in view. */
export function useMarkRead(
    threadId: string,
    messageId: string | undefined,
): void {
    const { api, queries, connectivity } = useServices()
    const isInView = useIsInView()
    const canMark = useStore(connectivity, isOnline) && isInView

    useEffect(() => {
        if (!canMark || messageId === undefined) return
        api.call(messagesApi.markRead, {
            params: { threadId },
            body: { messageId },
        })
            .then(() =>
                queries.refresh(
                    messagesApi.unread,
                    messagesApi.threads,
                    messagesApi.read,
                ),
            )
            // The thread stays unread, and is marked when it is next in view.
            .catch(ignoreApiError)
    }, [api, queries, canMark, threadId, messageId])
}
