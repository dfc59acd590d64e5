import { MIN_MAIL_INTERVAL } from '@wardline/domain/alerts/escalation'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { type SkippedIds, isNotIn } from '../db/sql/dueRows.ts'
import { isOrganisationActive } from '../db/sql/organisations.ts'
import { anyDeskPresent } from '../db/sql/presence.ts'
import type { DueEmergency } from '../db/tables/alerts.ts'
import { liveEmergencies } from './queries.ts'

export interface SweepParams {
    readonly processId: string
    readonly now: Date
    readonly skipped: SkippedIds
}

export function hasConnectedDesk({
    processId,
    now,
}: SweepParams): RawBuilder<boolean> {
    return anyDeskPresent({ orgId: sql.ref('alerts.org_id'), processId, now })
}

function claimDueEmergency(
    db: Db,
    sweep: SweepParams,
    deadline: 'notify_due_at' | 'mail_due_at',
    isDue: RawBuilder<boolean>,
): Promise<DueEmergency | undefined> {
    return liveEmergencies(db)
        .select(hasConnectedDesk(sweep).as('deskConnected'))
        .where(deadline, 'is not', null)
        .where(isDue)
        .where(isOrganisationActive('alerts.org_id'))
        .where(isNotIn(sweep.skipped, 'alerts.id', 'alerts.org_id'))
        .orderBy(deadline)
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst()
}

export function claimDueNotification(
    db: Db,
    sweep: SweepParams,
): Promise<DueEmergency | undefined> {
    return claimDueEmergency(
        db,
        sweep,
        'notify_due_at',
        sql`notify_due_at <= ${sweep.now}`,
    )
}

/** A mail that is not yet due is brought forward when there is no desk and no mail has said so. */
export function claimDueEscalation(
    db: Db,
    sweep: SweepParams,
): Promise<DueEmergency | undefined> {
    const recentSince = new Date(sweep.now.getTime() - MIN_MAIL_INTERVAL)
    return claimDueEmergency(
        db,
        sweep,
        'mail_due_at',
        sql`(mail_due_at <= ${sweep.now}
            or (not no_desk_mailed and not ${hasConnectedDesk(sweep)} and (mailed_at > ${recentSince}) is not true))`,
    )
}

/** Once a desk has connected, its leaving must be mailed again. */
export async function clearNoDeskMailed(
    db: Db,
    sweep: SweepParams,
): Promise<void> {
    const withDeskAgain = liveEmergencies(db)
        .clearSelect()
        .select('id')
        .where('status', '=', 'open')
        .where('no_desk_mailed', '=', true)
        .where(hasConnectedDesk(sweep))
        .forNoKeyUpdate()
        .skipLocked()
    await db
        .updateTable('alerts')
        .set({ no_desk_mailed: false })
        .where(sql<boolean>`id = any(array${withDeskAgain})`)
        .execute()
}
