import type { Alert } from '@wardline/domain/alerts/schemas'
import { sosApi, type SosPress } from '@wardline/domain/alerts/sosApi'
import { getAcceptedPosition } from '@wardline/domain/geo/positionFilter'
import type { Fix } from '@wardline/domain/geo/position'
import {
    type Arrival,
    withServerTime,
    toServerTime,
} from '@wardline/domain/time/capture'
import { entitled, type Member } from '../auth/admit.ts'
import { bearerOf, hashOfToken } from '../tokens/operations.ts'
import { claimId, recordIdOf } from '../platform/clientIds.ts'
import type { Context } from '../platform/context.ts'
import type { Database, Db } from '../db/database.ts'
import { orNotFound, Refusal } from '../platform/httpError.ts'
import { insertFix } from './fixQueries.ts'
import { handleOne } from './handling.ts'
import { selectAlert } from './inboxQueries.ts'
import { insertEmergency, type Opening } from './openingQueries.ts'
import { revise } from './revising.ts'
import {
    insertPress,
    lockLiveEmergency,
    selectDeskIsConnected,
    selectPress,
} from './sosQueries.ts'
import type { AlertRow, PressRow } from './tables.ts'
import { deadlinesOfPress, pressingAgain, takingBack } from './transitions.ts'
import {
    isPlacedRight,
    movedByFix,
    movedByPress,
    placedByFirstPress,
} from './whereabouts.ts'
import { alertOf } from './wire.ts'

const TRIES_AT_A_PRESS = 5

export async function admitPatroller(
    { emergencyDb }: Database,
    token: string,
    now: number,
): Promise<Member> {
    return entitled(
        await bearerOf(emergencyDb, token, now),
        sosApi.press.access,
    )
}

/**
 * Answers a press that opened nothing, or is still to be placed, which its repeat therefore does after a crash.
 * Undefined where it is new and there is no longer an emergency to join.
 */
async function repeatOrJoin(
    db: Db,
    processId: string,
    patroller: Member,
    opening: Opening,
): Promise<AlertRow | undefined> {
    const { clientId, roundId, fix, fixPhoneAt, now } = opening
    const { orgId } = patroller
    // The lock comes first, so that a copy of this press that got there earlier is seen.
    const live = await lockLiveEmergency(db, patroller)
    const { id } = await claimId(db, patroller.id, 'sos_presses', clientId)
    const known = await selectPress(db, id)
    if (known)
        return known.alert_id === live?.id
            ? placedByFirstPress(db, live, opening)
            : selectAlert(db, orgId, known.alert_id)
    if (!live) return undefined
    const press: PressRow = {
        id,
        alert_id: live.id,
        number: live.presses + 1,
        position: fix,
        note: opening.note,
        at: opening.pressedAt,
        received_at: now,
        time_unverified: opening.timeUnverified,
        token_hash: opening.tokenHash,
    }
    await insertPress(db, press)
    const deskConnected = await selectDeskIsConnected(db, {
        orgId,
        processId,
        now,
    })
    const { change, entries } = pressingAgain(live, press, deskConnected)
    const moved = await movedByPress(db, patroller, live, {
        roundId,
        fix: fix && (await insertFix(db, live.id, fix, fixPhoneAt)),
    })
    return revise(
        db,
        live,
        { change: { ...change, ...moved }, entries },
        now.getTime(),
    )
}

/** Admits its caller itself, so that nothing on the way waits for the usual pool. */
export async function pressSos(
    database: Database,
    token: string,
    { clientId, capture, roundId, fix, note }: SosPress,
    arrival: Arrival,
): Promise<Alert> {
    const now = arrival.receivedAt
    const timedFix = fix && withServerTime(fix, arrival)
    const opening: Opening = {
        ...deadlinesOfPress(now),
        tokenHash: hashOfToken(token),
        clientId,
        roundId,
        fix: timedFix,
        fixPhoneAt: fix?.at ?? null,
        position: timedFix && getAcceptedPosition(null, [timedFix]),
        note,
        pressedAt: new Date(capture ? toServerTime(capture.at, arrival) : now),
        timeUnverified: capture?.unverified ?? true,
        now: new Date(now),
    }
    // It goes round again only where the live emergency was resolved between the two steps.
    for (let tried = 0; tried < TRIES_AT_A_PRESS; tried++) {
        const opened = await insertEmergency(database, opening)
        if (opened && isPlacedRight(opened, timedFix))
            return alertOf(opened.alert)
        const patroller = await admitPatroller(database, token, now)
        const joined = await database.emergencyDb
            .transaction()
            .execute((db) =>
                repeatOrJoin(db, database.processId, patroller, opening),
            )
        if (joined) return alertOf(joined)
    }
    throw new Error('An SOS could neither open an emergency nor join one.')
}

/** Runs the SOS statement, with no press, on each idle connection. A dead one is replaced before a press can meet it. */
export async function rehearseSos(database: Database): Promise<void> {
    const length = Math.max(1, database.emergencyPool.idleCount)
    await Promise.all(
        Array.from({ length }, () => insertEmergency(database, null)),
    )
}

async function pressNamed(
    db: Db,
    patroller: Member,
    clientId: string,
): Promise<PressRow> {
    const id = await recordIdOf(db, patroller.id, 'sos_presses', clientId)
    return orNotFound(await selectPress(db, id))
}

function requireOwn(alert: AlertRow, patroller: Member): void {
    if (alert.patroller_id !== patroller.id) throw new Refusal(404, 'notFound')
}

export async function refreshPosition(
    context: Context,
    patroller: Member,
    pressId: string,
    fix: Fix,
    arrival: Arrival,
): Promise<Alert> {
    const press = await pressNamed(context.db, patroller, pressId)
    return handleOne(
        context,
        patroller,
        press.alert_id,
        async (alert, _now, db) => {
            requireOwn(alert, patroller)
            if (alert.status === 'resolved') return null
            const timedFix = withServerTime(fix, arrival)
            const stored = await insertFix(db, alert.id, timedFix, fix.at)
            const change = await movedByFix(db, alert, stored)
            return change && { change, entries: [] }
        },
    )
}

export async function reportMistake(
    context: Context,
    patroller: Member,
    pressId: string,
): Promise<Alert> {
    const press = await pressNamed(context.db, patroller, pressId)
    return handleOne(context, patroller, press.alert_id, (alert) => {
        requireOwn(alert, patroller)
        return takingBack(alert, press)
    })
}
