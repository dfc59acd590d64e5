import type { AttemptReply } from '@wardline/domain/rounds/api'
import {
    type AttemptInput,
    isRepeatedTagRead,
} from '@wardline/domain/rounds/attempts'
import type { Attempt, Round, Shortfall } from '@wardline/domain/rounds/schemas'
import { roundDisplayStatus } from '@wardline/domain/rounds/status'
import { applyAttempt, getGapEnd } from '@wardline/domain/rounds/transitions'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { addToTimelines, raiseAlert } from '../alerts/operations.ts'
import { claimId } from '../db/clientIds.ts'
import type { Context } from '../platform/context.ts'
import { HttpError } from '../platform/httpError.ts'
import { findCheckpointByTag } from '../sites/checkpointOperations.ts'
import { raiseMockedPosition } from '../tracking/mockedOperations.ts'
import { evaluateStep } from './evidenceOperations.ts'
import { insertAttempt, selectStoredAttempt } from './evidenceQueries.ts'
import { raiseLateCheckpoint } from './overdueOperations.ts'
import { runStep, type Step, type StepCall } from './stepOperations.ts'

/** An attempt that this patroller has sent before keeps its first result. */
async function storeAttempt(
    { db, round, patroller, clientId }: Step,
    evaluated: Attempt,
): Promise<{ attempt: Attempt; isNew: boolean }> {
    const { id } = await claimId(db, patroller.id, 'attempts', clientId)
    const attempt = { ...evaluated, id }
    if (await insertAttempt(db, round.id, attempt))
        return { attempt, isNew: true }
    const { round_id: roundId, shortfalls } = await selectStoredAttempt(db, id)
    if (roundId !== round.id) throw new HttpError(409, 'clientIdInUse')
    return { attempt: { ...attempt, shortfalls }, isNew: false }
}

async function raiseMismatch(
    { db, patroller, round, now }: Step,
    checkpoint: Checkpoint,
    readUid: string,
    { at, position }: Attempt,
): Promise<void> {
    const owner = await findCheckpointByTag(db, patroller.orgId, readUid)
    await raiseAlert(
        db,
        {
            orgId: patroller.orgId,
            roundId: round.id,
            patrollerId: patroller.id,
            facts: {
                type: 'nfc_mismatch',
                checkpointName: checkpoint.name,
                expectedUid: checkpoint.nfcUid,
                readUid,
                tagBelongsTo: owner?.name ?? null,
            },
            onceKey: `${checkpoint.id} ${readUid}`,
            raisedAt: at,
            position,
        },
        now,
    )
}

/** Work done offline shows only now whether the gap was kept. If it was, an alert raised meanwhile gets an entry saying so. */
async function checkGap(
    step: Step,
    attempt: Attempt,
    after: Round,
): Promise<void> {
    const { db, round, now } = step
    const dueAt = getGapEnd(round)
    if (dueAt === null || dueAt > now || getGapEnd(after) === dueAt) return
    if (attempt.at > dueAt) await raiseLateCheckpoint(db, step, now)
    // If the status changes, all of the round's alerts get that entry when the step is saved.
    else if (roundDisplayStatus(after) === roundDisplayStatus(round))
        await addToTimelines(
            db,
            {
                roundId: round.id,
                types: ['late_checkpoint'],
                onceKey: String(dueAt),
            },
            { kind: 'synced_late', text: after.status },
            now,
        )
}

/** Evidence that fails is stored as a failed attempt, and not refused. */
export async function visitCheckpoint(
    context: Context,
    call: StepCall,
    input: AttemptInput,
): Promise<AttemptReply> {
    const failures: Shortfall[] = []
    const round = await runStep(context, call, async (step) => {
        const { walked, checkpoint, evaluated, kind } = await evaluateStep(
            step,
            input,
        )
        const { tagUid, shortfalls, at } = evaluated
        const isWrongTag =
            tagUid !== null &&
            shortfalls.includes('wrong_tag') &&
            !isRepeatedTagRead(walked, tagUid, at)
        if (kind === 'wrongTag') {
            if (tagUid === checkpoint.nfcUid)
                throw new HttpError(400, 'tagIsTheRightOne')
            if (!isWrongTag) return step.round
        }
        const { attempt, isNew } = await storeAttempt(step, evaluated)
        failures.push(...attempt.shortfalls)
        if (!isNew) return step.round

        if (input.fix?.mocked)
            await raiseMockedPosition(
                step.db,
                step.patroller,
                walked.id,
                at,
                step.now,
            )
        if (isWrongTag) await raiseMismatch(step, checkpoint, tagUid, attempt)
        const after = applyAttempt(step.round, attempt)
        await checkGap(step, attempt, after)
        return after
    })
    return failures.length > 0 ? { ...round, shortfalls: failures } : round
}
