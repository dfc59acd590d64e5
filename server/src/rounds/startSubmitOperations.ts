import type { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import {
    getOpeningTime,
    isBeforeOpening,
    isWalkedBy,
} from '@wardline/domain/rounds/status'
import {
    applyAttempt,
    applyJoin,
    applyStart,
    applySubmit,
    applyWindowEnd,
    isSettled,
} from '@wardline/domain/rounds/transitions'
import { MINUTE } from '@wardline/domain/time/units'
import type { Call } from '../http/serve.ts'
import type { Context } from '../platform/context.ts'
import { HttpError } from '../platform/httpError.ts'
import { getIssuedCopy } from './copyOperations.ts'
import { selectStart, wasIssued } from './evidenceQueries.ts'
import { selectUnfinished } from './queries.ts'
import { selectAttempts } from './readQueries.ts'
import { recordStep, runStep, type Step } from './stepOperations.ts'

/** A Start captured this long before that of the round in progress belongs to an earlier round, still syncing. */
const EARLIER_ROUND_MARGIN = MINUTE

/** The round as the patroller's phone had it after Start, on the itinerary that they started from. */
async function startIssuedCopy(
    { db, round, patroller }: Step,
    itineraryId: string,
    tappedAt: number,
): Promise<Round> {
    const issued: Round = {
        ...(await getIssuedCopy(db, round, itineraryId)),
        status: 'scheduled',
        patroller: null,
        startedAt: null,
        endedAt: null,
    }
    if (isBeforeOpening(round, tappedAt)) return issued
    return applyStart(
        issued,
        patroller,
        Math.max(tappedAt, getOpeningTime(round)),
    )
}

/**
 * The copies that the step's evidence may have been collected for. Whoever joined a round from another itinerary has
 * their own until they sync, and the round's from then on.
 */
export async function listWalkedCopies(step: Step): Promise<Round[]> {
    const { db, round, patroller } = step
    if (round.patroller?.id === patroller.id) return [round]
    const start = await selectStart(db, round.id, patroller.id)
    if (!start || start.itineraryId === round.itineraryId) return [round]
    return [
        await startIssuedCopy(step, start.itineraryId, start.at.getTime()),
        round,
    ]
}

async function requireIssued(
    { db, round, patroller }: Step,
    itineraryId: string,
): Promise<void> {
    const copy = {
        round_id: round.id,
        user_id: patroller.id,
        itinerary_id: itineraryId,
    }
    if (itineraryId !== round.itineraryId && !(await wasIssued(db, copy)))
        throw new HttpError(404, 'roundCopyUnknown')
}

async function requireNoOtherRound({
    db,
    patroller,
    timing,
    now,
}: Step): Promise<void> {
    const other = await selectUnfinished(
        db,
        patroller,
        new Date(timing.at + EARLIER_ROUND_MARGIN),
        new Date(now),
    )
    if (other) throw new HttpError(409, 'anotherRoundInProgress', other)
}

/** Attempts that came while their Start was refused count as soon as it is accepted. */
export function startRound(
    context: Context,
    call: Call<typeof roundsApi.start>,
): Promise<Round> {
    const { itineraryId } = call.body
    return runStep(context, call, async (step) => {
        const { round, timing, now } = step
        await requireIssued(step, itineraryId)
        if (!(await recordStep(step, 'start', itineraryId))) return round

        const walked = applyWindowEnd(
            await startIssuedCopy(step, itineraryId, timing.at),
            now,
        )
        if (walked.startedAt === null)
            throw new HttpError(
                409,
                timing.at < getOpeningTime(round)
                    ? 'roundNotOpenYet'
                    : 'roundWindowOver',
            )
        const attempts = await selectAttempts(step.db, round.id)
        if (round.patroller)
            return attempts.reduce(
                applyAttempt,
                applyJoin(round, step.patroller, walked.startedAt),
            )
        if (walked.status === 'in_progress') await requireNoOtherRound(step)
        return attempts
            .filter(({ at }) => at >= timing.at)
            .reduce(applyAttempt, walked)
    })
}

export function submitRound(
    context: Context,
    call: Call<typeof roundsApi.submit>,
): Promise<Round> {
    return runStep(context, call, async (step) => {
        const { db, round, patroller, timing } = step
        if (!(await recordStep(step, 'submit'))) return round
        if (!isWalkedBy(round, patroller.id)) {
            // Before 1.1.0, a second Start was stored without joining.
            if (await selectStart(db, round.id, patroller.id)) return round
            throw new HttpError(409, 'roundNotStarted')
        }
        // Once the window has ended the patroller can do no more, so Submit on an incomplete round is no error.
        const pending = round.visits.find((visit) => !isSettled(visit))
        if (pending && round.status === 'in_progress')
            throw new HttpError(409, 'checkpointsPending', {
                name: pending.checkpoint.name,
            })
        return applySubmit(round, timing.at)
    })
}
