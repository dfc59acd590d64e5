import type { Alert } from '@wardline/domain/alerts/schemas'
import { sosApi, type SosPress } from '@wardline/domain/alerts/sosApi'
import type { Fix } from '@wardline/domain/geo/position'
import { getAcceptedPosition } from '@wardline/domain/geo/positionFilter'
import {
    type Arrival,
    getPlausibleArrival,
    toTiming,
    withServerTime,
} from '@wardline/domain/time/capture'
import { requireAccess } from '../access/roles.ts'
import { claimId, resolveRecordId } from '../db/clientIds.ts'
import {
    type Database,
    type Db,
    WARM_EMERGENCY_CONNECTIONS,
} from '../db/database.ts'
import type { AlertRow, PressRow } from '../db/tables/alerts.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import type { TakeTurn } from '../platform/takeTurns.ts'
import { isDeskConnected } from '../presence/operations.ts'
import { findIdentity, hashToken } from '../tokens/operations.ts'
import { insertEmergency, type NewPress } from './firstPressQueries.ts'
import { insertFix } from './fixQueries.ts'
import { selectAlert } from './inboxQueries.ts'
import {
    correctFirstPosition,
    getChangeForFix,
    getChangeForPress,
    hasAcceptedPosition,
} from './locationOperations.ts'
import { toAlert } from './mappers.ts'
import { insertPress, lockLiveEmergency, selectPress } from './sosQueries.ts'
import {
    applyMistake,
    applyRepeatPress,
    getPressDeadlines,
} from './transitions.ts'
import { applyAlertUpdate, changeAlert } from './updateOperations.ts'

const MAX_PRESS_ATTEMPTS = 5

export async function authorisePatroller(
    { emergencyDb }: Database,
    token: string,
    now: number,
): Promise<Member> {
    return requireAccess(
        await findIdentity(emergencyDb, token, now),
        sosApi.press.access,
    )
}

/**
 * Handles a press that created no emergency, or whose position is still to be checked. After a crash, its repeat does that.
 * Undefined where the press is new and there is no longer an emergency to join.
 */
async function addPressToEmergency(
    db: Db,
    processId: string,
    patroller: Member,
    newPress: NewPress,
): Promise<AlertRow | undefined> {
    const { clientId, roundId, fix, fixPhoneAt, now } = newPress
    const { orgId } = patroller
    // The lock comes first, so that a copy of this press that got there earlier is seen.
    const live = await lockLiveEmergency(db, patroller)
    const { id } = await claimId(db, patroller.id, 'sos_presses', clientId)
    const existing = await selectPress(db, id)
    if (existing)
        return existing.alert_id === live?.id
            ? correctFirstPosition(db, live, newPress)
            : selectAlert(db, orgId, existing.alert_id)
    if (!live) return undefined
    const press: PressRow = {
        id,
        alert_id: live.id,
        number: live.presses + 1,
        position: fix,
        note: newPress.note,
        at: newPress.pressedAt,
        received_at: now,
        time_unverified: newPress.timeUnverified,
        token_hash: newPress.tokenHash,
    }
    await insertPress(db, press)
    const deskConnected = await isDeskConnected(db, {
        orgId,
        processId,
        now,
    })
    const { change, entries } = applyRepeatPress(live, press, deskConnected)
    const moved = await getChangeForPress(db, patroller, live, {
        roundId,
        fix: fix && (await insertFix(db, live.id, fix, fixPhoneAt)),
    })
    return applyAlertUpdate(
        db,
        live,
        { change: { ...change, ...moved }, entries },
        now.getTime(),
    )
}

/** Authorises its caller itself, so that nothing on the way waits for the main pool. */
export async function pressSos(
    database: Database,
    takeTurn: TakeTurn,
    token: string,
    { clientId, capture, roundId, fix, note }: SosPress,
    sent: Arrival,
): Promise<Alert> {
    const arrival = capture ? getPlausibleArrival(capture, sent) : sent
    const timing = capture && toTiming(capture, arrival)
    const now = arrival.receivedAt
    const correctedFix = fix && withServerTime(fix, arrival)
    const newPress: NewPress = {
        ...getPressDeadlines(now),
        tokenHash: hashToken(token),
        clientId,
        roundId,
        fix: correctedFix,
        fixPhoneAt: fix?.at ?? null,
        position: correctedFix && getAcceptedPosition(null, [correctedFix]),
        note,
        pressedAt: new Date(timing?.at ?? now),
        timeUnverified: timing?.timeUnverified ?? true,
        now: new Date(now),
    }
    // It retries only where the live emergency was resolved between the two steps.
    for (let attempt = 0; attempt < MAX_PRESS_ATTEMPTS; attempt++) {
        const created = await insertEmergency(database, newPress)
        if (created && hasAcceptedPosition(created, correctedFix))
            return toAlert(created.alert)
        const patroller = await authorisePatroller(database, token, now)
        // This may wait on a locked emergency, so it takes its turn and leaves a connection for first presses.
        const joined = await takeTurn(patroller.orgId, () =>
            database.emergencyDb
                .transaction()
                .execute((db) =>
                    addPressToEmergency(
                        db,
                        database.processId,
                        patroller,
                        newPress,
                    ),
                ),
        )
        if (joined) return toAlert(joined)
    }
    throw new Error('An SOS could neither open an emergency nor join one.')
}

/** Runs the SOS statement, with no press, on each connection that is kept open. A dead one is replaced before a press can meet it. */
export async function warmUpSosConnections(database: Database): Promise<void> {
    const length = Math.min(
        Math.max(1, database.emergencyPool.idleCount),
        WARM_EMERGENCY_CONNECTIONS,
    )
    await Promise.all(
        Array.from({ length }, () => insertEmergency(database, null)),
    )
}

async function getPress(
    db: Db,
    patroller: Member,
    clientId: string,
): Promise<PressRow> {
    const id = await resolveRecordId(db, patroller.id, 'sos_presses', clientId)
    return orNotFound(await selectPress(db, id))
}

function requireOwnAlert(alert: AlertRow, patroller: Member): void {
    if (alert.patroller_id !== patroller.id)
        throw new HttpError(404, 'notFound')
}

export async function refreshPosition(
    context: Context,
    patroller: Member,
    pressId: string,
    fix: Fix,
    arrival: Arrival,
): Promise<Alert> {
    const press = await getPress(context.db, patroller, pressId)
    return changeAlert(
        context,
        patroller,
        press.alert_id,
        async (alert, _now, db) => {
            requireOwnAlert(alert, patroller)
            if (alert.status === 'resolved') return null
            const correctedFix = withServerTime(fix, arrival)
            const stored = await insertFix(db, alert.id, correctedFix, fix.at)
            const change = await getChangeForFix(db, alert, stored)
            return change && { change, entries: [] }
        },
    )
}

export async function reportMistake(
    context: Context,
    patroller: Member,
    pressId: string,
): Promise<Alert> {
    const press = await getPress(context.db, patroller, pressId)
    return changeAlert(context, patroller, press.alert_id, (alert) => {
        requireOwnAlert(alert, patroller)
        return applyMistake(alert, press)
    })
}
