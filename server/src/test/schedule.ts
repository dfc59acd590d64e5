import { randomUUID } from 'node:crypto'
import { plansApi } from '@wardline/domain/plans/api'
import type {
    Plan,
    PlanDraft,
    Recurrence,
} from '@wardline/domain/plans/schemas'
import { roundsApi } from '@wardline/domain/rounds/api'
import { scheduleApi } from '@wardline/domain/rounds/scheduleApi'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Actor, Firm } from '../../../dev/server/fixtures/firm.ts'
import type { TestServer } from '../../../testing/testServer.ts'

export const TODAY = { from: '2027-01-14T00:00', to: '2027-01-15T00:00' }

export function dailyAt(...times: string[]): Recurrence {
    return { type: 'daily', weekdays: [1, 2, 3, 4, 5, 6, 7], times }
}

export function planDaily(firm: Firm, ...times: string[]) {
    return planDepot(firm, {
        checkpoints: { Gate: ['nfc'], Yard: ['geo'] },
        plan: { recurrence: dailyAt(...times) },
    })
}

export function edit({ admin }: Firm, plan: Plan, changes: Partial<PlanDraft>) {
    return admin.call(plansApi.update, {
        params: { planId: plan.id },
        body: { ...plan, ...changes },
    })
}

export function cancel(
    operator: Actor,
    { id }: { id: string },
    reason = 'The client is on site.',
) {
    return operator.call(scheduleApi.cancel, {
        params: { roundId: id },
        body: { reason },
    })
}

export function reassign(
    operator: Actor,
    { id }: { id: string },
    guard: Actor,
) {
    return operator.call(roundsApi.reassign, {
        params: { roundId: id },
        body: { assigneeIds: [guard.id] },
    })
}

export function runNow({ operator, guard }: Firm, plan: Plan, changes = {}) {
    return operator.call(scheduleApi.runNow, {
        body: {
            clientId: randomUUID(),
            planId: plan.id,
            checkpointIds: plan.checkpointIds,
            patrollerId: guard.id,
            ...changes,
        },
    })
}

export function setPaused({ admin }: Firm, plan: Plan, paused: boolean) {
    return admin.call(plansApi.setPaused, {
        params: { planId: plan.id },
        body: { paused },
    })
}

export async function listToday(guard: Actor) {
    return (await guard.call(roundsApi.today)).rounds
}

/** No endpoint lists a whole week, so this looks in the table. */
export async function listRounds({ db }: TestServer) {
    const rows = await db
        .selectFrom('rounds')
        .selectAll()
        .where('withdrawn_at', 'is', null)
        .orderBy('scheduled_start')
        .execute()
    return rows.map((row) => ({
        ...row,
        start: row.scheduled_start.toISOString().slice(5, 16),
    }))
}

export async function starts(testServer: TestServer) {
    return (await listRounds(testServer)).map(({ start }) => start)
}
