import type { Position } from '../geo/position.ts'
import { findOnSite } from './clientRules.ts'
import type { RoundRecord } from './record.ts'

/**
 * What a site's client may read of a round: the result of each visit, and the standing occurrences and the path on the site.
 * Each field is named, so that one which is added to the record must be decided on here.
 */
export function toClientRecord(record: RoundRecord): RoundRecord {
    const { round, pauses, elsewhereOccurrenceIds } = record
    const { cancellation, extra } = round
    const checkpoints = round.visits.map(({ checkpoint }) => checkpoint)
    // During a pause the patroller may be at another client's, even next door.
    const isOnPatrol = (point: Position): boolean =>
        findOnSite(point, checkpoints, true) !== undefined &&
        !pauses.some(
            ({ since, until }) =>
                point.at >= since && point.at < (until ?? Infinity),
        )
    const visits = round.visits.map(({ attempt, ...visit }) => ({
        ...visit,
        attempt: attempt && {
            ...attempt,
            tagUid: null,
            position: null,
            distanceM: null,
        },
    }))
    return {
        round: {
            ...round,
            visits,
            occurrences: round.occurrences.filter(
                ({ id }) => !elsewhereOccurrenceIds.includes(id),
            ),
            cancellation: cancellation && { ...cancellation, reason: null },
            extra: extra && { ...extra, message: '' },
        },
        path: record.path.filter(isOnPatrol),
        otherPaths: record.otherPaths.map(({ userId, path }) => ({
            userId,
            path: path.filter(isOnPatrol),
        })),
        attempts: visits.flatMap(({ attempt, checkpoint }) =>
            attempt ? { ...attempt, checkpointName: checkpoint.name } : [],
        ),
        lastActivityAt: record.lastActivityAt,
        messages: [],
        deletedMessages: [],
        withdrawnOccurrences: [],
        elsewhereOccurrenceIds: [],
        alerts: [],
        alertLogs: [],
        pauses: [],
    }
}
