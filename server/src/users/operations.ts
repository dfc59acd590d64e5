import type { User } from '@wardline/domain/accounts/schemas'
import type { Db } from '../platform/database.ts'
import { insertUser } from './queries.ts'

export type Newcomer = Pick<User, 'email' | 'displayName' | 'role'> &
    Partial<Pick<User, 'phone' | 'language'>>

export function enrolUser(
    db: Db,
    orgId: string,
    { displayName, ...rest }: Newcomer,
    now: number,
): Promise<User> {
    return insertUser(db, {
        ...rest,
        org_id: orgId,
        display_name: displayName,
        created_at: new Date(now),
    })
}
