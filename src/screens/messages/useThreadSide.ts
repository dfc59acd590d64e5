import { useMembership } from '../../context/useMembership'

/** A thread has two sides, and operators and admins share one. */
export type Side = 'patroller' | 'desk'

export function useThreadSide(): Side {
    return useMembership().user.role === 'patroller' ? 'patroller' : 'desk'
}
