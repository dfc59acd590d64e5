import type { Organisation } from '@wardline/domain/accounts/schemas'
import type { Insertable } from 'kysely'
import type { AccountTables } from '../auth/tables.ts'
import type { Db } from '../platform/database.ts'

const columns = [
    'id',
    'name',
    'emergency_number as emergencyNumber',
    'lost_contact_min as lostContactMin',
] as const

export function insertOrganisation(
    db: Db,
    row: Insertable<AccountTables['organisations']>,
): Promise<Organisation> {
    return db
        .insertInto('organisations')
        .values(row)
        .returning(columns)
        .executeTakeFirstOrThrow()
}
