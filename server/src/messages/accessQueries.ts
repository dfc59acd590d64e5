import { type Expression, type RawBuilder, sql } from 'kysely'
import type { Member } from '../auth/admit.ts'
import type { Db } from '../platform/database.ts'
import { staffedBy } from '../rounds/fragments.ts'

export interface PressedEmergency {
    readonly id: string
    readonly round_id: string | null
    readonly patroller_id: string | null
}

/** The emergency that a press belongs to. */
export function selectPressedEmergency(
    db: Db,
    orgId: string,
    pressId: string,
): Promise<PressedEmergency | undefined> {
    return db
        .selectFrom('sos_presses')
        .innerJoin('alerts', 'alerts.id', 'alert_id')
        .select(['alerts.id', 'round_id', 'patroller_id'])
        .where('sos_presses.id', '=', pressId)
        .where('org_id', '=', orgId)
        .executeTakeFirst()
}

/** Someone who was taken off a round reads only their own messages, and the desk's during their emergency on it. */
function shownToPatroller(
    userId: string | Expression<string>,
): RawBuilder<boolean> {
    return sql`(messages.sender_id = ${userId}
        or coalesce((select ${staffedBy(userId)} is true from rounds where rounds.id = messages.thread_id), true)
        or messages.from_desk and exists (
            select from alerts
            where alerts.round_id = messages.thread_id and alerts.type = 'emergency' and alerts.patroller_id = ${userId}
                and messages.received_at between alerts.received_at and coalesce(alerts.resolved_at, 'infinity')))`
}

/** A condition on the messages of a thread that the member reaches. */
export function shownTo({ id, role }: Member): RawBuilder<boolean> {
    return role === 'patroller' ? shownToPatroller(id) : sql`true`
}

/** Those of the patrollers who may read the message. */
export async function selectReaders(
    db: Db,
    messageId: string,
    userIds: readonly string[],
): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
        select reader.id from messages, unnest(${userIds}::uuid[]) as reader (id)
        where messages.id = ${messageId} and ${shownToPatroller(sql.ref('reader.id'))}
    `.execute(db)
    return rows.map(({ id }) => id)
}

export async function wasSentPhoto(
    db: Db,
    member: Member,
    threadId: string,
    photoId: string,
): Promise<boolean> {
    const row = await db
        .selectFrom('messages')
        .select('id')
        .where((eb) => eb.and({ thread_id: threadId, photo_id: photoId }))
        .where(shownTo(member))
        .executeTakeFirst()
    return row !== undefined
}
