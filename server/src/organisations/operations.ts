import type { OrganisationSettings } from '@wardline/domain/accounts/organisationApi'
import type { Organisation } from '@wardline/domain/accounts/schemas'
import { publish } from '../live/announce.ts'
import type { Db } from '../db/database.ts'
import {
    insertOrganisation,
    lockOrganisation,
    selectOrganisation,
    updateOrganisation,
} from './queries.ts'

export function createOrganisation(
    db: Db,
    { name, emergencyNumber }: Pick<Organisation, 'name' | 'emergencyNumber'>,
    now: number,
): Promise<Organisation> {
    return insertOrganisation(db, {
        name,
        emergency_number: emergencyNumber,
        created_at: new Date(now),
    })
}

export function getOrganisation(db: Db, id: string): Promise<Organisation> {
    return selectOrganisation(db, id)
}

/** Changes to an organisation's people take turns, so that two admins cannot each remove the other. */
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
    settings: OrganisationSettings,
): Promise<Organisation> {
    return pool.transaction().execute(async (db) => {
        const changed = await updateOrganisation(db, orgId, {
            name: settings.name,
            emergency_number: settings.emergencyNumber,
            lost_contact_min: settings.lostContactMin,
        })
        await publish(
            db,
            { orgId, desks: true, userIds: 'everyone' },
            { type: 'account.changed' },
        )
        return changed
    })
}
