import { alertsApi } from '@wardline/domain/alerts/api'
import type { AlertType } from '@wardline/domain/alerts/schemas'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { MINUTE } from '@wardline/domain/time/units'
import type { Actor, Firm } from '../../../dev/server/fixtures/firm.ts'
import {
    startRound,
    submitRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { NIGHT } from './scenario.ts'

/** So many minutes after 01:00. */
export const minute = (count: number) => NIGHT + count * MINUTE

export function getRound({ operator }: Firm, { id }: Pick<Round, 'id'>) {
    return operator.call(roundsApi.read, { params: { roundId: id } })
}

export async function getAlerts({ operator }: Firm, type?: AlertType) {
    return (await operator.call(alertsApi.inbox, { query: { type } })).items
}

export async function getTimeline(firm: Firm, type: AlertType) {
    const [alert] = await getAlerts(firm, type)
    return (
        await firm.operator.call(alertsApi.read, {
            params: { alertId: alert!.id },
        })
    ).timeline
}

/** Sends a whole walk that began at that minute, with a step every five. */
export async function syncOfflineRound(
    guard: Actor,
    round: Round,
    from: number,
) {
    const captured = (step: number) => guard.newWrite(minute(from + 5 * step))
    await startRound(guard, round, captured(0))
    for (const { seq } of round.visits)
        await verifyVisit(guard, round, seq, captured(seq))
    return submitRound(guard, round, captured(round.visits.length + 1))
}
