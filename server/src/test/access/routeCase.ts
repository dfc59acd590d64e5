import type { Role } from '@wardline/domain/accounts/schemas'
import type { CallOf, CallParts, Endpoint } from '@wardline/domain/api/endpoint'
import type { Patch } from './patch.ts'

/** `outsider` is signed in with no organisation, and `nobody` has no valid token. */
export type Standing = Role | 'outsider' | 'nobody'

// Stated here, and not read from the endpoint, so that widening a route's access fails the test.
// The first of each makes the call that must succeed.
type Allowed = readonly [Role, ...Standing[]]
export const ADMINS: Allowed = ['admin']
export const DESK: Allowed = ['operator', 'admin']
export const GUARDS: Allowed = ['patroller']
export const MEMBERS: Allowed = ['patroller', ...DESK]
export const SIGNED_IN: Allowed = [...MEMBERS, 'outsider']
export const ANYONE: Allowed = [...SIGNED_IN, 'nobody']

export interface RouteCase {
    readonly endpoint: Endpoint
    readonly allowed: Allowed
    readonly callFor: (patch: Patch) => Promise<CallParts>
}

export function route<E extends Endpoint>(
    endpoint: E,
    allowed: Allowed,
    callFor?: (patch: Patch) => CallOf<E> | Promise<CallOf<E>>,
): RouteCase {
    return {
        endpoint,
        allowed,
        callFor: async (patch) => ((await callFor?.(patch)) ?? {}) as CallParts,
    }
}
