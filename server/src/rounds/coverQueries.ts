import type { Named } from '@wardline/domain/api/fields'
import type { Cover, CoverDraft } from '@wardline/domain/rounds/cover'
import { DAY } from '@wardline/domain/time/units'
import { toSiteTime } from '@wardline/domain/time/zones'
import type { Db } from '../db/database.ts'
import { userJson } from '../db/sql/json.ts'

/** Every cover that can still be in force in some time zone, earliest first. */
export function selectCovers(
    db: Db,
    orgId: string,
    now: number,
): Promise<Cover[]> {
    return db
        .selectFrom('covers')
        .select([
            'id',
            'from_time as from',
            'to_time as to',
            userJson('absent_id').$castTo<Named>().as('absent'),
            userJson('replacement_id').$castTo<Named>().as('replacement'),
        ])
        .where('org_id', '=', orgId)
        .where('to_time', '>', toSiteTime('UTC', now - DAY))
        .orderBy('from_time')
        .orderBy('id')
        .execute()
}

export function insertCover(
    db: Db,
    orgId: string,
    { absentId, replacementId, from, to }: CoverDraft,
): Promise<{ id: string }> {
    return db
        .insertInto('covers')
        .values({
            org_id: orgId,
            absent_id: absentId,
            replacement_id: replacementId,
            from_time: from,
            to_time: to,
        })
        .returning('id')
        .executeTakeFirstOrThrow()
}

export async function deleteCover(db: Db, coverId: string): Promise<void> {
    await db.deleteFrom('covers').where('id', '=', coverId).execute()
}
