import { alertsApi } from '@wardline/domain/alerts/api'
import { metresBetween } from '@wardline/domain/geo/distance'
import type { Fix, Position } from '@wardline/domain/geo/position'
import { type HelpAnswer, helpApi } from '@wardline/domain/help/api'
import { isAccepted } from '@wardline/domain/help/schemas'
import { SECOND } from '@wardline/domain/time/units'
import { HARBOUR_DEPOT } from '../fixtures/depot.ts'
import type { Actor } from '../fixtures/firm.ts'
import { fixAt } from '../fixtures/roundSteps.ts'
import { getNextFix, SPEEDS_M_PER_S } from './movement.ts'
import { DEMO_SITES, type DemoPlan } from './sitesAndPlans.ts'

const TIME_TO_ANSWER = 4 * SECOND
const ARRIVED_WITHIN_M = 15

/** Gives where the guard is while they help, and otherwise null. */
type HelpStep = (
    guard: Actor,
    onRoundAt: Position | undefined,
    now: number,
) => Promise<Fix | null>

/** A guard who accepts any request to help and goes there, one step at each call. Outside a round they set off from their site. */
export function createSimulatedHelper(demoPlan: DemoPlan): HelpStep {
    const base =
        DEMO_SITES.find(({ site }) => site.name === demoPlan.site)?.site ??
        HARBOUR_DEPOT
    let here: Fix | null = null

    return async (guard, onRoundAt, now) => {
        const from = here ?? onRoundAt ?? fixAt(base, now)
        here = null
        const { records } = await guard.call(alertsApi.current)
        const request = records.findLast(
            (record) => record.kind === 'help_assignment',
        )
        if (!request) return null
        const params = { requestId: request.id }
        const send = (answer: HelpAnswer): Promise<unknown> =>
            guard.call(helpApi.answer, {
                params,
                body: { ...guard.newWrite(), answer },
            })
        if (!isAccepted(request)) {
            const hasRead = now - request.askedAt >= TIME_TO_ANSWER
            await send(hasRead ? 'on_the_way' : 'shown')
            if (!hasRead) return null
        }

        const goal = request.emergency?.position
        const isThere = goal && metresBetween(from, goal) <= ARRIVED_WITHIN_M
        here =
            goal && !isThere
                ? getNextFix(from, goal, now, SPEEDS_M_PER_S.running)
                : fixAt(from, now)
        await guard.call(helpApi.locate, { params, body: { fix: here } })
        if (isThere && request.stage !== 'arrived') await send('arrived')
        return here
    }
}
