import { randomUUID } from 'node:crypto'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import type { Round } from '@wardline/domain/rounds/schemas'
import { sql } from 'kysely'
import type { Actor, Firm } from '../../../dev/server/fixtures/firm.ts'
import type { RunningServer } from '../../../dev/server/runningServer.ts'
import { raiseAlert, type NewAlert } from '../alerts/operations.ts'

type ServerState = Pick<RunningServer, 'db' | 'clock'>

export function press(guard: Actor, changes: Record<string, unknown> = {}) {
    return guard.call(sosApi.press, {
        body: { ...guard.newWrite(), ...changes },
    })
}

export function acknowledge(operator: Actor, { id, presses }: Alert) {
    return operator.call(alertsApi.acknowledge, {
        params: { alertId: id },
        body: { presses },
    })
}

export function resolve(
    operator: Actor,
    { id, presses }: Alert,
    note = 'Police attended.',
) {
    return operator.call(alertsApi.resolve, {
        params: { alertId: id },
        body: { note, presses },
    })
}

export function getAlertDetails({ operator }: Firm, { id }: Alert) {
    return operator.call(alertsApi.read, { params: { alertId: id } })
}

export async function getTimelineKinds(firm: Firm, alert: Alert) {
    return (await getAlertDetails(firm, alert)).timeline.map(({ kind }) => kind)
}

export async function getInbox({ operator }: Firm) {
    return (await operator.call(alertsApi.inbox, { query: {} })).items
}

/** Gives back the newest alert afterwards. */
export async function raiseRoutineAlert(
    { db, clock }: ServerState,
    firm: Firm,
    round: Round,
    changes: Partial<NewAlert> = {},
) {
    const now = clock.now()
    const newAlert: NewAlert = {
        orgId: firm.organisation.id,
        roundId: round.id,
        patrollerId: firm.guard.id,
        facts: { type: 'lost_contact', lastContactAt: now },
        onceKey: randomUUID(),
        raisedAt: now,
        ...changes,
    }
    await db.transaction().execute((open) => raiseAlert(open, newAlert, now))
    return (await getInbox(firm))[0]!
}

/** Stores copies of a routine alert, each received a second after the last. */
export async function duplicateAlert(
    { db }: ServerState,
    { id }: Alert,
    copies: number,
    status: Alert['status'],
) {
    await sql`
        insert into alerts (org_id, type, facts, round_id, site_id, time_zone, status,
            raised_at, received_at, waiting_since, notified_at)
        select org_id, type, facts, round_id, site_id, time_zone, ${status},
            raised_at, received_at + copy * interval '1 second', waiting_since, notified_at
        from alerts, generate_series(1, ${copies}) copy where id = ${id}
    `.execute(db)
}
