import { type Expression, type RawBuilder, sql } from 'kysely'
import type { Db } from '../platform/database.ts'

/** Makes this process's rows exactly these, and clears away what dead processes left long ago. */
export async function replacePresence(
    db: Db,
    processId: string,
    orgIds: readonly string[],
    now: Date,
): Promise<void> {
    await sql`
        with gone as (
            delete from desk_presence
            where case when process_id = ${processId} then org_id <> all(${orgIds})
                else seen_at < ${now}::timestamptz - interval '1 day' end
        )
        insert into desk_presence (org_id, process_id, seen_at)
        select unnest(${orgIds}::uuid[]), ${processId}, ${now}
        on conflict (org_id, process_id) do update set seen_at = excluded.seen_at
    `.execute(db)
}

export interface PresenceQuestion {
    readonly orgId: string | Expression<unknown>
    /** The process that asks. It is plainly alive, so its own rows hold whatever the clock has done. */
    readonly processId: string | Expression<unknown>
    readonly now: Date | Expression<unknown>
}

export function presenceWithin(
    life: number,
    { orgId, processId, now }: PresenceQuestion,
): RawBuilder<boolean> {
    return sql`exists (
        select from desk_presence
        where desk_presence.org_id = ${orgId} and (
            process_id = ${processId}
            or seen_at > ${now}::timestamptz - ${sql.lit(life)} * interval '1 millisecond'
        )
    )`
}
