import type { OrganisationSettings } from '@wardline/domain/accounts/organisationApi'
import type { Organisation } from '@wardline/domain/accounts/schemas'
import type { Edit } from '@wardline/domain/api/edits'
import type { Db } from '../db/database.ts'
import type { Customer } from '../db/tables/organisations.ts'
import { applyEdit } from '../platform/applyEdit.ts'
import { publish } from '../platform/events.ts'
import { withCheckedNumber } from '../platform/phoneNumbers.ts'
import {
    insertOrganisation,
    lockOrganisation,
    selectCustomers,
    selectOrganisation,
    updateOrganisation,
} from './queries.ts'

export function createOrganisation(
    db: Db,
    draft: Pick<Organisation, 'name' | 'emergencyNumber'>,
    now: number,
): Promise<Organisation> {
    const { name, emergencyNumber } = withCheckedNumber(
        draft,
        'emergencyNumber',
    )
    return insertOrganisation(db, {
        name,
        emergency_number: emergencyNumber,
        created_at: new Date(now),
    })
}

export function getOrganisation(db: Db, id: string): Promise<Organisation> {
    return selectOrganisation(db, id)
}

/** One change to an organisation's settings or people at a time, so that two admins cannot each remove the other. */
export function withStaffLock<Result>(
    pool: Db,
    orgId: string,
    change: (db: Db, organisation: Organisation) => Promise<Result>,
): Promise<Result> {
    return pool
        .transaction()
        .execute(async (db) => change(db, await lockOrganisation(db, orgId)))
}

export function changeSettings(
    pool: Db,
    orgId: string,
    edit: Edit<OrganisationSettings>,
): Promise<Organisation> {
    return withStaffLock(pool, orgId, async (db, stored) => {
        const settings = applyEdit(stored, {
            ...withCheckedNumber(edit, 'emergencyNumber'),
            ...(edit.supervisor && {
                supervisor: withCheckedNumber(
                    edit.supervisor,
                    'phone',
                    'supervisor.phone',
                ),
            }),
        })
        const changed = await updateOrganisation(db, orgId, {
            name: settings.name,
            supervisor: settings.supervisor,
            emergency_number: settings.emergencyNumber,
            lost_contact_min: settings.lostContactMin,
            inactivity_min: settings.inactivityMin,
        })
        await publish(
            db,
            { orgId, desks: true, userIds: 'everyone' },
            { type: 'account.changed' },
        )
        return changed
    })
}

export function listCustomers(db: Db): Promise<Customer[]> {
    return selectCustomers(db)
}

export async function setOrganisationActive(
    db: Db,
    id: string,
    active: boolean,
): Promise<void> {
    await updateOrganisation(db, id, { active })
}
