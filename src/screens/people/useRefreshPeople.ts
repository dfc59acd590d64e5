import { usersApi } from '@wardline/domain/accounts/usersApi'
import { useServices } from '../../context/ServicesContext'

/** Reads the people again after a change, and the account too, since an admin may have changed their own. */
export function useRefreshPeople(): () => Promise<void> {
    const { queries, session } = useServices()
    return async () => {
        await Promise.all([queries.refresh(usersApi.list), session.refresh()])
    }
}
