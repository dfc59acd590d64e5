import { type Expression, type RawBuilder, sql } from 'kysely'

export function anyActivePatroller(
    userIds: Expression<unknown>,
): RawBuilder<boolean> {
    return sql<boolean>`exists (
        select from users where users.id = any(${userIds}) and users.active and users.role = 'patroller'
    )`
}
