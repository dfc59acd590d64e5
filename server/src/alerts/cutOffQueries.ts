import type { CutOff } from '@wardline/domain/alerts/schemas'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { type SkippedIds, isNotIn } from '../db/sql/dueRows.ts'
import type { AlertRow } from '../db/tables/alerts.ts'
import { liveEmergencies } from './queries.ts'

export const ACCESS_IN_EMERGENCY = 'access_in_emergency'

export async function skipAccessInEmergencyCheck(db: Db): Promise<void> {
    await sql`set local wardline.even_in_emergency = on`.execute(db)
}

/** A sign-in counts if it pressed SOS or began since. An older one may be on a phone that was put away weeks ago. */
function currentCutOff(now: Date): RawBuilder<CutOff | null> {
    return sql`(case
        when not (select active from users where id = alerts.patroller_id) then 'deactivated'
        when not exists (
            select from tokens
            where user_id = alerts.patroller_id and expires_at > ${now} and (
                issued_at >= alerts.received_at
                or (select bool_or(token_hash = tokens.hash) from sos_presses where alert_id = alerts.id) is not false
            )
        ) then 'signed_out'
    end)`
}

export function claimChangedCutOff(
    db: Db,
    now: Date,
    skipped: SkippedIds,
): Promise<(AlertRow & { cutOffNow: CutOff | null }) | undefined> {
    return liveEmergencies(db)
        .select(currentCutOff(now).as('cutOffNow'))
        .where('cut_off', 'is distinct from', currentCutOff(now))
        .where(isNotIn(skipped, 'alerts.id', 'alerts.org_id'))
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst()
}
