import type { Conversation } from '@wardline/domain/messages/conversation'
import { hasDeskRole } from '../access/roles.ts'
import { applyDeskMessage } from '../alerts/transitions.ts'
import { type AlertUpdate, changeAlert } from '../alerts/updateOperations.ts'
import { claimId, resolveRecordId } from '../db/clientIds.ts'
import type { Db } from '../db/database.ts'
import type { AlertRow } from '../db/tables/alerts.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { findConversation } from './conversationLiveOperations.ts'
import { selectAlertIdOfPress } from './conversationQueries.ts'
import { markRead, type QueuedWrite, storeMessage } from './operations.ts'
import { selectConversationMessage } from './queries.ts'

/** Runs `work` with the emergency locked. */
async function changeConversation(
    context: Context,
    member: Member,
    emergencyId: string,
    work: (alert: AlertRow, now: number, db: Db) => Promise<AlertUpdate | null>,
): Promise<Conversation> {
    const pressId = await resolveRecordId(
        context.db,
        member.id,
        'sos_presses',
        emergencyId,
    )
    const alertId =
        (await selectAlertIdOfPress(context.db, pressId)) ?? emergencyId
    await changeAlert(context, member, alertId, (alert, now, db) => {
        const isParty = hasDeskRole(member) || alert.patroller_id === member.id
        if (alert.type !== 'emergency' || !isParty)
            throw new HttpError(404, 'notFound')
        return work(alert, now, db)
    })
    return orNotFound(await findConversation(context.db, alertId))
}

/** It is kept in the emergency's thread, for no other patroller to read. It is accepted after the resolution too. */
export function sendConversationMessage(
    context: Context,
    sender: Member,
    emergencyId: string,
    written: QueuedWrite & { readonly body: string },
): Promise<Conversation> {
    return changeConversation(
        context,
        sender,
        emergencyId,
        async (alert, now, db) => {
            const { id, isNew } = await claimId(
                db,
                sender.id,
                'messages',
                written.clientId,
            )
            if (!isNew) {
                if (await selectConversationMessage(db, sender, alert.id, id))
                    return null
                throw new HttpError(409, 'clientIdInUse')
            }
            await storeMessage(db, sender, {
                ...written,
                id,
                photoId: null,
                thread: {
                    id: alert.round_id ?? alert.id,
                    roundId: alert.round_id,
                },
                readerIds: [orNotFound(alert.patroller_id ?? undefined)],
                alertId: alert.id,
            })
            return hasDeskRole(sender) ? applyDeskMessage(alert, now) : null
        },
    )
}

export function markConversationSeen(
    context: Context,
    reader: Member,
    emergencyId: string,
    messageId: string,
): Promise<Conversation> {
    return changeConversation(
        context,
        reader,
        emergencyId,
        async ({ id: alertId, round_id }, now, db) => {
            const threadId = round_id ?? alertId
            const { seq } = orNotFound(
                await selectConversationMessage(db, reader, alertId, messageId),
            )
            await markRead(db, reader, { threadId, alertId, seq }, now)
            return null
        },
    )
}
