import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../../db/database.ts'
import { type SkippedIds, isNotIn } from '../../db/sql/dueRows.ts'
import type { AlertRow } from '../../db/tables/alerts.ts'

type Setback = 'own_emergency' | 'cut_off' | 'other_emergency' | 'unanswered'

/** Why the desk can no longer count on a request, if it has not been told yet. */
function currentSetback(now: Date): RawBuilder<Setback> {
    return sql`(case
        when exists (
            select from alerts own
            where own.type = 'emergency' and own.status <> 'resolved'
                and own.org_id = alerts.org_id and own.patroller_id = request.helper_id
        ) then 'own_emergency'
        when not exists (
            select from users join tokens on user_id = users.id
            where users.id = request.helper_id and active and role = 'patroller' and expires_at > ${now}
        ) then 'cut_off'
        when exists (
            select from help_requests later
            where later.helper_id = request.helper_id and later.ended_at is null
                and (later.accepted_at, later.seq) > (request.accepted_at, request.seq)
        ) then 'other_emergency'
        when request.answer_due_at <= ${now} then 'unanswered'
    end)`
}

/** Locks the emergency, which every change to one of its requests does first. */
export function claimSetback(
    db: Db,
    now: Date,
    skipped: SkippedIds,
): Promise<(AlertRow & { requestId: string; setback: Setback }) | undefined> {
    return db
        .selectFrom('help_requests as request')
        .innerJoin('alerts', 'alerts.id', 'request.alert_id')
        .selectAll('alerts')
        .select(['request.id as requestId', currentSetback(now).as('setback')])
        .where('request.ended_at', 'is', null)
        .where(currentSetback(now), 'is not', null)
        .where(isNotIn(skipped, 'alerts.id', 'alerts.org_id'))
        .limit(1)
        .forNoKeyUpdate('alerts')
        .skipLocked()
        .executeTakeFirst()
}
