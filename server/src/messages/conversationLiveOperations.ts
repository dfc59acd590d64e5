import {
    type Conversation,
    listUnseen,
} from '@wardline/domain/messages/conversation'
import { DAY } from '@wardline/domain/time/units'
import type { Db } from '../db/database.ts'
import { publish, type RecordSource } from '../platform/events.ts'
import {
    type ConversationRow,
    selectConversations,
    selectDeskConversations,
    selectLatestConversations,
    touchConversations,
} from './conversationQueries.ts'

function toConversation({
    id,
    version,
    messages,
    resolvedAt,
}: ConversationRow): Conversation {
    const endedAt = listUnseen(messages, 'desk').length > 0 ? null : resolvedAt
    return { kind: 'conversation', id, version, endedAt, messages }
}

export const conversationRecords: RecordSource = {
    listForDesk: async (db, orgId, now) =>
        (await selectDeskConversations(db, orgId, new Date(now - DAY))).map(
            toConversation,
        ),
    listForPatrollers: async (db, patrollerIds) =>
        (await selectLatestConversations(db, patrollerIds)).map((row) => ({
            userId: row.patrollerId,
            record: toConversation(row),
        })),
}

/** An emergency has none before its first message. */
export async function findConversation(
    db: Db,
    alertId: string,
): Promise<Conversation | undefined> {
    const [row] = await selectConversations(db, [alertId])
    return row && toConversation(row)
}

/** Call it last in any transaction that stores, changes or marks these messages. */
export async function publishConversations(
    db: Db,
    orgId: string,
    messageIds: readonly string[],
): Promise<void> {
    const alertIds = await touchConversations(db, messageIds)
    if (alertIds.length === 0) return
    for (const row of await selectConversations(db, alertIds))
        await publish(
            db,
            { orgId, desks: true, userIds: [row.patrollerId] },
            { type: 'record.updated', record: toConversation(row) },
        )
}
