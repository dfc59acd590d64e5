import { useServices } from '../../../src/context/ServicesContext'
import { getUser } from '../../../src/stores/sessionStore'
import { signInAs } from '../logins/devServer'
import { usePhone } from './usePhone'

/** Signs a test login in. The panel stays open for a guard, who cannot walk without it. */
export function useTestSignIn(): (email: string) => Promise<void> {
    const services = useServices()
    const [, setPhone] = usePhone()
    return async (email) => {
        await signInAs(services, email)
        const isGuard =
            getUser(services.session.store.getState())?.role === 'patroller'
        setPhone({ panel: isGuard ? 'open' : 'folded' })
    }
}
