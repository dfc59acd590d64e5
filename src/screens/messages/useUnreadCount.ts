import { messagesApi } from '@wardline/domain/messages/api'
import { useRead } from '../../context/useRead'

/** How many messages the signed-in user's side has not read. */
export function useUnreadCount(): number {
    return useRead(messagesApi.unread).data?.unread ?? 0
}
