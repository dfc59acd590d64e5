import { findRoundInProgress } from '../access/operations.ts'
import { raiseAlert, resolveLostContact } from '../alerts/operations.ts'
import type { Db } from '../db/database.ts'
import type { SkippedIds } from '../db/sql/dueRows.ts'
import type { RoundRow } from '../db/tables/rounds.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { type Fired, fireNext } from '../platform/sweeper.ts'
import {
    claimSilent,
    deleteLivePosition,
    markLost,
    updateActiveAt,
    upsertContact,
} from './queries.ts'

/** For a step or a message from the phone that is walking this round, which the caller has locked. */
export async function recordContact(
    db: Db,
    round: RoundRow,
    from: Member,
    now: number,
    capturedAt: number,
): Promise<void> {
    if (round.patroller_id !== from.id) return
    if (round.status === 'in_progress')
        await upsertContact(db, {
            round_id: round.id,
            org_id: round.org_id,
            user_id: from.id,
            last_contact_at: new Date(now),
            active_at: new Date(capturedAt),
            checked_at: new Date(now),
        })
    await resolveLostContact(db, round.id, now)
}

/** For something that a patroller did apart from their round. Returns the id of the round in progress, if there is one. */
export async function recordSignOfLife(
    db: Db,
    patroller: Member,
    capturedAt: number,
): Promise<string | null> {
    const round = await findRoundInProgress(db, patroller.id)
    if (!round) return null
    const marker = { round_id: round.id, user_id: patroller.id }
    await updateActiveAt(db, marker, new Date(capturedAt))
    return round.id
}

export async function restoreContact(
    { db, clock }: Context,
    roundId: string,
): Promise<void> {
    await db.transaction().execute(async (trx) => {
        await markLost(trx, roundId, false)
        await resolveLostContact(trx, roundId, clock.now())
    })
}

/** An alert for lost contact outlives its round: the window ending says nothing about the patroller. */
export function stopTracking(db: Db, roundId: string): Promise<void> {
    return deleteLivePosition(db, roundId)
}

export function reportSilentPhones(
    { db }: Context,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    return fireNext(
        db,
        (trx) => claimSilent(trx, new Date(now), skipped),
        async (trx, phone) => {
            const lastContactAt = phone.last_contact_at.getTime()
            await markLost(trx, phone.round_id, true)
            await raiseAlert(
                trx,
                {
                    orgId: phone.org_id,
                    roundId: phone.round_id,
                    patrollerId: phone.user_id,
                    facts: { type: 'lost_contact', lastContactAt },
                    onceKey: String(lastContactAt),
                    raisedAt: phone.lostAt.getTime(),
                    position: phone.position,
                },
                now,
            )
        },
    )
}
