import { messagesApi } from '@wardline/domain/messages/api'
import { useIsFocused } from 'expo-router'
import { useEffect, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import { useServices } from '../../context/ServicesContext'
import { ignoreApiError } from '../../services/apiError'
import { isOnline } from '../../stores/connectivityStore'

function watchAppState(onChange: () => void): () => void {
    const subscription = AppState.addEventListener('change', onChange)
    return () => {
        subscription.remove()
    }
}

/** Marks a thread as read up to a message, only while its screen is focused and the app is in the foreground. */
export function useMarkRead(
    threadId: string,
    messageId: string | undefined,
): void {
    const { api, queries, connectivity } = useServices()
    const isFocused = useIsFocused()
    const isAppActive = useSyncExternalStore(
        watchAppState,
        () => AppState.currentState === 'active',
    )
    const canMark = useStore(connectivity, isOnline) && isFocused && isAppActive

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
