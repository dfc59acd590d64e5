import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Member } from '../auth/admit.ts'
import { hashOfToken } from '../tokens/operations.ts'
import { type Failed, fireNext } from '../deadlines/rows.ts'
import { notePollingDesk } from '../live/presence.ts'
import type { Context } from '../platform/context.ts'
import { handleOne } from './handling.ts'
import { updateAlert } from './queries.ts'
import {
    claimMiscounted,
    insertShowing,
    selectDesksNow,
    selectDesksSoFar,
} from './showingQueries.ts'

interface Confirmation {
    readonly token: string
    readonly deskId: string
    readonly presses: number
}

/** The timeline names a desk once for each press, and only for the latest. */
export function confirmShown(
    context: Context,
    operator: Member,
    alertId: string,
    { token, deskId, presses }: Confirmation,
): Promise<Alert> {
    const { processId } = context.database
    const { id: userId, orgId } = operator
    const tokenHash = hashOfToken(token)
    return handleOne(context, operator, alertId, async (alert, now, db) => {
        if (alert.status === 'resolved' || alert.presses !== presses)
            return null
        const asker = { processId, now: new Date(now) }
        const soFar = await selectDesksSoFar(db, alert)
        await notePollingDesk(db, { ...asker, orgId, userId, tokenHash })
        await insertShowing(db, {
            alert_id: alert.id,
            press_number: presses,
            desk_id: deskId,
            token_hash: tokenHash,
        })
        const change = await selectDesksNow(db, alert.id, asker)
        const count = soFar.length + 1
        if (!soFar.includes(deskId))
            return { change, entries: [{ kind: 'shown', byId: userId, count }] }
        return change.shown_on_desks === alert.shown_on_desks
            ? null
            : { change, entries: [] }
    })
}

/** Keeps what a patroller is told about the desks true as they come and go, also where their process has died. */
export function recountDesks(
    { db: pool, database: { processId } }: Context,
    now: number,
    failed: Failed,
): Promise<number> {
    const asker = { processId, now: new Date(now) }
    return fireNext(
        pool,
        (db) => claimMiscounted(db, asker, failed),
        async (db, { id }) =>
            updateAlert(db, id, await selectDesksNow(db, id, asker)),
    )
}
