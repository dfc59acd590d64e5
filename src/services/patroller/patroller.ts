import type { Named } from '@wardline/domain/api/fields'
import {
    type SessionState,
    type SessionStore,
    getUser,
} from '../../stores/sessionStore'

export function getPatroller(session: SessionState): Named | null {
    const user = getUser(session)
    return user?.role === 'patroller'
        ? { id: user.id, name: user.displayName }
        : null
}

/** Tells each time that the phone changes hands. Null is anyone but a patroller. */
export function onPatroller(
    store: SessionStore,
    handler: (patrollerId: string | null) => void,
): void {
    store.subscribe((now, before) => {
        const id = getPatroller(now)?.id
        if (id !== getPatroller(before)?.id) handler(id ?? null)
    })
}

/** Tells when a sign-in that the server had ended is made good. */
export function onSignedInAgain(
    store: SessionStore,
    handler: () => void,
): void {
    store.subscribe((now, before) => {
        if (before.expired && !now.expired) handler()
    })
}
