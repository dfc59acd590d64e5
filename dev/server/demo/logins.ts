import type { Role } from '@wardline/domain/accounts/schemas'

export interface DemoLogin {
    readonly email: string
    readonly name: string
    readonly role: Role | null
    readonly organisation: string | null
    readonly hint: string
}

export const DEMO_FIRM = 'Northgate Security'

export const LOGINS = {
    guard: {
        email: 'amara.osei@northgate-security.example',
        name: 'Amara Osei',
        role: 'patroller',
        organisation: DEMO_FIRM,
        hint: 'Has a short round to start now, and an SOS button',
    },
    operator: {
        email: 'tomas.reid@northgate-security.example',
        name: 'Tomas Reid',
        role: 'operator',
        organisation: DEMO_FIRM,
        hint: 'Watches the desk, with guards on patrol',
    },
    admin: {
        email: 'helen.marsh@northgate-security.example',
        name: 'Helen Marsh',
        role: 'admin',
        organisation: DEMO_FIRM,
        hint: 'Runs four sites, with a week of history',
    },
    newAdmin: {
        email: 'sam.whitlock@fenwick-estates.example',
        name: 'Sam Whitlock',
        role: 'admin',
        organisation: 'Fenwick Estates',
        hint: 'Starts from an empty organisation',
    },
    visitor: {
        email: 'robin.vale@elsewhere.example',
        name: 'Robin Vale',
        role: null,
        organisation: null,
        hint: 'Belongs to no customer',
    },
} as const satisfies Record<string, DemoLogin>

export const DEMO_LOGINS: DemoLogin[] = Object.values(LOGINS)
