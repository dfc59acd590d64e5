import type { ConversationMessage } from '@wardline/domain/messages/conversation'
import { type RawBuilder, sql } from 'kysely'
import { epochMs, timingFields, userJson } from './json.ts'

const MESSAGE_JSON = sql`jsonb_build_object(
    'id', messages.id, 'sender', ${userJson('sender_id')}, 'fromDesk', from_desk,
    'body', case when deleted_at is null then body else '' end, 'photoId', case when deleted_at is null then photo_id end,
    'seenAt', case when from_desk then ${epochMs('reader.read_at')} else ${epochMs('messages.read_at')} end,
    'editedAt', ${epochMs('edited_at')}, 'deletedAt', ${epochMs('deleted_at')}, ${timingFields('messages')})`

/** The messages of the emergency `alerts.id` in the order of arrival: all, or the newest up to a limit. */
export function conversationMessagesJson(
    limit: number | null = null,
): RawBuilder<ConversationMessage[]> {
    return sql`array(
        select message from (
            select messages.seq, ${MESSAGE_JSON} as message
            from message_readers reader join messages on messages.id = message_id
            where reader.alert_id = alerts.id
            order by messages.seq desc limit ${limit}
        ) newest order by seq)`
}

/** A condition on `messages`. */
export function isInConversation(alertId: string): RawBuilder<boolean> {
    return sql`messages.id in (select message_id from message_readers where alert_id = ${alertId})`
}
