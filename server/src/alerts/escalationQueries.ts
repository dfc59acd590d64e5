import { MAIL_SPACING } from '@wardline/domain/alerts/escalation'
import { sql } from 'kysely'
import { deskIsConnected } from '../live/presence.ts'
import type { Db } from '../platform/database.ts'
import { type AlertQuery, liveEmergencies } from './queries.ts'
import type { AlertRow } from './tables.ts'

// Few, because a further press waits for the batch that holds its emergency.
const AT_ONCE = 10

function claim(db: Db, deadline: 'notify_due_at' | 'mail_due_at'): AlertQuery {
    return liveEmergencies(db)
        .where(deadline, 'is not', null)
        .orderBy(deadline)
        .limit(AT_ONCE)
        .forNoKeyUpdate()
        .skipLocked()
}

export function claimDueNotifications(db: Db, now: Date): Promise<AlertRow[]> {
    return claim(db, 'notify_due_at')
        .where('notify_due_at', '<=', now)
        .execute()
}

/** A mail that is not yet due is brought forward while no desk is connected, also where the last one left after the press. */
export function claimDueEscalations(
    db: Db,
    processId: string,
    now: Date,
): Promise<(AlertRow & { deskConnected: boolean })[]> {
    const connected = deskIsConnected({
        orgId: sql.ref('alerts.org_id'),
        processId,
        now,
    })
    const lately = new Date(now.getTime() - MAIL_SPACING)
    return claim(db, 'mail_due_at')
        .select(connected.as('deskConnected'))
        .where(
            sql<boolean>`(mail_due_at <= ${now} or (not ${connected} and (mailed_at > ${lately}) is not true))`,
        )
        .execute()
}
