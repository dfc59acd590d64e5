import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { type Colleague, usersApi } from '@wardline/domain/accounts/usersApi'
import { SECOND } from '@wardline/domain/time/units'
import { useServices } from '../../context/ServicesContext'
import type { Queries } from '../../services/queries'

const MAIL_POLL_INTERVAL = 3 * SECOND

function isBeingMailed({ invitationMail }: Colleague): boolean {
    return invitationMail === 'queued' || invitationMail === 'retrying'
}

/** The organisation's people. While an invitation is being sent, they are read again to show how it went. */
export function usePeople(): UseQueryResult<{ users: Colleague[] }> {
    return useQuery({
        ...useServices().queries.getOptions(usersApi.list),
        refetchInterval: ({ state }) =>
            state.data?.users.some(isBeingMailed) && MAIL_POLL_INTERVAL,
    })
}

export async function readPerson(
    queries: Queries,
    userId: string,
): Promise<Colleague | undefined> {
    const { users } = await queries.fetch(usersApi.list)
    return users.find(({ id }) => id === userId)
}
