import type { RecordedPause } from '@wardline/domain/reports/record'
import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { type SkippedIds, isNotIn } from '../db/sql/dueRows.ts'
import { ROUND_PAUSES } from '../db/sql/pauses.ts'
import type { RoundRow } from '../db/tables/rounds.ts'

const HELPERS_AWAY = sql`array(select helper_id from help_requests where ended_at is null and accepted_at is not null)`
// Comparing with '{}' lets it use the partial index on shared rounds.
const HAS_HELPER_AWAY = sql`(patroller_id = any(${HELPERS_AWAY}) or (co_patroller_ids <> '{}' and co_patroller_ids && ${HELPERS_AWAY}))`

/** A round in progress whose patroller has gone to help, or come back, since its deadlines were stored. */
export function claimChangedPause(
    db: Db,
    skipped: SkippedIds,
): Promise<RoundRow | undefined> {
    return db
        .selectFrom('rounds')
        .selectAll()
        .where(
            sql<boolean>`id = any(array(
                select id from rounds where status = 'in_progress' and not paused and ${HAS_HELPER_AWAY}
                union all
                select id from rounds where status = 'in_progress' and paused and not ${HAS_HELPER_AWAY}
            ))`,
        )
        .where('status', '=', 'in_progress')
        .where(isNotIn(skipped, 'id', 'org_id'))
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst()
}

export function selectPauses(
    db: Db,
    roundId: string,
): Promise<RecordedPause[]> {
    return db
        .selectFrom('rounds')
        .crossJoinLateral(ROUND_PAUSES.as('pause'))
        .selectAll('pause')
        .where('rounds.id', '=', roundId)
        .execute()
}
