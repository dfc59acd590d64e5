import type { RoundRecord } from '@wardline/domain/reports/schemas'
import { alertOf } from '../alerts/wire.ts'
import type { Member } from '../auth/admit.ts'
import { wholeThread } from '../messages/operations.ts'
import type { Context } from '../platform/context.ts'
import { attemptsOn, readRound } from '../rounds/reading.ts'
import { walkedPath } from '../tracking/operations.ts'
import { selectAlertsOfRound, selectCheckpointNames } from './rowQueries.ts'

export async function recordOfRound(
    context: Context,
    member: Member,
    roundId: string,
): Promise<RoundRecord> {
    const { db } = context
    const round = await readRound(context, member, roundId)
    const [path, attempts, messages, alerts] = await Promise.all([
        walkedPath(db, member, roundId),
        attemptsOn(db, roundId),
        wholeThread(db, member, roundId),
        selectAlertsOfRound(db, roundId),
    ])
    // Someone who walked an older copy of the round may have been to a checkpoint that is not on this one.
    const names = await selectCheckpointNames(
        db,
        attempts.map(({ checkpointId }) => checkpointId),
    )
    for (const { checkpoint } of round.visits)
        names.set(checkpoint.id, checkpoint.name)

    return {
        round,
        path,
        messages,
        alerts: alerts.map(alertOf),
        attempts: attempts.map((attempt) => ({
            ...attempt,
            checkpointName: names.get(attempt.checkpointId) ?? '',
        })),
    }
}
