import { type Actor, signInAs } from '../fixtures/firm.ts'
import type { RunningServer } from '../runningServer.ts'
import { LOGINS } from './logins.ts'

/** The demo firm's people by name, signed in. It throws for someone who was since renamed. */
export type GetActor = (name: string) => Actor

export async function findDemoFirmId({
    db,
}: RunningServer): Promise<string | undefined> {
    const admin = await db
        .selectFrom('users')
        .select('org_id')
        .where('email', '=', LOGINS.admin.email)
        .orderBy('created_at')
        .executeTakeFirst()
    return admin?.org_id
}

export async function signInDemoUsers(
    server: RunningServer,
): Promise<GetActor> {
    const orgId = await findDemoFirmId(server)
    if (orgId === undefined)
        throw new Error('The demo firm has not been seeded.')
    const users = await server.db
        .selectFrom('users')
        .select(['id', 'display_name as name', 'email', 'role'])
        .where('org_id', '=', orgId)
        .where('active', '=', true)
        .where('email', 'like', LOGINS.admin.email.replace(/^[^@]+/, '%'))
        .execute()
    const actors = await Promise.all(
        users.map((user) => signInAs(server, user)),
    )
    return (name) => {
        const actor = actors.find((candidate) => candidate.name === name)
        if (!actor) throw new Error(`The demo firm no longer has ${name}.`)
        return actor
    }
}
