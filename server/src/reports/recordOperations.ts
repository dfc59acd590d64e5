import type { RoundRecord } from '@wardline/domain/reports/schemas'
import { toAlert } from '../alerts/mappers.ts'
import type { Member } from '../db/tables/users.ts'
import { listAllMessages } from '../messages/threadOperations.ts'
import type { Context } from '../platform/context.ts'
import { listPauses } from '../rounds/pauseOperations.ts'
import { getRound, listAttempts } from '../rounds/readOperations.ts'
import { getRoundTracks } from '../tracking/operations.ts'
import { selectCheckpointNames, selectRoundAlerts } from './rowQueries.ts'

export async function getRoundRecord(
    context: Context,
    member: Member,
    roundId: string,
): Promise<RoundRecord> {
    const { db } = context
    const round = await getRound(context, member, roundId)
    const [tracks, attempts, messages, alerts] = await Promise.all([
        getRoundTracks(db, member, roundId),
        listAttempts(db, roundId),
        listAllMessages(db, member, roundId),
        selectRoundAlerts(db, roundId),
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
        ...tracks,
        messages,
        alerts: alerts.map(toAlert),
        pauses: await listPauses(db, roundId),
        attempts: attempts.map((attempt) => ({
            ...attempt,
            checkpointName: names.get(attempt.checkpointId) ?? '',
        })),
    }
}
