import type { Membership } from '@wardline/domain/accounts/schemas'
import { createContext, use } from 'react'

export const MembershipContext = createContext<Membership | null>(null)

/** The signed-in user and their organisation, on any screen behind a role's layout. */
export function useMembership(): Membership {
    const membership = use(MembershipContext)
    if (!membership)
        throw new Error("This screen belongs behind a role's layout.")
    return membership
}
