import {
    MIN_MAIL_INTERVAL,
    SERIOUS_TYPES,
} from '@wardline/domain/alerts/escalation'
import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { isNotIn } from '../db/sql/dueRows.ts'
import { hasConnectedDesk, type SweepParams } from './escalationQueries.ts'

// Literals, so that the partial index is used.
const awaitsDigest = sql<boolean>`type <> 'emergency' and status = 'open' and mail_due_at is not null`

/**
 * An alert that makes its organisation's digest due. The organisation is locked before the row, so that two processes
 * cannot each take some of its alerts.
 */
export function claimDueDigest(
    db: Db,
    sweep: SweepParams,
): Promise<{ id: string; org_id: string } | undefined> {
    const wasJustMailed = sql`exists (
        select from alerts mailed
        where mailed.org_id = alerts.org_id and mailed.type = 'high_occurrence' and mailed.status = 'open'
            and mailed.mailed_at > ${new Date(sweep.now.getTime() - MIN_MAIL_INTERVAL)})`
    return db
        .selectFrom('alerts')
        .select(['id', 'org_id'])
        .where(awaitsDigest)
        .where(isNotIn(sweep.skipped, 'id'))
        .where(
            sql<boolean>`case when mail_due_at <= ${sweep.now}
                or (type = 'high_occurrence' and ${awaitsDigest} and not ${hasConnectedDesk(sweep)} and not ${wasJustMailed})
                then pg_try_advisory_xact_lock(hashtext('digest'), hashtext(org_id::text)) end`,
        )
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst()
}

/** Marks all of the organisation's alerts that wait for a digest, due or not. One that is locked waits for the next. */
export async function markDigested(
    db: Db,
    orgId: string,
    now: Date,
): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
        update alerts set mail_due_at = null, mailed_at = ${now}
        where id = any(array(
            select id from alerts where org_id = ${orgId} and ${awaitsDigest} for no key update skip locked))
        returning id
    `.execute(db)
    return rows.map(({ id }) => id)
}

/** The most serious first, and then the longest waiting. */
export async function selectStillOpen(
    db: Db,
    alertIds: readonly string[],
): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
        select id from alerts where id = any(${alertIds}::uuid[]) and status = 'open'
        order by array_position(${SERIOUS_TYPES}::text[], type), seq
    `.execute(db)
    return rows.map(({ id }) => id)
}
