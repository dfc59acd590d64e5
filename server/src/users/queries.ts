import type { User } from '@wardline/domain/accounts/schemas'
import type { Colleague } from '@wardline/domain/accounts/usersApi'
import { ROLES_WITH_ACCESS } from '@wardline/domain/api/endpoint'
import { type Insertable, sql, type Updateable } from 'kysely'
import type { Db } from '../db/database.ts'
import { isOrganisationActive } from '../db/sql/organisations.ts'
import type { Tables } from '../db/tables.ts'

export type UserFilter = Partial<Pick<User, 'id' | 'email' | 'role' | 'active'>>

export const ONE_ACTIVE_ACCOUNT = 'users_one_active_account'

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
const withDates = [...columns, 'created_at', 'joined_at'] as const

const invitationMail = sql<Colleague['invitationMail']>`(
    select case when due_at is null then 'rejected' when attempts > 0 then 'retrying' else 'queued' end
    from mail_queue where user_id = users.id order by id desc limit 1
)`.as('invitationMail')

function toColleague({
    created_at,
    joined_at,
    ...user
}: Omit<Colleague, 'invitedAt' | 'joinedAt'> & {
    created_at: Date
    joined_at: Date | null
}): Colleague {
    return {
        ...user,
        invitedAt: created_at.getTime(),
        joinedAt: joined_at?.getTime() ?? null,
    }
}

export function insertUser(
    db: Db,
    row: Insertable<Tables['users']>,
): Promise<User> {
    return db
        .insertInto('users')
        .values(row)
        .returning(columns)
        .executeTakeFirstOrThrow()
}

export function selectUser(db: Db, id: string): Promise<User> {
    return db
        .selectFrom('users')
        .select(columns)
        .where('id', '=', id)
        .executeTakeFirstOrThrow()
}

export async function selectColleagues(
    db: Db,
    orgId: string,
    filter: UserFilter = {},
): Promise<Colleague[]> {
    const rows = await db
        .selectFrom('users')
        .select([...withDates, invitationMail])
        .where((where) => where.and({ ...filter, org_id: orgId }))
        .orderBy((by) => by.fn('lower', ['display_name']))
        .orderBy('email')
        .execute()
    return rows.map(toColleague)
}

export function selectDeskStaff(db: Db, orgId: string): Promise<User[]> {
    return db
        .selectFrom('users')
        .select(columns)
        .where('org_id', '=', orgId)
        .where('active', '=', true)
        .where('role', 'in', ROLES_WITH_ACCESS.desk)
        .where(isOrganisationActive('org_id'))
        .orderBy('email')
        .execute()
}

export function selectUsersByIds(
    db: Db,
    orgId: string,
    ids: readonly string[],
): Promise<User[]> {
    return db
        .selectFrom('users')
        .select(columns)
        .where('org_id', '=', orgId)
        .where('id', 'in', ids)
        .execute()
}

export async function lockActiveUserId(
    db: Db,
    email: string,
): Promise<string | null> {
    const row = await db
        .selectFrom('users')
        .select('id')
        .where('email', '=', email)
        .where('active', '=', true)
        .forNoKeyUpdate()
        .executeTakeFirst()
    return row?.id ?? null
}

export async function updateUser(
    db: Db,
    id: string,
    change: Updateable<Tables['users']>,
): Promise<void> {
    if (Object.values<unknown>(change).every((value) => value === undefined))
        return
    await db.updateTable('users').set(change).where('id', '=', id).execute()
}
