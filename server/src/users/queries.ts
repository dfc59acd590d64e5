import type { User } from '@wardline/domain/accounts/schemas'
import type { Insertable } from 'kysely'
import type { AccountTables } from '../auth/tables.ts'
import type { Db } from '../platform/database.ts'

const columns = [
    'id',
    'email',
    'display_name as displayName',
    'phone',
    'role',
    'active',
    'push_enabled as pushEnabled',
    'language',
] as const

export function insertUser(
    db: Db,
    row: Insertable<AccountTables['users']>,
): Promise<User> {
    return db
        .insertInto('users')
        .values(row)
        .returning(columns)
        .executeTakeFirstOrThrow()
}
