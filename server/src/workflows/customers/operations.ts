import type { Organisation } from '@wardline/domain/accounts/schemas'
import type { Clock } from '@wardline/domain/time/units'
import { allowCutOff, isCutOffError } from '../../alerts/cutOffOperations.ts'
import { countLiveEmergencies } from '../../alerts/operations.ts'
import type { Db } from '../../db/database.ts'
import type { Customer } from '../../db/tables/organisations.ts'
import {
    createOrganisation,
    listCustomers,
    setOrganisationActive,
    withStaffLock,
} from '../../organisations/operations.ts'
import { suspendPlans } from '../../plans/generationOperations.ts'
import type { Mailer } from '../../platform/mailer.ts'
import { countLiveRounds } from '../../rounds/readOperations.ts'
import { revokeTokens } from '../../tokens/operations.ts'
import {
    addColleague,
    buildInvitationMail,
} from '../../users/invitationOperations.ts'
import { listColleagues, type NewUser } from '../../users/operations.ts'
import { deactivateColleague } from '../staffing/operations.ts'

/** What the vendor's operations work with. They run with no server. */
export interface VendorContext {
    readonly db: Db
    readonly clock: Clock
    readonly mailer: Mailer
    readonly publicUrl: string
}

type NewAdmin = Omit<NewUser, 'role'>

async function findCustomers(db: Db, nameOrId: string): Promise<Customer[]> {
    const search = nameOrId.toLowerCase()
    return (await listCustomers(db)).filter(
        ({ id, name }) => id === search || name.toLowerCase() === search,
    )
}

export async function getCustomer(db: Db, nameOrId: string): Promise<Customer> {
    const [customer, duplicate] = await findCustomers(db, nameOrId)
    if (!customer)
        throw new Error(
            `No customer is called "${nameOrId}". See: npm run org -- list`,
        )
    if (duplicate)
        throw new Error(
            `Several customers are called "${nameOrId}". Give the id from: npm run org -- list`,
        )
    return customer
}

// The mail is sent before the commit, so that nobody is added whose invitation did not leave.
async function addAndInviteAdmin(
    { db, clock, mailer, publicUrl }: VendorContext,
    organisation: Organisation,
    newAdmin: NewAdmin,
): Promise<void> {
    const staff = await listColleagues(db, organisation.id)
    const admin =
        staff.find(
            ({ email, role, active }) =>
                email === newAdmin.email && role === 'admin' && active,
        ) ??
        (await addColleague(
            db,
            organisation.id,
            { ...newAdmin, role: 'admin' },
            clock.now(),
        ))
    await mailer
        .send(buildInvitationMail(publicUrl, organisation, admin))
        .catch((cause: unknown) => {
            throw new Error(
                'The invitation could not be mailed, so nothing was changed. Check the address and SMTP_URL.',
                { cause },
            )
        })
}

export function createCustomer(
    context: VendorContext,
    details: Pick<Organisation, 'name' | 'emergencyNumber'>,
    admin: NewAdmin,
): Promise<void> {
    return context.db.transaction().execute(async (db) => {
        const [duplicate] = await findCustomers(db, details.name)
        if (duplicate)
            throw new Error(`"${duplicate.name}" is a customer already.`)
        const organisation = await createOrganisation(
            db,
            details,
            context.clock.now(),
        )
        await addAndInviteAdmin({ ...context, db }, organisation, admin)
    })
}

/** For a customer whose own admins cannot get in. Someone who is an admin already is mailed again. */
export function inviteAdmin(
    context: VendorContext,
    orgId: string,
    admin: NewAdmin,
): Promise<void> {
    return withStaffLock(context.db, orgId, (db, organisation) =>
        addAndInviteAdmin({ ...context, db }, organisation, admin),
    )
}

export async function countLiveWork(
    db: Db,
    orgId: string,
): Promise<{ rounds: number; emergencies: number }> {
    return {
        rounds: await countLiveRounds(db, { orgId }),
        emergencies: await countLiveEmergencies(db, { orgId }),
    }
}

export function suspendCustomer(
    pool: Db,
    orgId: string,
    now: number,
    { evenInEmergency }: { evenInEmergency: boolean },
): Promise<void> {
    return pool
        .transaction()
        .execute(async (db) => {
            if (evenInEmergency) await allowCutOff(db)
            await setOrganisationActive(db, orgId, false)
            await revokeTokens(db, { orgId })
            await suspendPlans(db, orgId, now)
        })
        .catch((error: unknown) => {
            throw isCutOffError(error)
                ? new Error(
                      'An emergency has just begun there, so nothing was changed.',
                  )
                : error
        })
}

export async function resumeCustomer(db: Db, orgId: string): Promise<void> {
    await setOrganisationActive(db, orgId, true)
}

/** A suspended customer's admins cannot sign in to deactivate someone, so the vendor does it for them. */
export async function releaseAddress(
    db: Db,
    { id: orgId, name, active }: Customer,
    email: string,
): Promise<void> {
    if (active)
        throw new Error(
            `${name} is active, so its own administrators can deactivate ${email}.`,
        )
    const user = (await listColleagues(db, orgId)).find(
        (colleague) => colleague.email === email,
    )
    if (!user) throw new Error(`Nobody at ${name} has the address ${email}.`)
    await deactivateColleague(
        db,
        { orgId, userId: user.id },
        { evenIfLive: true },
    )
}
