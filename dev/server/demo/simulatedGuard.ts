import type { Position } from '@wardline/domain/geo/position'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { isSettled } from '@wardline/domain/rounds/transitions'
import { trackingApi } from '@wardline/domain/tracking/api'
import type { Actor } from '../fixtures/firm.ts'
import {
    sendTrack,
    startRound,
    submitRound,
    verifyVisit,
} from '../fixtures/roundSteps.ts'
import type { GetActor } from './users.ts'
import type { DemoPlan } from './sitesAndPlans.ts'
import { hasArrived, getStartFix, getNextFix } from './movement.ts'
import { moveToNow } from './adminSteps.ts'
import { createSimulatedHelper } from './simulatedHelper.ts'

interface Walk {
    readonly round: Round
    readonly here: Position
}

/** Carries on with the round in progress, or starts one that is due. */
async function resumeOrStartRound(
    guard: Actor,
    now: number,
): Promise<Walk | null> {
    const open = (await guard.call(roundsApi.today)).rounds.filter(
        ({ windowEnd }) => windowEnd > now,
    )
    const begun = open.find(
        ({ status, patroller }) =>
            status === 'in_progress' && patroller?.id === guard.id,
    )
    const due = open.find(
        ({ status, scheduledStart }) =>
            status === 'scheduled' && scheduledStart <= now,
    )
    const round = begun ?? (due && (await startRound(guard, due)))
    if (!round) return null
    const { path } = await guard.call(trackingApi.read, {
        params: { roundId: round.id },
    })
    return { round, here: path.at(-1) ?? getStartFix(round, now) }
}

async function takeStep(
    guard: Actor,
    { round, here }: Walk,
    now: number,
): Promise<Walk | null> {
    if (round.status !== 'in_progress' || now >= round.windowEnd) return null
    const next = round.visits.find((visit) => !isSettled(visit))
    if (!next) {
        await submitRound(guard, round)
        return null
    }
    const fix = getNextFix(here, next.checkpoint, now)
    await sendTrack(guard, round, [fix])
    const arrived = hasArrived(fix, next.checkpoint)
    return {
        round: arrived
            ? await verifyVisit(guard, round, next.seq, { fix })
            : round,
        here: fix,
    }
}

/** A guard who takes one more step at each call. */
export function createSimulatedGuard(
    getActor: GetActor,
    demoPlan: DemoPlan,
): (now: number) => Promise<void> {
    let walk: Walk | null = null
    const help = createSimulatedHelper(demoPlan)
    return async (now) => {
        const guard = getActor(demoPlan.guard)
        let current = walk ?? (await resumeOrStartRound(guard, now))
        if (!current && !demoPlan.times) {
            await moveToNow(getActor, demoPlan, now)
            current = await resumeOrStartRound(guard, now)
        }
        // Cleared first, so that after a failure the round is read again.
        walk = null
        const helpingAt = await help(guard, current?.here, now)
        if (!current) return
        if (helpingAt) await sendTrack(guard, current.round, [helpingAt])
        walk = helpingAt
            ? { ...current, here: helpingAt }
            : await takeStep(guard, current, now)
    }
}
