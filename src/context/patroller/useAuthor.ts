import type { Named } from '@wardline/domain/api/fields'
import { useMembership } from '../useMembership'

/** The signed-in user, as a record names them. */
export function useAuthor(): Named {
    const { id, displayName } = useMembership().user
    return { id, name: displayName }
}
