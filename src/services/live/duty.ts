import { type SessionState, userOf } from '../../stores/sessionStore'

export function worksTheDesk(session: SessionState): boolean {
    const role = userOf(session)?.role
    return role === 'operator' || role === 'admin'
}

/** Whether this device is a desk that the server still talks to. */
export function isOnDuty(session: SessionState): boolean {
    return worksTheDesk(session) && !session.lapsed
}

/** The token to keep a socket with, where there is a member whom the server takes. */
export function liveToken(session: SessionState): string | null {
    return userOf(session) && !session.lapsed ? session.token : null
}

/** A socket carries one role's events, so a new role needs a new one as much as a new token does. */
export function changedHands(now: SessionState, before: SessionState): boolean {
    return (
        liveToken(now) !== liveToken(before) ||
        userOf(now)?.role !== userOf(before)?.role
    )
}
