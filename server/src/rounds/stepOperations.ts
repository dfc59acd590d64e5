import type { Round } from '@wardline/domain/rounds/schemas'
import { hasEnded, roundDisplayStatus } from '@wardline/domain/rounds/status'
import { isPlausibleStepTime } from '@wardline/domain/rounds/transitions'
import {
    type Arrival,
    type Capture,
    getPlausibleArrival,
    type Timing,
    toTiming,
} from '@wardline/domain/time/capture'
import { isOnRound, lockAccessibleRound } from '../access/operations.ts'
import { addToTimelines, lockRoutineAlerts } from '../alerts/operations.ts'
import { toTimingColumns } from '../db/columns.ts'
import type { Db } from '../db/database.ts'
import type { Tables } from '../db/tables.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { recordContact } from '../tracking/contactOperations.ts'
import { lockMarker } from '../tracking/operations.ts'
import { reviewAlerts } from './alertOperations.ts'
import { getFormerCopy } from './copyOperations.ts'
import { insertIssued, insertStep } from './evidenceQueries.ts'
import {
    hasResultChanged,
    loadLockedRound,
    type LockedRound,
    saveRound,
} from './operations.ts'
import { fireOverdue } from './overdueOperations.ts'

/** A write from a patroller's outbox. */
export interface StepCall {
    readonly caller: Member
    readonly params: { readonly roundId: string }
    readonly body: { readonly clientId: string; readonly capture: Capture }
    readonly arrival: Arrival
}

/** Such a write inside its transaction, with the round as it was before. */
export interface Step extends LockedRound {
    readonly db: Db
    readonly patroller: Member
    readonly clientId: string
    readonly capture: Capture
    readonly arrival: Arrival
    readonly timing: Timing
    readonly now: number
}

/** False where the step was stored before, and only its reply was lost. */
export function recordStep(
    { db, patroller, clientId, round, timing }: Step,
    kind: Tables['round_steps']['kind'],
    itineraryId: string | null = null,
): Promise<boolean> {
    return insertStep(db, {
        user_id: patroller.id,
        id: clientId,
        round_id: round.id,
        kind,
        itinerary_id: itineraryId,
        ...toTimingColumns(timing),
    })
}

async function markIfLate(
    { db, round, now }: Step,
    after: Round,
): Promise<Round> {
    const wasOver = hasEnded(round) || now >= after.windowEnd
    if (!wasOver || !hasResultChanged(round, after)) return after
    const displayStatus = roundDisplayStatus(after)
    if (displayStatus !== roundDisplayStatus(round))
        await addToTimelines(
            db,
            {
                roundId: round.id,
                types: ['missed_round', 'incomplete_round', 'late_checkpoint'],
            },
            { kind: 'synced_late', text: displayStatus },
            now,
        )
    return { ...after, syncedLateAt: now }
}

/** Locks the round, and stores the round that `apply` returns. For no change, `apply` returns the same object. */
export function runStep(
    context: Context,
    { caller, params, body: { clientId, capture }, ...call }: StepCall,
    apply: (step: Step) => Promise<Round>,
): Promise<Round> {
    return context.db.transaction().execute(async (db) => {
        const locked = await loadLockedRound(
            db,
            await lockAccessibleRound(db, caller, params.roundId),
        )
        // The order of locks everywhere: the round, its marker, then alerts by id.
        await lockMarker(db, params.roundId)
        await lockRoutineAlerts(db, params.roundId)
        const now = context.clock.now()
        const arrival = getPlausibleArrival(capture, call.arrival, (at) =>
            isPlausibleStepTime(locked.round, caller, at),
        )
        const step: Step = {
            ...(await fireOverdue(db, locked, now)),
            db,
            now,
            patroller: caller,
            clientId,
            capture,
            arrival,
            timing: toTiming(capture, arrival),
        }
        const after = await apply(step)
        const { row, round } =
            after === step.round
                ? step
                : await saveRound(db, step, await markIfLate(step, after), now)
        await reviewAlerts(step, round)
        await recordContact(db, row, caller, now, step.timing.at)
        if (!isOnRound(caller, row)) return getFormerCopy(db, round, caller)
        // The phone keeps the reply, and may start from it.
        if (round.status === 'scheduled')
            await insertIssued(db, caller.id, [round])
        return round
    })
}
