import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { isDueInQueue } from '../db/sql/dueRows.ts'
import type { Mail } from '../platform/mailer.ts'

export interface QueuedMail {
    readonly id: number
    readonly mail: Mail
    readonly attempts: number
}

export async function insertMail(
    db: Db,
    mails: readonly Mail[],
    dueAt: Date,
    userId?: string,
): Promise<void> {
    await db
        .insertInto('mail_queue')
        .values(mails.map((mail) => ({ mail, due_at: dueAt, user_id: userId })))
        .execute()
}

export function claimDueMail(
    db: Db,
    now: Date,
    until: Date,
    limit: number,
): Promise<QueuedMail[]> {
    return db
        .updateTable('mail_queue')
        .set({ due_at: until })
        .where(isDueInQueue('mail_queue', now, limit))
        .returning(['id', 'mail', 'attempts'])
        .execute()
}

export async function deleteMail(db: Db, id: number): Promise<void> {
    await db.deleteFrom('mail_queue').where('id', '=', id).execute()
}

/** Deletes a user's mail that has failed, or that is for an address other than these. */
export async function deleteReplacedMail(
    db: Db,
    userId: string,
    addresses: readonly string[],
): Promise<void> {
    await db
        .deleteFrom('mail_queue')
        .where('user_id', '=', userId)
        .where(
            sql<boolean>`(attempts > 0 or mail ->> 'to' <> all(${addresses}))`,
        )
        .execute()
}

export async function recordFailedAttempt(
    db: Db,
    { id, attempts }: QueuedMail,
    dueAt: Date | null,
): Promise<void> {
    await db
        .updateTable('mail_queue')
        .set({ due_at: dueAt, attempts: attempts + 1 })
        .where('id', '=', id)
        .execute()
}
