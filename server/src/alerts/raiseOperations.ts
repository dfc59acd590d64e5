import { randomUUID } from 'node:crypto'
import type { Cause } from '@wardline/domain/alerts/causes'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { RaiseRequest } from '@wardline/domain/alerts/sosApi'
import type { Position } from '@wardline/domain/geo/position'
import { getAcceptedPosition } from '@wardline/domain/geo/positionFilter'
import { HOUR } from '@wardline/domain/time/units'
import {
    findAccessibleRound,
    findRoundInProgress,
    getAccessibleRound,
    isOnRound,
} from '../access/operations.ts'
import { claimId } from '../db/clientIds.ts'
import type { Db } from '../db/database.ts'
import type { AlertRow, PressRow } from '../db/tables/alerts.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { HttpError } from '../platform/httpError.ts'
import { isDeskConnected } from '../presence/operations.ts'
import { getActivePatroller } from '../users/operations.ts'
import { selectPatrollerMarker } from './fixQueries.ts'
import { getChangeForPress } from './locationOperations.ts'
import { selectAlertLocation } from './locationQueries.ts'
import { toAlert } from './mappers.ts'
import { lockAlerts } from './queries.ts'
import {
    insertRaisedEmergency,
    selectEmergencyByEntry,
    selectLastTrackPoints,
} from './raiseQueries.ts'
import { insertPress, lockLiveEmergency, selectPress } from './sosQueries.ts'
import { insertEntries, type NewEntry } from './timelineQueries.ts'
import {
    applyMistake,
    applyNote,
    applyRepeatPress,
    getPressDeadlines,
} from './transitions.ts'
import { applyAlertUpdate } from './updateOperations.ts'

/** A round says where its patroller is for this long before its start and after its end. */
const ROUND_MARGIN = HOUR

/** A call for help that is made for a patroller. */
export interface RaisedCall extends Pick<Cause, 'kind' | 'by' | 'minutes'> {
    readonly patroller: Member
    /** Counts only where the patroller has no round in progress. */
    readonly roundId: string | null
    /** Counts only where the round has no newer one. */
    readonly position: Position | null
    readonly note: string | null
    readonly clientId?: string
}

async function findRoundId(
    db: Db,
    { patroller, roundId }: RaisedCall,
    now: number,
): Promise<string | null> {
    const round =
        (await findRoundInProgress(db, patroller.id)) ??
        (await findAccessibleRound(db, patroller, roundId))
    const isCurrent =
        round &&
        isOnRound(patroller, round) &&
        now > round.scheduled_start.getTime() - ROUND_MARGIN &&
        now < (round.ended_at ?? round.window_end).getTime() + ROUND_MARGIN
    return isCurrent ? round.id : null
}

/** A round that has ended has no marker, but its track still says where the patroller was last. */
async function findLastPosition(
    db: Db,
    { patroller, position }: RaisedCall,
    roundId: string | null,
): Promise<Position | null> {
    const marker = await selectPatrollerMarker(db, roundId, patroller.id)
    const track =
        roundId && !marker
            ? await selectLastTrackPoints(db, roundId, patroller.id)
            : []
    return getAcceptedPosition(marker, track.concat(position ?? []))
}

/**
 * Opens an emergency, or makes the patroller's unresolved one ring again, when the transaction commits.
 * The call is stored as a press, so all that follows an SOS follows it too.
 */
export async function raiseEmergency(
    db: Db,
    processId: string,
    call: RaisedCall,
    now: number,
): Promise<{ alert: AlertRow; pressId: string }> {
    const { patroller, kind, by, minutes, note, clientId } = call
    const { orgId } = patroller
    const at = new Date(now)
    const pressId = randomUUID()
    const live = await lockLiveEmergency(db, patroller)
    const roundId = await findRoundId(db, call, now)
    const position = await findLastPosition(db, call, roundId)
    const hasDesk = await isDeskConnected(db, { orgId, processId, now: at })
    const press: PressRow = {
        id: pressId,
        alert_id: live?.id ?? pressId,
        number: (live?.presses ?? 0) + 1,
        position,
        note,
        at,
        received_at: at,
        time_unverified: false,
        token_hash: null,
    }
    const causes = [
        ...(live?.causes ?? []),
        { kind, by, minutes, pressId, press: press.number, at: now },
    ]
    const entries: NewEntry[] = [
        {
            kind: 'raised_for',
            count: press.number,
            byId: by?.id,
            text: note,
            clientId,
        },
    ]

    if (live) {
        await insertPress(db, press)
        const change = {
            ...applyRepeatPress(live, press, hasDesk).change,
            ...(await getChangeForPress(db, patroller, live, {
                roundId,
                fix: position,
            })),
            causes,
        }
        const alert = await applyAlertUpdate(db, live, { change, entries }, now)
        return { alert, pressId }
    }

    const { notifyDueAt, mailDueAt } = getPressDeadlines(now)
    const alert = await insertRaisedEmergency(db, {
        ...(await selectAlertLocation(db, { orgId, roundId, position })),
        id: pressId,
        org_id: orgId,
        type: 'emergency',
        facts: { type: 'emergency' },
        patroller_id: patroller.id,
        patroller_name: patroller.name,
        round_id: roundId,
        position,
        note,
        presses: 1,
        causes,
        no_desk: !hasDesk,
        raised_at: at,
        received_at: at,
        waiting_since: at,
        notified_at: at,
        notify_due_at: notifyDueAt,
        mail_due_at: mailDueAt,
    })
    // An SOS has committed since the look-up, so the call joins that.
    if (!alert) return raiseEmergency(db, processId, call, now)
    await insertPress(db, press)
    await insertEntries(db, alert.id, entries, now)
    return { alert, pressId }
}

/** Where a call for help already stands, the operator adds a note to it and does not take it from a colleague. */
export function raiseByOperator(
    { db: pool, database, clock }: Context,
    operator: Member,
    { clientId, patrollerId, roundId, note }: RaiseRequest,
): Promise<Alert> {
    return pool.transaction().execute(async (db) => {
        const patroller = await getActivePatroller(db, operator, patrollerId)
        if (roundId) await getAccessibleRound(db, operator, roundId)
        const claim = await claimId(db, operator.id, 'alerts', clientId)
        if (!claim.isNew) {
            const entry = { by_id: operator.id, client_id: clientId }
            const raised = await selectEmergencyByEntry(db, patrollerId, entry)
            if (!raised) throw new HttpError(409, 'clientIdInUse')
            return toAlert(raised)
        }
        const live = await lockLiveEmergency(db, patroller)
        const now = clock.now()
        if (live && !live.sent_by_mistake) {
            const update = applyNote(live, operator, { clientId, note }, now)
            return toAlert(await applyAlertUpdate(db, live, update, now))
        }
        const call: RaisedCall = {
            kind: 'operator',
            by: { id: operator.id, name: operator.name },
            minutes: null,
            position: null,
            patroller,
            roundId,
            note,
            clientId,
        }
        const raised = await raiseEmergency(db, database.processId, call, now)
        return toAlert(raised.alert)
    })
}

/** Shows a late "I am OK" on the emergency that was raised for want of it. Only the desk resolves. */
export async function reportLateOk(
    db: Db,
    { orgId }: Member,
    pressId: string,
    { at, receivedAt }: { at: number; receivedAt: number },
): Promise<void> {
    const press = await selectPress(db, pressId)
    if (!press) return
    for (const alert of await lockAlerts(db, orgId, [press.alert_id])) {
        const update = applyMistake(alert, press, at)
        await applyAlertUpdate(db, alert, update, receivedAt)
    }
}
