import type { RoundRecord } from '@wardline/domain/reports/record'
import { listWalkers } from '@wardline/domain/rounds/status'
import { getAlertLog } from '../alerts/inboxOperations.ts'
import { toAlert } from '../alerts/mappers.ts'
import type { Member } from '../db/tables/users.ts'
import { listRecordedMessages } from '../messages/threadOperations.ts'
import type { Context } from '../platform/context.ts'
import { listPauses } from '../rounds/pauseOperations.ts'
import { getRound, listAttempts } from '../rounds/readOperations.ts'
import { getRoundTracks } from '../tracking/operations.ts'
import { findLastRecordedActivity } from './recordActivity.ts'
import {
    selectCheckpointNames,
    selectElsewhereOccurrenceIds,
    selectRoundAlerts,
    selectWithdrawnOccurrences,
} from './recordQueries.ts'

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
        listRecordedMessages(db, member, roundId),
        selectRoundAlerts(
            db,
            roundId,
            [...listWalkers(round), ...round.assignees].map(({ id }) => id),
        ),
    ])
    // Someone who walked an older copy of the round may have been to a checkpoint that is not on this one.
    const names = await selectCheckpointNames(
        db,
        attempts.map(({ checkpointId }) => checkpointId),
    )
    for (const { checkpoint } of round.visits)
        names.set(checkpoint.id, checkpoint.name)
    // One at a time, so that a round with many alerts does not take the whole pool.
    const alertLogs: RoundRecord['alertLogs'] = []
    for (const { id } of alerts)
        alertLogs.push({ alertId: id, ...(await getAlertLog(db, id)) })

    const record = {
        round,
        ...tracks,
        messages: messages.filter(({ deletedAt }) => deletedAt === null),
        deletedMessages: messages.filter(({ deletedAt }) => deletedAt !== null),
        withdrawnOccurrences: await selectWithdrawnOccurrences(db, roundId),
        elsewhereOccurrenceIds: await selectElsewhereOccurrenceIds(db, roundId),
        alerts: alerts.map(toAlert),
        alertLogs,
        pauses: await listPauses(db, roundId),
        attempts: attempts.map((attempt) => ({
            ...attempt,
            checkpointName: names.get(attempt.checkpointId) ?? '',
        })),
    }
    return { ...record, lastActivityAt: findLastRecordedActivity(record) }
}
