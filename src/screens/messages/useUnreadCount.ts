import { messagesApi } from '@wardline/domain/messages/api'
import { useApiQuery } from '../../context/useApiQuery'

/** How many messages the signed-in user's side has not read. */
export function useUnreadCount(): number {
    return useApiQuery(messagesApi.unread).data?.unread ?? 0
}
