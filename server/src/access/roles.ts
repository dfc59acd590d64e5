import {
    type Access,
    type MemberAccess,
    ROLES_WITH_ACCESS,
} from '@wardline/domain/api/endpoint'
import type { Identity } from '../db/tables/tokens.ts'
import type { Member } from '../db/tables/users.ts'
import { HttpError } from '../platform/httpError.ts'

export type TokenLookup = (token: string) => Promise<Identity | null>

export function hasDeskRole({ role }: Member): boolean {
    return ROLES_WITH_ACCESS.desk.includes(role)
}

function requireSignedIn(identity: Identity | null): Identity {
    if (!identity) throw new HttpError(401, 'signInNeeded')
    return identity
}

function requireRole(member: Member, access: MemberAccess): Member {
    if (!ROLES_WITH_ACCESS[access].includes(member.role))
        throw new HttpError(403, 'notYourRole')
    return member
}

export function requireAccess(
    identity: Identity | null,
    access: MemberAccess,
): Member {
    const { member } = requireSignedIn(identity)
    if (!member) throw new HttpError(403, 'customersOnly')
    // For a former patroller, `requireRoleAt` decides once the body has been read.
    return access === 'patrolWork' && member.patrollerUntil
        ? member
        : requireRole(member, access)
}

/** The member in the role that they held at that moment. */
export function requireRoleAt(
    member: Member,
    access: MemberAccess,
    at: number,
): Member {
    const role = at < (member.patrollerUntil ?? 0) ? 'patroller' : member.role
    return requireRole({ ...member, role }, access)
}

export async function authorise(
    lookup: TokenLookup,
    token: string | undefined,
    access: Access,
): Promise<Identity | Member | null> {
    if (access === 'public') return null
    const identity = token === undefined ? null : await lookup(token)
    return access === 'signedIn'
        ? requireSignedIn(identity)
        : requireAccess(identity, access)
}
