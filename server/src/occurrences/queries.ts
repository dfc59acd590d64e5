import type { Insertable, Updateable } from 'kysely'
import type { Db } from '../db/database.ts'
import type { Tables } from '../db/tables.ts'

type OccurrenceTable = Tables['occurrences']

/** False where an occurrence with this id is stored already. */
export async function insertOccurrence(
    db: Db,
    occurrence: Insertable<OccurrenceTable>,
): Promise<boolean> {
    const row = await db
        .insertInto('occurrences')
        .values(occurrence)
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst()
    return row !== undefined
}

export function selectOwnOccurrence(
    db: Db,
    filter: Pick<OccurrenceTable, 'id' | 'round_id' | 'user_id'>,
): Promise<OccurrenceTable | undefined> {
    return db
        .selectFrom('occurrences')
        .selectAll()
        .where((eb) => eb.and(filter))
        .executeTakeFirst()
}

export async function updateOccurrence(
    db: Db,
    id: string,
    change: Updateable<OccurrenceTable>,
): Promise<void> {
    await db
        .updateTable('occurrences')
        .set(change)
        .where('id', '=', id)
        .execute()
}
