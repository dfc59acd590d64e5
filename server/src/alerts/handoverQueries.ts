import {
    LEFT_TO_DIAL_WITHIN,
    MAX_OWNER_ABSENCE,
    MAX_OWNER_ABSENCE_ON_CALL,
    type OwnerLeftReason,
} from '@wardline/domain/alerts/handover'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { type SkippedIds, isNotIn } from '../db/sql/dueRows.ts'
import { lastPresentAt, type PresenceTime } from '../db/sql/presence.ts'
import { hasBeenUpFor } from '../db/sql/uptime.ts'
import type { AlertRow } from '../db/tables/alerts.ts'
import type { Member } from '../db/tables/users.ts'
import { liveEmergencies } from './queries.ts'

/** Whatever the owner last did about the alert shows that they were there then. */
function isOwnerAway(asOf: PresenceTime): RawBuilder<boolean> {
    const presentAt = lastPresentAt(sql.ref('alerts.acknowledged_by'), {
        ...asOf,
        orgId: sql.ref('alerts.org_id'),
    })
    const leftAt = sql`greatest(present_at, acted_at)`
    return sql`(
        select case
            when dialled_at >= ${leftAt} - ${sql.lit(LEFT_TO_DIAL_WITHIN)} * interval '1 millisecond'
            then ${hasBeenUpFor(MAX_OWNER_ABSENCE_ON_CALL, leftAt, asOf.now)}
            else ${hasBeenUpFor(MAX_OWNER_ABSENCE, leftAt, asOf.now)}
        end
        from (
            select ${presentAt} as present_at, max(at) as acted_at, max(at) filter (where kind = 'dialled') as dialled_at
            from alert_entries where alert_id = alerts.id and by_id = alerts.acknowledged_by
        ) owner
    )`
}

function whyOwnerLeft(asOf: PresenceTime): RawBuilder<OwnerLeftReason | null> {
    return sql`(
        select case
            when not active then 'deactivated'
            when role = 'patroller' then 'role_changed'
            when not exists (select from tokens where user_id = users.id and expires_at > ${asOf.now}) then 'signed_out'
            when ${isOwnerAway(asOf)} then 'away'
        end
        from users where id = alerts.acknowledged_by
    )`
}

export function claimEmergencyWithoutOwner(
    db: Db,
    asOf: PresenceTime,
    skipped: SkippedIds,
): Promise<(AlertRow & { reason: OwnerLeftReason }) | undefined> {
    return liveEmergencies(db)
        .select(whyOwnerLeft(asOf).$notNull().as('reason'))
        .where(whyOwnerLeft(asOf), 'is not', null)
        .where(isNotIn(skipped, 'alerts.id', 'alerts.org_id'))
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst()
}

export function lockOwnedEmergencies(
    db: Db,
    { id, orgId }: Member,
): Promise<AlertRow[]> {
    return liveEmergencies(db)
        .where('org_id', '=', orgId)
        .where('acknowledged_by', '=', id)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute()
}
