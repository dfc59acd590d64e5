import { GIVE_UP_AFTER } from '@wardline/domain/welfare/rules'
import { type RaisedCall, raiseEmergency } from '../alerts/raiseOperations.ts'
import { toNamed } from '../db/columns.ts'
import type { SkippedIds } from '../db/sql/dueRows.ts'
import type { CheckRow } from '../db/tables/welfare.ts'
import type { Context } from '../platform/context.ts'
import { type Fired, fireNext } from '../platform/sweeper.ts'
import { changeCheck, createChecks } from './operations.ts'
import {
    claimInactive,
    claimNeedless,
    claimUnanswered,
    claimUnconfirmed,
} from './overdueQueries.ts'

export function askInactive({ db }: Context, now: number): Promise<number> {
    return db.transaction().execute(async (trx) => {
        const checks = await claimInactive(trx, new Date(now))
        if (checks.length > 0) await createChecks(trx, checks)
        return checks.length
    })
}

export function withdrawNeedless(
    { db }: Context,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    const at = new Date(now)
    return fireNext(
        db,
        (trx) => claimNeedless(trx, at, skipped),
        (trx, check) =>
            changeCheck(trx, check, { outcome: 'withdrawn', ended_at: at }),
    )
}

export function giveUpUnconfirmed(
    { db }: Context,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    const at = new Date(now)
    return fireNext(
        db,
        (trx) => claimUnconfirmed(trx, new Date(now - GIVE_UP_AFTER), skipped),
        (trx, check) =>
            changeCheck(trx, check, { outcome: 'not_asked', ended_at: at }),
    )
}

function toRaisedCall(check: CheckRow): RaisedCall {
    return {
        kind: check.reason,
        by: toNamed(check.asked_by, check.asked_by_name),
        minutes: check.minutes,
        patroller: {
            id: check.patroller_id,
            orgId: check.org_id,
            name: check.patroller_name,
            role: 'patroller',
        },
        roundId: check.round_id,
        position: check.position,
        note: check.note,
    }
}

export function raiseUnanswered(
    { db, database: { processId } }: Context,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    return fireNext(
        db,
        (trx) => claimUnanswered(trx, new Date(now), skipped),
        async (trx, check) => {
            const call = toRaisedCall(check)
            const { pressId } = await raiseEmergency(trx, processId, call, now)
            await changeCheck(trx, check, {
                outcome: 'unanswered',
                ended_at: new Date(now),
                press_id: pressId,
            })
        },
    )
}
