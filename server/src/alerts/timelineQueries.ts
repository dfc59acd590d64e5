import type { Callee } from '@wardline/domain/alerts/callee'
import type { EntryKind, TimelineEntry } from '@wardline/domain/alerts/schemas'
import type { ConversationMessage } from '@wardline/domain/messages/conversation'
import { toNamed } from '../db/columns.ts'
import type { Db } from '../db/database.ts'
import { conversationMessagesJson } from '../db/sql/conversations.ts'

export interface NewEntry {
    readonly kind: EntryKind
    readonly byId?: string | null
    readonly text?: string | null
    readonly count?: number
    readonly callee?: Callee
    readonly clientId?: string
    /** When it happened, where that is not now. */
    readonly at?: number
}

export async function insertEntries(
    db: Db,
    alertId: string,
    entries: readonly NewEntry[],
    now: number,
): Promise<void> {
    if (entries.length === 0) return
    await db
        .insertInto('alert_entries')
        .values(
            entries.map(({ byId, clientId, at = now, ...entry }) => ({
                ...entry,
                alert_id: alertId,
                at: new Date(at),
                by_id: byId,
                client_id: clientId,
            })),
        )
        .execute()
}

export function selectEntryByClientId(
    db: Db,
    alertId: string,
    authorId: string,
    clientId: string,
): Promise<{ text: string | null } | undefined> {
    return db
        .selectFrom('alert_entries')
        .select('text')
        .where('alert_id', '=', alertId)
        .where('by_id', '=', authorId)
        .where('client_id', '=', clientId)
        .executeTakeFirst()
}

export async function selectTimeline(
    db: Db,
    alertId: string,
): Promise<TimelineEntry[]> {
    const rows = await db
        .selectFrom('alert_entries')
        .leftJoin('users', 'users.id', 'by_id')
        .select([
            'kind',
            'at',
            'by_id',
            'display_name',
            'text',
            'count',
            'callee',
        ])
        .where('alert_id', '=', alertId)
        .orderBy('seq')
        .execute()
    return rows.map(({ at, by_id, display_name, ...entry }, index) => ({
        ...entry,
        seq: index + 1,
        at: at.getTime(),
        by: toNamed(by_id, display_name),
    }))
}

export async function selectAllMessages(
    db: Db,
    alertId: string,
): Promise<ConversationMessage[]> {
    const { messages } = await db
        .selectFrom('alerts')
        .select(conversationMessagesJson().as('messages'))
        .where('id', '=', alertId)
        .executeTakeFirstOrThrow()
    return messages
}
