import type { RoundRecord } from '@wardline/domain/reports/record'
import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { epochMs, OCCURRENCE_JSON } from '../db/sql/json.ts'
import { IS_REPORTED_ELSEWHERE } from '../db/sql/reportedElsewhere.ts'
import type { AlertRow } from '../db/tables/alerts.ts'

/** With any emergency of these patrollers that began elsewhere, and was pressed again on this round. */
export function selectRoundAlerts(
    db: Db,
    roundId: string,
    patrollerIds: readonly string[],
): Promise<AlertRow[]> {
    return db
        .selectFrom('alerts')
        .selectAll()
        .where(
            sql<boolean>`round_id = ${roundId}
            or type = 'emergency' and patroller_id = any(${patrollerIds}) and latest_round_id = ${roundId}`,
        )
        .orderBy('raised_at')
        .orderBy('seq')
        .execute()
}

export async function selectWithdrawnOccurrences(
    db: Db,
    roundId: string,
): Promise<RoundRecord['withdrawnOccurrences']> {
    const rows = await db
        .selectFrom('occurrences')
        .select([
            OCCURRENCE_JSON.as('occurrence'),
            epochMs('deleted_at').as('withdrawnAt'),
        ])
        .where('round_id', '=', roundId)
        .where('deleted_at', 'is not', null)
        .orderBy('at')
        .execute()
    return rows.map(({ occurrence, withdrawnAt }) => ({
        ...occurrence,
        withdrawnAt,
    }))
}

export async function selectElsewhereOccurrenceIds(
    db: Db,
    roundId: string,
): Promise<string[]> {
    const rows = await db
        .selectFrom('occurrences')
        .select('id')
        .where('round_id', '=', roundId)
        .where(IS_REPORTED_ELSEWHERE)
        .orderBy('at')
        .execute()
    return rows.map(({ id }) => id)
}

export async function selectCheckpointNames(
    db: Db,
    ids: readonly string[],
): Promise<Map<string, string>> {
    const { rows } = await sql<{ id: string; name: string }>`
        select checkpoints.id, name from checkpoints join checkpoint_revisions on checkpoint_revisions.id = revision_id
        where checkpoints.id = any(${ids})
    `.execute(db)
    return new Map(rows.map(({ id, name }) => [id, name]))
}
