import type { Organisation } from '@wardline/domain/accounts/schemas'
import type { Db } from '../platform/database.ts'
import { insertOrganisation } from './queries.ts'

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
