import { type RawBuilder, sql } from 'kysely'
import type { Member } from '../auth/admit.ts'
import type { Db } from '../db/database.ts'
import type { ThreadRef } from './access.ts'

/** The condition on `messages` that every read needs. The desk has its organisation's, and a patroller those they wrote or were sent. */
export function isMessageAccessible({
    id,
    orgId,
    role,
}: Member): RawBuilder<boolean> {
    const inOrganisation = sql<boolean>`messages.org_id = ${orgId}`
    if (role !== 'patroller') return inOrganisation
    return sql`${inOrganisation} and exists (select from message_readers where message_id = messages.id and user_id = ${id})`
}

export function isMessageVisible(member: Member): RawBuilder<boolean> {
    return sql`messages.deleted_at is null and ${isMessageAccessible(member)}`
}

/** The thread, where it shows the member such a message. */
export function selectThreadWithMessage(
    db: Db,
    member: Member,
    filter: { thread_id: string; photo_id?: string },
): Promise<ThreadRef | undefined> {
    return db
        .selectFrom('messages')
        .innerJoin('threads', 'threads.id', 'thread_id')
        .select(['threads.id', 'round_id as roundId'])
        .where('threads.org_id', '=', member.orgId)
        .where((eb) => eb.and(filter))
        .where(isMessageVisible(member))
        .limit(1)
        .executeTakeFirst()
}

export function selectThreadByPress(
    db: Db,
    member: Member,
    pressId: string,
): Promise<ThreadRef | undefined> {
    return db
        .selectFrom('sos_presses')
        .innerJoin('alerts', 'alerts.id', 'alert_id')
        .select(({ fn }) => [
            fn.coalesce('round_id', 'alerts.id').as('id'),
            'round_id as roundId',
        ])
        .where('sos_presses.id', '=', pressId)
        .where('org_id', '=', member.orgId)
        .$if(member.role === 'patroller', (query) =>
            query.where('patroller_id', '=', member.id),
        )
        .executeTakeFirst()
}
