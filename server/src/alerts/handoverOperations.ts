import type { TakeOverRequest } from '@wardline/domain/alerts/handoverApi'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Db } from '../db/database.ts'
import type { SkippedIds } from '../db/sql/dueRows.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { type Fired, fireNext } from '../platform/sweeper.ts'
import { listPresentSignIns } from '../presence/operations.ts'
import { skipIfDuplicate } from './deskOperations.ts'
import {
    claimEmergencyWithoutOwner,
    lockOwnedEmergencies,
} from './handoverQueries.ts'
import { applyOwnerLeft, applyTakeOver } from './handoverTransitions.ts'
import { applyAlertUpdate, changeAlert } from './updateOperations.ts'

export function takeOverAlert(
    context: Context,
    operator: Member,
    alertId: string,
    seen: TakeOverRequest,
): Promise<Alert> {
    return changeAlert(
        context,
        operator,
        alertId,
        skipIfDuplicate(operator, seen, (alert, now) =>
            applyTakeOver(alert, operator, seen, now),
        ),
    )
}

/**
 * For the transaction that has ended one of an operator's sign-ins: their emergencies ring again unless another desk of
 * theirs is connected. The locks come first, so that of two desks signing out together, the second sees the first.
 */
export async function releaseAfterSignOut(
    db: Db,
    { clock, database: { processId } }: Context,
    owner: Member,
): Promise<void> {
    const owned = await lockOwnedEmergencies(db, owner)
    if (owned.length === 0) return
    const now = clock.now()
    const desks = await listPresentSignIns(db, {
        orgId: owner.orgId,
        processId,
        now: new Date(now),
    })
    if (desks.some(({ userId }) => userId === owner.id)) return
    for (const alert of owned)
        await applyAlertUpdate(
            db,
            alert,
            applyOwnerLeft(alert, 'signed_out', now),
            now,
        )
}

/** Rings an emergency again once its owner has no access, or has been away for too long. */
export function releaseAbandoned(
    { db: pool, database: { processId } }: Context,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    const asOf = { processId, now: new Date(now) }
    return fireNext(
        pool,
        (db) => claimEmergencyWithoutOwner(db, asOf, skipped),
        (db, alert) =>
            applyAlertUpdate(
                db,
                alert,
                applyOwnerLeft(alert, alert.reason, now),
                now,
            ),
    )
}
