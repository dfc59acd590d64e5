import type { Named } from '@wardline/domain/api/fields'
import type { Occurrence } from '@wardline/domain/occurrences/schemas'
import { type RawBuilder, sql } from 'kysely'

export function epochMs<Instant extends number | null = number>(
    column: string,
): RawBuilder<Instant> {
    return sql`(extract(epoch from ${sql.ref(column)}) * 1000)::int8`
}

export function userJson(column: string): RawBuilder<Named | null> {
    return sql`(select jsonb_build_object('id', id, 'name', display_name) from users where users.id = ${sql.ref(column)})`
}

/** The arguments of `jsonb_build_object` that make a `Timing`. */
export function timingFields(table: string): RawBuilder<unknown> {
    const [at, receivedAt] = [
        epochMs(`${table}.at`),
        epochMs(`${table}.received_at`),
    ]
    return sql`'at', ${at}, 'receivedAt', ${receivedAt}, 'timeUnverified', ${sql.id(table, 'time_unverified')}`
}

export const OCCURRENCE_JSON = sql<Occurrence>`jsonb_build_object(
    'id', occurrences.id, 'roundId', round_id, 'by', ${userJson('occurrences.user_id')}, 'category', category,
    'severity', severity, 'description', description, 'photoIds', photo_ids, 'point', point,
    'nearCheckpoint', near_checkpoint, 'editedAt', ${epochMs('edited_at')}, ${timingFields('occurrences')})`
