import { INACTIVITY_MINUTES } from '@wardline/domain/welfare/rules'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { type SkippedIds, isNotIn } from '../db/sql/dueRows.ts'
import { hasBeenUpFor, uptimeSince } from '../db/sql/uptime.ts'
import type { CheckRow, NewCheck } from '../db/tables/welfare.ts'
import { type CheckQuery, openChecks } from './queries.ts'

const MAX_INACTIVE_AT_ONCE = 100
/** After an outage, a phone that holds an answer gets this long to deliver it. */
const DELIVERY_TIME = 10 * SECOND

function hasLiveEmergency(table: string, column: string): RawBuilder<boolean> {
    return sql`exists (
        select from alerts
        where type = 'emergency' and status <> 'resolved'
            and (org_id, patroller_id) = (${sql.id(table, 'org_id')}, ${sql.id(table, column)})
    )`
}

/**
 * Picks patrollers with no sign of life, and marks them as checked, which starts their time again. One in an
 * emergency is marked but not returned. Time counts only while the service was up.
 */
export async function claimInactive(db: Db, now: Date): Promise<NewCheck[]> {
    const since = sql`greatest(active_at, checked_at)`
    const { rows } = await sql<NewCheck>`
        with inactive as (
            select round_id, user_id, org_id, inactivity_min
            from live_positions join organisations on organisations.id = org_id
            where ${since} <= ${new Date(now.getTime() - INACTIVITY_MINUTES.min * MINUTE)}
                and case when active and ${since} + inactivity_min * interval '1 minute' <= ${now}
                    then ${uptimeSince(since, now)} >= inactivity_min * interval '1 minute' end
            limit ${MAX_INACTIVE_AT_ONCE} for no key update of live_positions skip locked
        ), checked as (
            update live_positions set checked_at = ${now}
            where (round_id, user_id) in (select round_id, user_id from inactive)
        )
        select inactive.org_id, round_id, user_id as patroller_id, display_name as patroller_name,
            'inactivity' as reason, inactivity_min as minutes, ${now}::timestamptz as ask_at
        from inactive join users on users.id = user_id
        where users.active and role = 'patroller' and not ${hasLiveEmergency('inactive', 'user_id')}
    `.execute(db)
    return rows
}

function claim(
    checks: CheckQuery,
    skipped: SkippedIds,
): Promise<CheckRow | undefined> {
    return checks
        .where(isNotIn(skipped, 'welfare_checks.id', 'org_id'))
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst()
}

export function claimUnanswered(
    db: Db,
    now: Date,
    skipped: SkippedIds,
): Promise<CheckRow | undefined> {
    const shortlyBefore = sql`(due_at - ${2 * DELIVERY_TIME}::int * interval '1 millisecond')`
    return claim(
        openChecks(db)
            .where('due_at', '<=', now)
            .where(hasBeenUpFor(DELIVERY_TIME, shortlyBefore, now))
            .orderBy('due_at'),
        skipped,
    )
}

/** Work that was done offline has arrived, and shows that there was no reason to ask. */
function isDisproved(now: Date): RawBuilder<boolean> {
    const asked = sql`coalesce(shown_at, ${now})`
    return sql`reason = 'inactivity' and coalesce(
        (select active_at > ${asked} - minutes * interval '1 minute' and active_at <= ${asked} from live_positions live
            where (live.round_id, live.user_id) = (welfare_checks.round_id, patroller_id)),
        (select submitted_at is not null and rounds.ended_at <= ${asked} from rounds where rounds.id = round_id)
    )`
}

/** A timer is never withdrawn: it rings the desk whatever else has happened. */
export function claimNeedless(
    db: Db,
    now: Date,
    skipped: SkippedIds,
): Promise<CheckRow | undefined> {
    return claim(
        openChecks(db)
            .where('reason', '<>', 'timer')
            .where((eb) =>
                eb.or([
                    hasLiveEmergency('welfare_checks', 'patroller_id'),
                    isDisproved(now),
                ]),
            ),
        skipped,
    )
}

export function claimUnconfirmed(
    db: Db,
    askedBefore: Date,
    skipped: SkippedIds,
): Promise<CheckRow | undefined> {
    return claim(
        openChecks(db)
            .where('due_at', 'is', null)
            .where('ask_at', '<=', askedBefore),
        skipped,
    )
}
