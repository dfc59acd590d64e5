import type { Alert } from '@wardline/domain/alerts/schemas'
import type { SkippedIds } from '../db/sql/dueRows.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { type Fired, fireNext } from '../platform/sweeper.ts'
import { recordPollingDesk } from '../presence/operations.ts'
import { hashToken } from '../tokens/operations.ts'
import { updateAlert } from './queries.ts'
import {
    claimStaleDeskCount,
    insertShowing,
    selectDeskCounts,
    selectShownDeskIds,
} from './showingQueries.ts'
import { changeAlert } from './updateOperations.ts'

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
    const tokenHash = hashToken(token)
    return changeAlert(context, operator, alertId, async (alert, now, db) => {
        if (alert.status === 'resolved' || alert.presses !== presses)
            return null
        const asOf = { processId, now: new Date(now) }
        const shownDeskIds = await selectShownDeskIds(db, alert)
        await recordPollingDesk(db, { ...asOf, orgId, userId, tokenHash })
        await insertShowing(db, {
            alert_id: alert.id,
            press_number: presses,
            desk_id: deskId,
            token_hash: tokenHash,
        })
        const change = await selectDeskCounts(db, alert.id, asOf)
        const count = shownDeskIds.length + 1
        if (!shownDeskIds.includes(deskId))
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
    skipped: SkippedIds,
): Promise<Fired> {
    const asOf = { processId, now: new Date(now) }
    return fireNext(
        pool,
        (db) => claimStaleDeskCount(db, asOf, skipped),
        async (db, { id }) =>
            updateAlert(db, id, await selectDeskCounts(db, id, asOf)),
    )
}
