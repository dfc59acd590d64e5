import { type Expression, type RawBuilder, sql } from 'kysely'
import type { Member } from '../tables/users.ts'

/** The rounds that a patroller claimed or is assigned, and any issued to their phone, since they may have walked it offline. */
export function isRoundAccessible(
    userId: string | Expression<string>,
): RawBuilder<boolean> {
    return sql`(rounds.patroller_id = ${userId} or ${userId} = any(rounds.assignee_ids)
        or exists (select from issued_rounds issued where issued.round_id = rounds.id and issued.user_id = ${userId}))`
}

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
