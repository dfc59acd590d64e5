import type { Closure, ClosureDates } from '@wardline/domain/plans/closures'
import type { Db } from '../db/database.ts'

const COLUMNS = ['id', 'from_date as from', 'to_date as to'] as const

export function selectClosures(db: Db, siteId: string): Promise<Closure[]> {
    return db
        .selectFrom('closures')
        .select(COLUMNS)
        .where('site_id', '=', siteId)
        .orderBy('from_date')
        .orderBy('to_date')
        .execute()
}

export function insertClosure(
    db: Db,
    siteId: string,
    { from, to }: ClosureDates,
): Promise<Closure> {
    return db
        .insertInto('closures')
        .values({ site_id: siteId, from_date: from, to_date: to })
        .returning(COLUMNS)
        .executeTakeFirstOrThrow()
}

export function deleteClosure(
    db: Db,
    siteId: string,
    closureId: string,
): Promise<Closure | undefined> {
    return db
        .deleteFrom('closures')
        .where('site_id', '=', siteId)
        .where('id', '=', closureId)
        .returning(COLUMNS)
        .executeTakeFirst()
}
