import { type SessionState, getUser } from '../../stores/sessionStore'

export function hasDeskRole(session: SessionState): boolean {
    const role = getUser(session)?.role
    return role === 'operator' || role === 'admin'
}

/** Whether this device is a desk that the server still talks to. */
export function isOnDuty(session: SessionState): boolean {
    return hasDeskRole(session) && !session.expired
}

/** The token to keep a socket with, where there is a member whom the server takes. */
export function liveToken(session: SessionState): string | null {
    return getUser(session) && !session.expired ? session.token : null
}

/** A socket carries one role's events, so a new role needs a new one as much as a new token does. */
export function changedHands(now: SessionState, before: SessionState): boolean {
    return (
        liveToken(now) !== liveToken(before) ||
        getUser(now)?.role !== getUser(before)?.role
    )
}
