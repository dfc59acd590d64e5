import { randomUUID } from 'node:crypto'
import type { Organisation, Role } from '@wardline/domain/accounts/schemas'
import type { Capture } from '@wardline/domain/time/capture'
import { issueToken } from '@wardline/server/tokens/operations'
import { createOrganisation } from '@wardline/server/organisations/operations'
import { createUser } from '@wardline/server/users/operations'
import { type Caller, callerOf } from './caller.ts'
import type { Venue } from './stage.ts'

/** Someone who is signed in. */
export interface Actor {
    readonly id: string
    readonly name: string
    readonly email: string
    readonly role: Role
    readonly token: string
    readonly call: Caller
    /** A new `clientId` with a capture time, now unless given: the start of every queued write. */
    readonly stamp: (at?: number) => { clientId: string; capture: Capture }
}

export interface Firm {
    readonly organisation: Organisation
    readonly admin: Actor
    readonly operator: Actor
    readonly guard: Actor
    readonly hire: (role: Role, name: string) => Promise<Actor>
}

function slug(name: string, separator: string): string {
    return (
        name
            .toLowerCase()
            .match(/[a-z0-9]+/g)
            ?.join(separator) ?? randomUUID()
    )
}

type Person = Pick<Actor, 'id' | 'name' | 'email' | 'role'>

export function actorWith(
    { url, clock }: Venue,
    user: Person,
    token: string,
): Actor {
    return {
        ...user,
        token,
        call: callerOf(url, token),
        stamp: (at = clock.now()) => ({
            clientId: randomUUID(),
            capture: { at, unverified: false },
        }),
    }
}

export async function signInAs(venue: Venue, user: Person): Promise<Actor> {
    const token = await issueToken(
        venue.db,
        { email: user.email, userId: user.id },
        venue.clock.now(),
    )
    return actorWith(venue, user, token)
}

export async function hire(
    venue: Venue,
    organisation: Organisation,
    role: Role,
    name: string,
): Promise<Actor> {
    const email = `${slug(name, '.')}@${slug(organisation.name, '-')}.example`
    // Ofcom keeps 07700 900000 to 900999 for fiction.
    const { id } = await createUser(
        venue.db,
        organisation.id,
        { email, displayName: name, role, phone: '+447700900123' },
        venue.clock.now(),
    )
    return signInAs(venue, { id, name, email, role })
}

/** A customer with one person in each role, and nothing else. */
export async function foundFirm(
    venue: Venue,
    name = 'Northgate Security',
): Promise<Firm> {
    const organisation = await createOrganisation(
        venue.db,
        { name, emergencyNumber: '+442079460999' },
        venue.clock.now(),
    )
    return {
        organisation,
        admin: await hire(venue, organisation, 'admin', 'Helen Marsh'),
        operator: await hire(venue, organisation, 'operator', 'Tomas Reid'),
        guard: await hire(venue, organisation, 'patroller', 'Amara Osei'),
        hire: (role, newcomer) => hire(venue, organisation, role, newcomer),
    }
}
