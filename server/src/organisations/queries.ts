import type { Organisation } from '@wardline/domain/accounts/schemas'
import { type Insertable, sql, type Updateable } from 'kysely'
import type { Db } from '../db/database.ts'
import type { Tables } from '../db/tables.ts'
import type { Customer } from '../db/tables/organisations.ts'

const columns = [
    'id',
    'name',
    'supervisor',
    'emergency_number as emergencyNumber',
    'lost_contact_min as lostContactMin',
    'inactivity_min as inactivityMin',
] as const

export function insertOrganisation(
    db: Db,
    row: Insertable<Tables['organisations']>,
): Promise<Organisation> {
    return db
        .insertInto('organisations')
        .values(row)
        .returning(columns)
        .executeTakeFirstOrThrow()
}

export function selectOrganisation(db: Db, id: string): Promise<Organisation> {
    return db
        .selectFrom('organisations')
        .select(columns)
        .where('id', '=', id)
        .executeTakeFirstOrThrow()
}

// FOR UPDATE would also hold up every insert that refers to the organisation, an SOS included.
export function lockOrganisation(db: Db, id: string): Promise<Organisation> {
    return db
        .selectFrom('organisations')
        .select(columns)
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow()
}

export function updateOrganisation(
    db: Db,
    id: string,
    change: Updateable<Tables['organisations']>,
): Promise<Organisation> {
    return db
        .updateTable('organisations')
        .set(change)
        .where('id', '=', id)
        .returning(columns)
        .executeTakeFirstOrThrow()
}

export function selectCustomers(db: Db): Promise<Customer[]> {
    const staff = sql`from users where org_id = organisations.id and users.active`
    return db
        .selectFrom('organisations')
        .select([
            ...columns,
            'active',
            sql<number>`(select count(*) ${staff})`.as('people'),
            sql<
                string[]
            >`array(select email ${staff} and role = 'admin' order by email)`.as(
                'admins',
            ),
        ])
        .orderBy('name')
        .orderBy('created_at')
        .execute()
}
