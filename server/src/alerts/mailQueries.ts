import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { isDueInQueue } from '../db/sql/dueRows.ts'
import type { AlertMailTopic, QueuedAlertMail } from '../db/tables/alerts.ts'

/** The new row has a new id, so an attempt that is under way cannot update or delete it. */
export async function replaceAlertMail(
    db: Db,
    { kind, org_id, alert_ids }: AlertMailTopic,
    dueAt: Date,
): Promise<void> {
    await sql`
        with replaced as (delete from alert_mail_queue where kind = ${kind} and alert_ids = ${alert_ids})
        insert into alert_mail_queue (kind, org_id, alert_ids, due_at)
        values (${kind}, ${org_id}, ${alert_ids}, ${dueAt})
    `.execute(db)
}

export function claimDueAlertMail(
    db: Db,
    now: Date,
    until: Date,
    limit: number,
): Promise<QueuedAlertMail[]> {
    return db
        .updateTable('alert_mail_queue')
        .set({ due_at: until })
        .where(isDueInQueue('alert_mail_queue', now, limit))
        .returningAll()
        .execute()
}

export async function updateAlertMail(
    db: Db,
    id: number,
    change: Pick<QueuedAlertMail, 'due_at' | 'attempts' | 'done_with'>,
): Promise<void> {
    await db
        .updateTable('alert_mail_queue')
        .set(change)
        .where('id', '=', id)
        .execute()
}

export async function deleteAlertMail(db: Db, id: number): Promise<void> {
    await db.deleteFrom('alert_mail_queue').where('id', '=', id).execute()
}

export function selectLastMailEntry(
    db: Db,
    alertId: string,
): Promise<{ text: string | null } | undefined> {
    return db
        .selectFrom('alert_entries')
        .select('text')
        .where('alert_id', '=', alertId)
        .where('kind', 'in', ['mailed', 'supervisor_mailed', 'mail_failed'])
        .orderBy('seq', 'desc')
        .limit(1)
        .executeTakeFirst()
}

/** Raises the alert's version, so that desks read its timeline again. Whoever holds its lock is about to do the same. */
export async function touchAlertUnlessLocked(
    db: Db,
    alertId: string,
): Promise<void> {
    await sql`
        update alerts set id = id
        where id = (select id from alerts where id = ${alertId} for no key update skip locked)
    `.execute(db)
}
