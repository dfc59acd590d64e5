import type { Role } from '@wardline/domain/accounts/schemas'
import { useRouter } from 'expo-router'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useServices } from '../../context/ServicesContext'
import type { SessionState } from '../../stores/sessionStore'

// Onboarding sends an admin on to the desk once the organisation has a plan.
const HOME_PATHS: Record<Role, string> = {
    patroller: '/patrol',
    operator: '/desk',
    admin: '/welcome',
}

function getHomePath({ account }: SessionState): string {
    if (!account) return '/sign-in'
    return account.membership
        ? HOME_PATHS[account.membership.user.role]
        : '/customers-only'
}

export function HomeRedirect(): null {
    const router = useRouter()
    const home = useStore(useServices().session.store, getHomePath)
    // Not <Redirect>, which waits for a focus that never comes when this replaces a forbidden first address.
    useEffect(() => {
        router.replace(home)
    }, [router, home])
    return null
}
