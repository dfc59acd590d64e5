import type { User } from '@wardline/domain/accounts/schemas'
import type {
    Colleague,
    ProfileChange,
} from '@wardline/domain/accounts/usersApi'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import { withStaffLock } from '../organisations/operations.ts'
import { applyEdit } from '../platform/applyEdit.ts'
import { publish } from '../platform/events.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { withCheckedNumber } from '../platform/phoneNumbers.ts'
import {
    insertUser,
    lockActiveUserId,
    selectColleagues,
    selectDeskStaff,
    selectUser,
    selectUsersByIds,
    updateUser,
    type UserFilter,
} from './queries.ts'

export type NewUser = Pick<User, 'email' | 'displayName' | 'role'> &
    Partial<Pick<User, 'phone' | 'language'>>

export function createUser(
    db: Db,
    orgId: string,
    { displayName, ...rest }: NewUser,
    now: number,
): Promise<User> {
    return insertUser(db, {
        ...withCheckedNumber(rest, 'phone'),
        org_id: orgId,
        display_name: displayName,
        created_at: new Date(now),
    })
}

export function getUser(db: Db, id: string): Promise<User> {
    return selectUser(db, id)
}

export function listColleagues(
    db: Db,
    orgId: string,
    filter?: UserFilter,
): Promise<Colleague[]> {
    return selectColleagues(db, orgId, filter)
}

export async function getColleague(
    db: Db,
    orgId: string,
    id: string,
): Promise<Colleague> {
    const [colleague] = await selectColleagues(db, orgId, { id })
    return orNotFound(colleague)
}

/** The active operators and admins. A suspended organisation has none. */
export function listDeskStaff(db: Db, orgId: string): Promise<User[]> {
    return selectDeskStaff(db, orgId)
}

/** Refuses unless each id is an active patroller of this organisation. A stranger's id is a 404. */
export async function requirePatrollers(
    db: Db,
    orgId: string,
    ids: readonly string[],
): Promise<void> {
    if (ids.length === 0) return
    const users = await selectUsersByIds(db, orgId, ids)
    if (users.length < new Set(ids).size) throw new HttpError(404, 'notFound')
    for (const { displayName: name, role, active } of users) {
        if (!active) throw new HttpError(409, 'userDeactivated', { name })
        if (role !== 'patroller')
            throw new HttpError(409, 'walksNoRounds', { name })
    }
}

export async function getActivePatroller(
    db: Db,
    { orgId }: Member,
    id: string,
): Promise<Member> {
    await requirePatrollers(db, orgId, [id])
    const { displayName: name, role } = await selectUser(db, id)
    return { id, orgId, name, role }
}

/** The id of the active user with this address. Until the transaction ends, they cannot be deactivated. */
export function lockUserByEmail(db: Db, email: string): Promise<string | null> {
    return lockActiveUserId(db, email)
}

export function publishAccountChange(
    db: Db,
    orgId: string,
    userId: string,
): Promise<void> {
    return publish(
        db,
        { orgId, desks: false, userIds: [userId] },
        { type: 'account.changed' },
    )
}

/** Whatever is undefined stays as it is. */
export function changeUser(
    db: Db,
    id: string,
    { displayName, pushEnabled, ...rest }: Partial<Omit<User, 'id'>>,
): Promise<void> {
    return updateUser(db, id, {
        ...rest,
        display_name: displayName,
        push_enabled: pushEnabled,
    })
}

/** What their phone captured before now is still accepted as a patroller's. */
export function recordPatrollerUntil(
    db: Db,
    id: string,
    now: number,
): Promise<void> {
    return updateUser(db, id, { patroller_until: new Date(now) })
}

export function changeProfile(
    pool: Db,
    member: Member,
    change: ProfileChange,
): Promise<User> {
    return withStaffLock(pool, member.orgId, async (db) => {
        const { id, ...changed } = applyEdit(
            await selectUser(db, member.id),
            withCheckedNumber(change, 'phone'),
        )
        await changeUser(db, id, changed)
        await publishAccountChange(db, member.orgId, id)
        return { id, ...changed }
    })
}
