import type { Role } from '@wardline/domain/accounts/schemas'
import type { CallOf, CallParts, Endpoint } from '@wardline/domain/api/endpoint'
import type { TenantFixture } from './tenantFixture.ts'

/** `outsider` is signed in with no organisation, and `nobody` has no valid token. */
export type CallerKind = Role | 'outsider' | 'nobody'

// Stated here, and not read from the endpoint, so that widening a route's access fails the test.
// The first of each makes the call that must succeed.
type Allowed = readonly [Role, ...CallerKind[]]
export const ADMINS: Allowed = ['admin']
export const DESK: Allowed = ['operator', 'admin']
export const GUARDS: Allowed = ['patroller']
export const MEMBERS: Allowed = ['patroller', ...DESK]
export const SIGNED_IN: Allowed = [...MEMBERS, 'outsider']
export const ANYONE: Allowed = [...SIGNED_IN, 'nobody']

export interface RouteCase {
    readonly endpoint: Endpoint
    readonly allowed: Allowed
    readonly callFor: (fixture: TenantFixture) => Promise<CallParts>
}

export function route<E extends Endpoint>(
    endpoint: E,
    allowed: Allowed,
    callFor?: (fixture: TenantFixture) => CallOf<E> | Promise<CallOf<E>>,
): RouteCase {
    return {
        endpoint,
        allowed,
        callFor: async (fixture) =>
            ((await callFor?.(fixture)) ?? {}) as CallParts,
    }
}
