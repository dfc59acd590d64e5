import type { Membership } from '@wardline/domain/accounts/schemas'
import { createContext, use } from 'react'
import type { Session } from '../services/session'

export const MembershipContext = createContext<Membership | null>(null)

/** The signed-in user and their organisation, on any screen behind a role's layout. */
export function useMembership(): Membership {
    const membership = use(MembershipContext)
    if (!membership)
        throw new Error("This screen belongs behind a role's layout.")
    return membership
}

/** Reads it from the server. With no connection, it is the one that is known. */
export async function readMembership(
    session: Session,
): Promise<Membership | undefined> {
    await session.refresh()
    return session.store.getState().account?.membership ?? undefined
}
