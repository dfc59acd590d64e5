import type { User } from '@wardline/domain/accounts/schemas'
import type {
    Colleague,
    ProfileChange,
} from '@wardline/domain/accounts/usersApi'
import type { Member } from '../auth/admit.ts'
import { announce } from '../live/announce.ts'
import type { Db } from '../db/database.ts'
import { orNotFound, Refusal } from '../platform/httpError.ts'
import {
    holdActiveUserId,
    insertUser,
    markJoined,
    selectColleagues,
    selectDeskStaff,
    selectUser,
    selectUsersAmong,
    updateUser,
} from './queries.ts'

export type Newcomer = Pick<User, 'email' | 'displayName' | 'role'> &
    Partial<Pick<User, 'phone' | 'language'>>

export function createUser(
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

export function userById(db: Db, id: string): Promise<User> {
    return selectUser(db, id)
}

export function listColleagues(db: Db, orgId: string): Promise<Colleague[]> {
    return selectColleagues(db, orgId)
}

export async function reachableColleague(
    db: Db,
    orgId: string,
    id: string,
): Promise<Colleague> {
    const [colleague] = await selectColleagues(db, orgId, { id })
    return orNotFound(colleague)
}

/** The active operators and admins. A suspended organisation has none. */
export function deskStaff(db: Db, orgId: string): Promise<User[]> {
    return selectDeskStaff(db, orgId)
}

/** Refuses unless each id is an active patroller of this organisation. A stranger's id is a 404. */
export async function requirePatrollers(
    db: Db,
    orgId: string,
    ids: readonly string[],
): Promise<void> {
    if (ids.length === 0) return
    const users = await selectUsersAmong(db, orgId, ids)
    if (users.length < new Set(ids).size) throw new Refusal(404, 'notFound')
    for (const { displayName: name, role, active } of users) {
        if (!active) throw new Refusal(409, 'userDeactivated', { name })
        if (role !== 'patroller')
            throw new Refusal(409, 'walksNoRounds', { name })
    }
}

/** Whose account an address opens. Until the transaction ends, that account cannot be deactivated. */
export function holderOfAddress(db: Db, email: string): Promise<string | null> {
    return holdActiveUserId(db, email)
}

export function noteSignIn(db: Db, id: string, now: number): Promise<void> {
    return markJoined(db, id, new Date(now))
}

export function announceAccountChange(
    db: Db,
    orgId: string,
    userId: string,
): Promise<void> {
    return announce(
        db,
        { orgId, desks: false, userIds: [userId] },
        { type: 'account.changed' },
    )
}

export function changeProfile(
    pool: Db,
    member: Member,
    { displayName, pushEnabled, ...rest }: ProfileChange,
): Promise<User> {
    return pool.transaction().execute(async (db) => {
        await updateUser(db, member.id, {
            ...rest,
            display_name: displayName,
            push_enabled: pushEnabled,
        })
        await announceAccountChange(db, member.orgId, member.id)
        return selectUser(db, member.id)
    })
}
