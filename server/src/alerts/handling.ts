import type { NoteRequest } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Member } from '../auth/admit.ts'
import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import { orNotFound, Refusal } from '../platform/httpError.ts'
import { lockAlerts } from './queries.ts'
import { revise, type Revision } from './revising.ts'
import type { AlertRow } from './tables.ts'
import { selectEntryByClientId } from './timelineQueries.ts'
import {
    acknowledging,
    noting,
    type Resolution,
    resolving,
} from './transitions.ts'
import { alertOf } from './wire.ts'

type Decision = (
    alert: AlertRow,
    now: number,
    db: Db,
) => Promise<Revision | null> | Revision | null

/** Decides on each alert under its lock. One refusal leaves them all as they were. */
function handle(
    { db, clock }: Context,
    { orgId }: Member,
    alertIds: readonly string[],
    decide: Decision,
): Promise<Alert[]> {
    return db.transaction().execute(async (open) => {
        const locked = await lockAlerts(open, orgId, alertIds)
        const now = clock.now()
        const handled: Alert[] = []
        for (const alertId of alertIds) {
            const alert = orNotFound(locked.find(({ id }) => id === alertId))
            const revision = await decide(alert, now, open)
            handled.push(alertOf(await revise(open, alert, revision, now)))
        }
        return handled
    })
}

export async function handleOne(
    context: Context,
    member: Member,
    alertId: string,
    decide: Decision,
): Promise<Alert> {
    const [alert] = await handle(context, member, [alertId], decide)
    return orNotFound(alert)
}

function handleRoutine(
    context: Context,
    operator: Member,
    alertIds: readonly string[],
    decide: Decision,
): Promise<Alert[]> {
    return handle(context, operator, alertIds, (alert, now, db) => {
        if (alert.type === 'emergency')
            throw new Refusal(409, 'emergencyAmongSeveral')
        return decide(alert, now, db)
    })
}

/** Leaves an alert as it is where its timeline already has this note from this author. */
function unlessWritten(
    author: Member,
    { clientId, note }: NoteRequest,
    decide: Decision,
): Decision {
    return async (alert, now, db) => {
        const written =
            clientId &&
            (await selectEntryByClientId(db, alert.id, author.id, clientId))
        if (!written) return decide(alert, now, db)
        if (written.text !== note) throw new Refusal(409, 'clientIdInUse')
        return null
    }
}

export function acknowledgeAlert(
    context: Context,
    operator: Member,
    alertId: string,
    presses: number | undefined,
): Promise<Alert> {
    return handleOne(context, operator, alertId, (alert, now) =>
        acknowledging(alert, operator, presses, now),
    )
}

export function addNote(
    context: Context,
    operator: Member,
    alertId: string,
    written: NoteRequest,
): Promise<Alert> {
    return handleOne(
        context,
        operator,
        alertId,
        unlessWritten(operator, written, (alert, now) =>
            noting(alert, operator, written, now),
        ),
    )
}

export function resolveAlert(
    context: Context,
    operator: Member,
    alertId: string,
    resolution: Resolution,
): Promise<Alert> {
    return handleOne(
        context,
        operator,
        alertId,
        unlessWritten(operator, resolution, (alert, now) =>
            resolving(alert, operator, resolution, now),
        ),
    )
}

/** Those that someone has taken or resolved meanwhile come back as they are. */
export function acknowledgeSeveral(
    context: Context,
    operator: Member,
    alertIds: readonly string[],
): Promise<Alert[]> {
    return handleRoutine(context, operator, alertIds, (alert, now) =>
        alert.status === 'open' ? acknowledging(alert, operator, 0, now) : null,
    )
}

/** One that was resolved meanwhile, by a colleague or by itself, keeps the note on its timeline. */
export function resolveSeveral(
    context: Context,
    operator: Member,
    alertIds: readonly string[],
    written: NoteRequest,
): Promise<Alert[]> {
    return handleRoutine(
        context,
        operator,
        alertIds,
        unlessWritten(operator, written, (alert, now) => {
            if (alert.status !== 'resolved')
                return resolving(
                    alert,
                    operator,
                    { ...written, presses: 0 },
                    now,
                )
            return alert.resolved_note === written.note
                ? null
                : noting(alert, operator, written, now)
        }),
    )
}
