import type { AlertDetails } from '@wardline/domain/alerts/schemas'
import type { AlertMailTopic } from '../db/tables/alerts.ts'
import type { Context } from '../platform/context.ts'
import { isDeskConnected } from '../presence/operations.ts'
import { listDeskStaff } from '../users/operations.ts'
import { selectStillOpen } from './digestQueries.ts'
import { getAlertDetails } from './inboxOperations.ts'
import type { ComposedMail } from './mailText.ts'
import { buildDigestMail } from './routineMail.ts'

/** The rest are counted. This bounds both the mail and the work, which is done on the pool kept for SOS. */
const MAX_LISTED = 20

/** Leaves out the alerts that have been acknowledged or resolved since it was queued. */
export async function composeDigest(
    { db, clock, database: { processId }, settings: { publicUrl } }: Context,
    { org_id: orgId, alert_ids }: AlertMailTopic,
): Promise<ComposedMail | null> {
    const open = await selectStillOpen(db, alert_ids)
    if (open.length === 0) return null
    const alertIds = open.slice(0, MAX_LISTED)
    const listed: AlertDetails[] = []
    for (const id of alertIds) listed.push(await getAlertDetails(db, orgId, id))
    const now = clock.now()
    const presence = { orgId, processId, now: new Date(now) }
    const data = {
        listed,
        count: open.length,
        deskConnected: await isDeskConnected(db, presence),
        publicUrl,
        now,
    }
    const staff = await listDeskStaff(db, orgId)
    return { alertIds, mails: staff.map((user) => buildDigestMail(data, user)) }
}
