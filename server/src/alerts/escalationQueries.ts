import { MIN_MAIL_INTERVAL } from '@wardline/domain/alerts/escalation'
import { type RawBuilder, sql } from 'kysely'
import { type Failed, notAmong } from '../deadlines/rows.ts'
import { deskIsConnected } from '../live/presence.ts'
import { notSuspended } from '../organisations/fragments.ts'
import type { Db } from '../db/database.ts'
import { liveEmergencies } from './queries.ts'
import type { DueEmergency } from './tables.ts'

interface Sweep {
    readonly processId: string
    readonly now: Date
    readonly failed: Failed
}

function connected({ processId, now }: Sweep): RawBuilder<boolean> {
    return deskIsConnected({ orgId: sql.ref('alerts.org_id'), processId, now })
}

function claim(
    db: Db,
    sweep: Sweep,
    deadline: 'notify_due_at' | 'mail_due_at',
    isDue: RawBuilder<boolean>,
): Promise<DueEmergency | undefined> {
    return liveEmergencies(db)
        .select(connected(sweep).as('deskConnected'))
        .where(deadline, 'is not', null)
        .where(isDue)
        .where(notSuspended('alerts.org_id'))
        .where(notAmong(sweep.failed, 'alerts.id'))
        .orderBy(deadline)
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst()
}

export function claimDueNotification(
    db: Db,
    sweep: Sweep,
): Promise<DueEmergency | undefined> {
    return claim(db, sweep, 'notify_due_at', sql`notify_due_at <= ${sweep.now}`)
}

/** A mail that is not yet due is brought forward when there is no desk and no mail has said so. */
export function claimDueEscalation(
    db: Db,
    sweep: Sweep,
): Promise<DueEmergency | undefined> {
    const lately = new Date(sweep.now.getTime() - MIN_MAIL_INTERVAL)
    return claim(
        db,
        sweep,
        'mail_due_at',
        sql`(mail_due_at <= ${sweep.now}
            or (not no_desk_mailed and not ${connected(sweep)} and (mailed_at > ${lately}) is not true))`,
    )
}

/** Once a desk is back, its leaving is news again. */
export async function clearNoDeskMailed(db: Db, sweep: Sweep): Promise<void> {
    const staffedAgain = liveEmergencies(db)
        .clearSelect()
        .select('id')
        .where('status', '=', 'open')
        .where('no_desk_mailed', '=', true)
        .where(connected(sweep))
        .forNoKeyUpdate()
        .skipLocked()
    await db
        .updateTable('alerts')
        .set({ no_desk_mailed: false })
        .where(sql<boolean>`id = any(array${staffedAgain})`)
        .execute()
}
