import type { ParsedCallOf } from '@wardline/domain/api/endpoint'
import { getAcceptedPosition } from '@wardline/domain/geo/positionFilter'
import {
    type Arrival,
    type Timing,
    toServerTime,
    withServerTime,
} from '@wardline/domain/time/capture'
import { MINUTE } from '@wardline/domain/time/units'
import type { welfareApi } from '@wardline/domain/welfare/api'
import { ANSWER_TIME, getExtendedEnd } from '@wardline/domain/welfare/rules'
import type { WelfareCheck } from '@wardline/domain/welfare/schemas'
import { claimId } from '../db/clientIds.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import type { CheckRow, NewCheck } from '../db/tables/welfare.ts'
import type { Context } from '../platform/context.ts'
import { HttpError } from '../platform/httpError.ts'
import { recordSignOfLife } from '../tracking/contactOperations.ts'
import { toWelfareCheck } from './mappers.ts'
import { changeCheck, createChecks, lockOwnCheck } from './operations.ts'
import { lockOpenTimer } from './queries.ts'

/** A timer that arrives after its end still gets the whole time to answer, since its answer may be next in line. */
function toDeadlines(end: number, now: number): { ask_at: Date; due_at: Date } {
    return {
        ask_at: new Date(end),
        due_at: new Date(Math.max(end, now) + ANSWER_TIME),
    }
}

async function replaceTimer(
    db: Db,
    timer: NewCheck,
    at: Date,
): Promise<CheckRow> {
    const running = await lockOpenTimer(db, timer.patroller_id)
    if (running) await changeCheck(db, running, { outcome: 'ok', ended_at: at })
    const [created] = await createChecks(db, [timer])
    // It repeats only where another timer has committed since the look-up.
    return created ?? replaceTimer(db, timer, at)
}

export function armTimer(
    { db: pool }: Context,
    patroller: Member,
    body: ParsedCallOf<typeof welfareApi.arm>['body'],
    arrival: Arrival,
): Promise<WelfareCheck> {
    const { clientId, capture, minutes, note, fix } = body
    const setAt = toServerTime(capture.at, arrival)
    return pool.transaction().execute(async (db) => {
        const roundId = await recordSignOfLife(db, patroller, setAt)
        const { id, isNew } = await claimId(
            db,
            patroller.id,
            'welfare_checks',
            clientId,
        )
        if (!isNew)
            return toWelfareCheck(await lockOwnCheck(db, patroller, clientId))
        const timer: NewCheck = {
            ...toDeadlines(setAt + minutes * MINUTE, arrival.receivedAt),
            id,
            org_id: patroller.orgId,
            patroller_id: patroller.id,
            patroller_name: patroller.name,
            round_id: roundId,
            reason: 'timer',
            minutes,
            note: note || null,
            position:
                fix &&
                getAcceptedPosition(null, [withServerTime(fix, arrival)]),
        }
        return toWelfareCheck(await replaceTimer(db, timer, new Date(setAt)))
    })
}

export function extendTimer(
    { db: pool }: Context,
    patroller: Member,
    { checkId, minutes }: { checkId: string; minutes: number },
    { at, receivedAt }: Timing,
): Promise<WelfareCheck> {
    return pool.transaction().execute(async (db) => {
        await recordSignOfLife(db, patroller, at)
        const row = await lockOwnCheck(db, patroller, checkId)
        if (row.reason !== 'timer') throw new HttpError(404, 'notFound')
        const timer = toWelfareCheck(row)
        const end = getExtendedEnd(timer, minutes, at)
        if (timer.outcome ?? end === timer.askAt) return timer
        return toWelfareCheck(
            await changeCheck(db, row, {
                ...toDeadlines(end, receivedAt),
                minutes: (timer.minutes ?? 0) + (end - timer.askAt) / MINUTE,
            }),
        )
    })
}
