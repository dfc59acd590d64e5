import type { ParsedCallOf } from '@wardline/domain/api/endpoint'
import { MAX_SNAPSHOT_ROUTINE_ALERTS } from '@wardline/domain/live/frames'
import type { Timing } from '@wardline/domain/time/capture'
import type { welfareApi } from '@wardline/domain/welfare/api'
import { ANSWER_TIME, LISTED_FOR } from '@wardline/domain/welfare/rules'
import type { WelfareCheck } from '@wardline/domain/welfare/schemas'
import { getAccessibleRound } from '../access/operations.ts'
import { countLiveEmergencies } from '../alerts/operations.ts'
import { reportLateOk } from '../alerts/raiseOperations.ts'
import { claimId, resolveRecordId } from '../db/clientIds.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import type { CheckChange, CheckRow, NewCheck } from '../db/tables/welfare.ts'
import type { Context } from '../platform/context.ts'
import { publishAll, type RecordSource } from '../platform/events.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { recordSignOfLife } from '../tracking/contactOperations.ts'
import { getActivePatroller } from '../users/operations.ts'
import { toWelfareCheck } from './mappers.ts'
import {
    insertChecks,
    lockCheck,
    selectLatestCheck,
    selectOpenChecks,
    selectOpenOrEndedSince,
    updateCheck,
} from './queries.ts'

function publishChecks(db: Db, rows: readonly CheckRow[]): Promise<void> {
    return publishAll(
        db,
        rows.map((row) => ({
            audience: {
                orgId: row.org_id,
                desks: true,
                userIds: [row.patroller_id],
            },
            frame: { type: 'record.updated', record: toWelfareCheck(row) },
        })),
    )
}

/** Leaves out each whose patroller has such a check open. */
export async function createChecks(
    db: Db,
    checks: readonly NewCheck[],
): Promise<CheckRow[]> {
    const created = await insertChecks(db, checks)
    await publishChecks(db, created)
    return created
}

/** For a check that this transaction has locked. */
export async function changeCheck(
    db: Db,
    check: CheckRow,
    change: CheckChange,
): Promise<CheckRow> {
    const changed = await updateCheck(db, check, change)
    await publishChecks(db, [changed])
    return changed
}

export async function lockOwnCheck(
    db: Db,
    { id }: Member,
    checkId: string,
): Promise<CheckRow> {
    const recordId = await resolveRecordId(db, id, 'welfare_checks', checkId)
    return orNotFound(await lockCheck(db, id, recordId))
}

export const welfareRecords: RecordSource = {
    listForDesk: async (db, orgId, now) => {
        const since = new Date(now - LISTED_FOR)
        const rows = await selectOpenOrEndedSince(
            db,
            orgId,
            since,
            MAX_SNAPSHOT_ROUTINE_ALERTS,
        )
        return rows.map(toWelfareCheck)
    },
    listForPatrollers: async (db, patrollerIds) =>
        (await selectOpenChecks(db, patrollerIds)).map((row) => ({
            userId: row.patroller_id,
            record: toWelfareCheck(row),
        })),
}

export function askPatroller(
    { db: pool, clock }: Context,
    operator: Member,
    {
        clientId,
        patrollerId,
        roundId,
    }: ParsedCallOf<typeof welfareApi.ask>['body'],
): Promise<WelfareCheck> {
    const { orgId } = operator
    return pool.transaction().execute(async (db) => {
        const { name } = await getActivePatroller(db, operator, patrollerId)
        if (roundId) await getAccessibleRound(db, operator, roundId)
        const claim = await claimId(db, operator.id, 'welfare_checks', clientId)
        if (claim.isNew) {
            if (await countLiveEmergencies(db, { orgId, userId: patrollerId }))
                throw new HttpError(409, 'mayBeHiding', { name })
            await createChecks(db, [
                {
                    id: claim.id,
                    org_id: orgId,
                    patroller_id: patrollerId,
                    patroller_name: name,
                    round_id: roundId,
                    reason: 'desk',
                    asked_by: operator.id,
                    asked_by_name: operator.name,
                    ask_at: new Date(clock.now()),
                },
            ])
        }
        const check = await selectLatestCheck(db, patrollerId)
        if (!check) throw new HttpError(409, 'clientIdInUse')
        return toWelfareCheck(check)
    })
}

/** The time to answer counts from the first confirmation's arrival, so a phone with no signal starts none. */
export function confirmAsking(
    { db: pool, clock }: Context,
    patroller: Member,
    checkId: string,
): Promise<WelfareCheck> {
    return pool.transaction().execute(async (db) => {
        const check = await lockOwnCheck(db, patroller, checkId)
        if (check.outcome ?? check.due_at) return toWelfareCheck(check)
        const now = clock.now()
        return toWelfareCheck(
            await changeCheck(db, check, {
                shown_at: new Date(now),
                due_at: new Date(now + ANSWER_TIME),
            }),
        )
    })
}

export function answerCheck(
    { db: pool }: Context,
    patroller: Member,
    checkId: string,
    timing: Timing,
): Promise<WelfareCheck> {
    return pool.transaction().execute(async (db) => {
        // The order of locks everywhere: the marker, the check, then the alert.
        await recordSignOfLife(db, patroller, timing.at)
        const check = await lockOwnCheck(db, patroller, checkId)
        if (check.press_id)
            await reportLateOk(db, patroller, check.press_id, timing)
        if (check.outcome) return toWelfareCheck(check)
        return toWelfareCheck(
            await changeCheck(db, check, {
                outcome: 'ok',
                ended_at: new Date(timing.at),
            }),
        )
    })
}
