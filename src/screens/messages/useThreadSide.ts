import { useMembership } from '../../context/useMembership'

/** A thread has two sides, and operators and admins share one. */
export type ThreadSide = 'patroller' | 'desk'

export function useThreadSide(): ThreadSide {
    return useMembership().user.role === 'patroller' ? 'patroller' : 'desk'
}
