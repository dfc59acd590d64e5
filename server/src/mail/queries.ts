import type { Db } from '../platform/database.ts'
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
): Promise<void> {
    await db
        .insertInto('mail_queue')
        .values(mails.map((mail) => ({ mail, due_at: dueAt })))
        .execute()
}

/** Takes due mail by putting it off, so that it falls due again if this process dies while sending. */
export function claimDueMail(
    db: Db,
    now: Date,
    until: Date,
    most: number,
): Promise<QueuedMail[]> {
    return db
        .with('due', (query) =>
            query
                .selectFrom('mail_queue')
                .select('id')
                .where('due_at', '<=', now)
                .orderBy('due_at')
                .limit(most)
                .forUpdate()
                .skipLocked(),
        )
        .updateTable('mail_queue')
        .set({ due_at: until })
        .where('id', 'in', (query) => query.selectFrom('due').select('due.id'))
        .returning(['id', 'mail', 'attempts'])
        .execute()
}

export async function deleteMail(db: Db, id: number): Promise<void> {
    await db.deleteFrom('mail_queue').where('id', '=', id).execute()
}

export async function postponeMail(
    db: Db,
    { id, attempts }: QueuedMail,
    dueAt: Date,
): Promise<void> {
    await db
        .updateTable('mail_queue')
        .set({ due_at: dueAt, attempts: attempts + 1 })
        .where('id', '=', id)
        .execute()
}
