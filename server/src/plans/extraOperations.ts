import { randomUUID } from 'node:crypto'
import type {
    ExtraRoundDraft,
    RunnablePlan,
} from '@wardline/domain/rounds/scheduleApi'
import type { Round } from '@wardline/domain/rounds/schemas'
import { MINUTE } from '@wardline/domain/time/units'
import { claimId } from '../db/clientIds.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { requireAvailable } from '../rounds/assignOperations.ts'
import { loadRound } from '../rounds/readOperations.ts'
import { addExtraRound, lockOpenRounds } from '../rounds/scheduleOperations.ts'
import {
    insertItinerary,
    type IssuedPlan,
    lockPlan,
    selectRunnablePlans,
} from './queries.ts'

export function listRunnablePlans(
    db: Db,
    orgId: string,
): Promise<RunnablePlan[]> {
    return selectRunnablePlans(db, orgId)
}

/** Two operators may answer the same call from a client. */
async function requireNotRequested(
    db: Db,
    extra: IssuedPlan,
    operator: Member,
    now: number,
): Promise<void> {
    for (const {
        requestedBy,
        assigneeIds,
        checkpointIds,
    } of await lockOpenRounds(db, extra.id, now))
        if (
            requestedBy &&
            requestedBy.id !== operator.id &&
            assigneeIds.join() === extra.assigneeIds.join() &&
            checkpointIds.join() === extra.checkpointIds.join()
        )
            throw new HttpError(409, 'extraRoundWaiting', requestedBy)
}

/** A paused plan or a closed site is no obstacle: that is when a client asks for a look. */
export async function storeExtraRound(
    db: Db,
    operator: Member,
    {
        clientId,
        planId,
        patrollerId,
        message,
        ...draft
    }: ExtraRoundDraft & { readonly clientId: string },
    now: number,
): Promise<Round> {
    // Planned rounds and threads have ids that nobody claimed, so the round never takes the chosen one.
    const claim = await claimId(db, operator.id, 'rounds', clientId, {
        isTaken: true,
    })
    if (!claim.isNew) return loadRound(db, claim.id)

    const plan = orNotFound(await lockPlan(db, operator.orgId, planId))
    const checkpointIds = plan.checkpointIds.filter((id) =>
        draft.checkpointIds.includes(id),
    )
    if (checkpointIds.length < draft.checkpointIds.length)
        throw new HttpError(404, 'checkpointNotInPlan', {}, 'checkpointIds')
    const window = {
        scheduledStart: now,
        windowEnd: now + plan.windowMin * MINUTE,
    }
    const extra = {
        ...plan,
        itineraryId: randomUUID(),
        checkpointIds,
        assigneeIds: [patrollerId],
    }
    await requireAvailable(
        db,
        { ...plan, ...window },
        { userIds: [patrollerId], field: 'patrollerId' },
        now,
    )
    await requireNotRequested(db, extra, operator, now)

    await insertItinerary(db, extra)
    return addExtraRound(db, extra, window, {
        id: claim.id,
        byId: operator.id,
        message,
    })
}
