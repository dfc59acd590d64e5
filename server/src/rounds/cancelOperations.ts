import type { CancelCause, Round } from '@wardline/domain/rounds/schemas'
import { lockAccessibleRound } from '../access/operations.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { HttpError } from '../platform/httpError.ts'
import {
    loadLockedRound,
    publishRound,
    publishRoundsChanged,
} from './operations.ts'
import { updateRound } from './queries.ts'
import { lockOpenRounds } from './scheduleOperations.ts'
import type { OpenRound } from './scheduleQueries.ts'

export interface CancelOrder {
    readonly by: Member
    readonly cause: CancelCause
    readonly reason?: string
}

/** Cancels a waiting round that this transaction has locked. */
async function cancelLockedRound(
    db: Db,
    roundId: string,
    { by, cause, reason }: CancelOrder,
    now: number,
): Promise<Round> {
    const row = await updateRound(db, roundId, {
        withdrawn_at: new Date(now),
        cancelled_at: new Date(now),
        cancelled_by: by.id,
        cancel_cause: cause,
        cancel_reason: reason,
    })
    const locked = await loadLockedRound(db, row)
    await publishRound(db, locked)
    await publishRoundsChanged(db, row.org_id, row.assignee_ids)
    return locked.round
}

/** A patroller may be on the way to an open round, so it is cancelled on the record where a later one is just withdrawn. */
export async function cancelOpenRounds(
    db: Db,
    planId: string,
    order: CancelOrder,
    now: number,
    isAffected: (round: OpenRound) => boolean = () => true,
): Promise<void> {
    for (const round of await lockOpenRounds(db, planId, now))
        if (isAffected(round)) await cancelLockedRound(db, round.id, order, now)
}

/** Its author may send it again, as after a lost reply. The first reason stays. */
export function cancelRound(
    { db, clock }: Context,
    operator: Member,
    roundId: string,
    reason: string,
): Promise<Round> {
    return db.transaction().execute(async (trx) => {
        const { row, round } = await loadLockedRound(
            trx,
            await lockAccessibleRound(trx, operator, roundId),
        )
        const { patroller, cancellation } = round
        const now = clock.now()
        if (patroller) throw new HttpError(409, 'roundStartedBy', patroller)
        if (
            cancellation?.cause === 'desk' &&
            cancellation.by.id === operator.id
        )
            return round
        if (cancellation)
            throw new HttpError(409, 'roundCancelled', cancellation.by)
        if (row.withdrawn_at) throw new HttpError(409, 'roundWithdrawn')
        if (round.windowEnd <= now) throw new HttpError(409, 'roundWindowOver')
        return cancelLockedRound(
            trx,
            roundId,
            { by: operator, cause: 'desk', reason },
            now,
        )
    })
}
