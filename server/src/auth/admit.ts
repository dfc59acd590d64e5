import type { Role } from '@wardline/domain/accounts/schemas'
import {
    type Access,
    type MemberAccess,
    ROLES_WITH_ACCESS,
} from '@wardline/domain/api/endpoint'
import { Refusal } from '../platform/httpError.ts'

/** An active user of an active organisation. */
export interface Member {
    readonly id: string
    readonly orgId: string
    readonly name: string
    readonly role: Role
}

export interface Bearer {
    readonly email: string
    readonly member: Member | null
}

export type TokenLookUp = (token: string) => Promise<Bearer | null>

function signedIn(bearer: Bearer | null): Bearer {
    if (!bearer) throw new Refusal(401, 'signInNeeded')
    return bearer
}

export function entitled(bearer: Bearer | null, access: MemberAccess): Member {
    const { member } = signedIn(bearer)
    if (!member) throw new Refusal(403, 'customersOnly')
    if (!ROLES_WITH_ACCESS[access].includes(member.role))
        throw new Refusal(403, 'notYourRole')
    return member
}

export async function admit(
    lookUp: TokenLookUp,
    token: string | undefined,
    access: Access,
): Promise<Bearer | Member | null> {
    if (access === 'public') return null
    const bearer = token === undefined ? null : await lookUp(token)
    return access === 'signedIn' ? signedIn(bearer) : entitled(bearer, access)
}
