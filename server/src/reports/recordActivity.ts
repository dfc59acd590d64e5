import type { RoundRecord } from '@wardline/domain/reports/record'
import { findLastActivity } from '@wardline/domain/rounds/lastActivity'
import { isWalkedBy } from '@wardline/domain/rounds/status'

/** As `findLastActivity`, from all that the record has of the patrollers and their phones. */
export function findLastRecordedActivity(
    record: Omit<RoundRecord, 'lastActivityAt'>,
): number | null {
    const events = [
        ...record.path,
        ...record.otherPaths.flatMap(({ path }) => path),
        ...record.attempts,
        ...record.withdrawnOccurrences,
        ...[...record.messages, ...record.deletedMessages].filter(
            ({ sender }) => isWalkedBy(record.round, sender.id),
        ),
        ...record.alertLogs
            .flatMap(({ timeline }) => timeline)
            .filter(({ by }) => by && isWalkedBy(record.round, by.id)),
        ...record.alerts.flatMap(({ facts }) =>
            'lastContactAt' in facts ? { at: facts.lastContactAt } : [],
        ),
    ]
    return findLastActivity(record.round, events)
}
