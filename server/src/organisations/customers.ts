import type { Organisation } from '@wardline/domain/accounts/schemas'
import type { Clock } from '@wardline/domain/time/units'
import { allowCutOff, wouldCutOff } from '../alerts/cutOff.ts'
import { countLiveEmergencies } from '../alerts/operations.ts'
import { revokeTokens } from '../tokens/operations.ts'
import type { Db } from '../db/database.ts'
import type { Mailer } from '../platform/mailer.ts'
import { suspendPlans } from '../plans/generation.ts'
import { countLiveRounds } from '../rounds/access.ts'
import { addColleague, invitationMail } from '../users/invitations.ts'
import { listColleagues, type Newcomer } from '../users/operations.ts'
import { deactivate } from '../users/staffing.ts'
import { changingStaff, createOrganisation } from './operations.ts'
import {
    type Customer,
    selectCustomers,
    updateOrganisation,
} from './queries.ts'

/** What the vendor's operations work with. They run with no server. */
export interface Vendor {
    readonly db: Db
    readonly clock: Clock
    readonly mailer: Mailer
    readonly publicUrl: string
}

type NewAdmin = Omit<Newcomer, 'role'>

export function listCustomers(db: Db): Promise<Customer[]> {
    return selectCustomers(db)
}

async function customersCalled(db: Db, nameOrId: string): Promise<Customer[]> {
    const sought = nameOrId.toLowerCase()
    return (await selectCustomers(db)).filter(
        ({ id, name }) => id === sought || name.toLowerCase() === sought,
    )
}

export async function findCustomer(
    db: Db,
    nameOrId: string,
): Promise<Customer> {
    const [customer, namesake] = await customersCalled(db, nameOrId)
    if (!customer)
        throw new Error(
            `No customer is called "${nameOrId}". See: npm run org -- list`,
        )
    if (namesake)
        throw new Error(
            `Several customers are called "${nameOrId}". Give the id from: npm run org -- list`,
        )
    return customer
}

// The mail is sent before the commit, so that nobody is added whose invitation did not leave.
async function welcomeAdmin(
    { db, clock, mailer, publicUrl }: Vendor,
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
        .send(invitationMail(publicUrl, organisation, admin))
        .catch((cause: unknown) => {
            throw new Error(
                'The invitation could not be mailed, so nothing was changed. Check the address and SMTP_URL.',
                { cause },
            )
        })
}

export function createCustomer(
    vendor: Vendor,
    details: Pick<Organisation, 'name' | 'emergencyNumber'>,
    admin: NewAdmin,
): Promise<void> {
    return vendor.db.transaction().execute(async (db) => {
        const [namesake] = await customersCalled(db, details.name)
        if (namesake)
            throw new Error(`"${namesake.name}" is a customer already.`)
        const organisation = await createOrganisation(
            db,
            details,
            vendor.clock.now(),
        )
        await welcomeAdmin({ ...vendor, db }, organisation, admin)
    })
}

/** For a customer whose own admins cannot get in. Someone who is an admin already is mailed again. */
export function inviteAdmin(
    vendor: Vendor,
    orgId: string,
    admin: NewAdmin,
): Promise<void> {
    return changingStaff(vendor.db, orgId, (db, organisation) =>
        welcomeAdmin({ ...vendor, db }, organisation, admin),
    )
}

export async function liveAtCustomer(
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
            await updateOrganisation(db, orgId, { active: false })
            await revokeTokens(db, { orgId })
            await suspendPlans(db, orgId, now)
        })
        .catch((error: unknown) => {
            throw wouldCutOff(error)
                ? new Error(
                      'An emergency has just begun there, so nothing was changed.',
                  )
                : error
        })
}

export async function resumeCustomer(db: Db, orgId: string): Promise<void> {
    await updateOrganisation(db, orgId, { active: true })
}

/** A suspended customer's admins cannot sign in to let someone go, so the vendor does it for them. */
export async function releaseAddress(
    db: Db,
    { id: orgId, name, active }: Customer,
    email: string,
): Promise<void> {
    if (active)
        throw new Error(
            `${name} is active, so its own administrators can deactivate ${email}.`,
        )
    const holder = (await listColleagues(db, orgId)).find(
        (colleague) => colleague.email === email,
    )
    if (!holder) throw new Error(`Nobody at ${name} has the address ${email}.`)
    await deactivate(db, { orgId, userId: holder.id }, { evenIfLive: true })
}
