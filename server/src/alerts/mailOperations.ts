import type { Db } from '../db/database.ts'
import type {
    AlertMailKind,
    AlertMailTopic,
    QueuedAlertMail,
} from '../db/tables/alerts.ts'
import {
    getNextAttemptAt,
    SEND_TIMEOUT,
    type SendOutcome,
    trySendMail,
} from '../mail/operations.ts'
import type { Context } from '../platform/context.ts'
import type { Mail } from '../platform/mailer.ts'
import { isDeskConnected } from '../presence/operations.ts'
import { getUser, listDeskStaff } from '../users/operations.ts'
import { composeDigest } from './digestOperations.ts'
import { buildEmergencyMail } from './emergencyMail.ts'
import { getAlertDetails } from './inboxOperations.ts'
import {
    claimDueAlertMail,
    deleteAlertMail,
    replaceAlertMail,
    selectLastMailEntry,
    touchAlertUnlessLocked,
    updateAlertMail,
} from './mailQueries.ts'
import type { ComposedMail } from './mailText.ts'
import { buildSupervisorMail, findSupervisorRequest } from './supervisorMail.ts'
import { insertEntries, type NewEntry } from './timelineQueries.ts'

const BATCH_SIZE = 10

/** Mail is needed while the emergency is unacknowledged, or while it is reminding with no desk connected. */
async function composeEmergencyMail(
    { db, clock, database: { processId }, settings: { publicUrl } }: Context,
    { org_id: orgId, alert_ids: [alertId] }: AlertMailTopic,
): Promise<ComposedMail | null> {
    const now = clock.now()
    const details = await getAlertDetails(db, orgId, alertId)
    const deskConnected = await isDeskConnected(db, {
        orgId,
        processId,
        now: new Date(now),
    })
    const { status, reminding } = details.alert
    if (status !== 'open' && (!reminding || deskConnected)) return null
    const data = { ...details, deskConnected, publicUrl, now }
    return {
        alertIds: [alertId],
        mails: (await listDeskStaff(db, orgId)).map((user) =>
            buildEmergencyMail(data, user),
        ),
    }
}

async function composeSupervisorMail(
    { db, settings: { publicUrl } }: Context,
    { org_id: orgId, alert_ids: [alertId] }: AlertMailTopic,
): Promise<ComposedMail | null> {
    const details = await getAlertDetails(db, orgId, alertId)
    const to = details.supervisor.email
    const sender = findSupervisorRequest(details.timeline)?.by
    if (!to || !sender) return null
    const mail = buildSupervisorMail(
        details,
        await getUser(db, sender.id),
        publicUrl,
    )
    return {
        alertIds: [alertId],
        mails: [{ ...mail, to }],
        acceptedKind: 'supervisor_mailed',
    }
}

/** Each attempt composes the mail anew, from the alerts and the staff as they are then. Null drops it unsent. */
const COMPOSERS: Record<
    AlertMailKind,
    (context: Context, topic: AlertMailTopic) => Promise<ComposedMail | null>
> = {
    emergency: composeEmergencyMail,
    digest: composeDigest,
    supervisor: composeSupervisorMail,
}

type AddressesByOutcome = Record<SendOutcome, string[]>

/** The mail leaves once the transaction commits, behind no ordinary mail. It replaces any on the same topic that still waits. */
export function queueAlertMail(
    db: Db,
    topic: AlertMailTopic,
    now: number,
): Promise<void> {
    return replaceAlertMail(db, topic, new Date(now))
}

async function sendToEach(
    context: Context,
    { done_with, attempts }: QueuedAlertMail,
    mails: readonly Mail[],
): Promise<AddressesByOutcome> {
    const sent: AddressesByOutcome = { accepted: [], tryAgain: [], givenUp: [] }
    await Promise.all(
        mails
            .filter(({ to }) => !done_with.includes(to))
            .map(async (mail) => {
                sent[await trySendMail(context, mail, attempts)].push(mail.to)
            }),
    )
    return sent
}

/** A failure is written once, however often it repeats. */
async function recordOutcome(
    db: Db,
    alertId: string,
    acceptedKind: NewEntry['kind'],
    { accepted, tryAgain, givenUp }: AddressesByOutcome,
    now: number,
): Promise<void> {
    const failed = [...tryAgain, ...givenUp].sort((a, b) => a.localeCompare(b))
    const text = failed.join(', ')
    const last = await selectLastMailEntry(db, alertId)
    const entries: NewEntry[] = []
    if (accepted.length > 0)
        entries.push({ kind: acceptedKind, count: accepted.length })
    if (failed.length > 0 && (accepted.length > 0 || last?.text !== text))
        entries.push({ kind: 'mail_failed', count: failed.length, text })
    if (entries.length === 0) return
    await touchAlertUnlessLocked(db, alertId)
    await insertEntries(db, alertId, entries, now)
}

async function deliver(
    context: Context,
    queued: QueuedAlertMail,
): Promise<void> {
    const { id, kind, attempts, done_with } = queued
    const composed = await COMPOSERS[kind](context, queued)
    if (!composed) return deleteAlertMail(context.db, id)
    const sent = await sendToEach(context, queued, composed.mails)
    const now = context.clock.now()
    await context.db.transaction().execute(async (db) => {
        if (sent.tryAgain.length === 0) await deleteAlertMail(db, id)
        else
            await updateAlertMail(db, id, {
                due_at: getNextAttemptAt(now, attempts),
                attempts: attempts + 1,
                done_with: [...done_with, ...sent.accepted, ...sent.givenUp],
            })
        for (const alertId of composed.alertIds)
            await recordOutcome(
                db,
                alertId,
                composed.acceptedKind ?? 'mailed',
                sent,
                now,
            )
    })
}

/** No transaction or connection is held while the mail server is waited for. */
export async function sendDueAlertMail(
    context: Context,
    now: number,
): Promise<number> {
    const due = await claimDueAlertMail(
        context.db,
        new Date(now),
        new Date(now + SEND_TIMEOUT),
        BATCH_SIZE,
    )
    await Promise.all(
        due.map((queued) =>
            deliver(context, queued).catch((error: unknown) => {
                context.log.error({ err: error }, 'alert mail stays queued')
            }),
        ),
    )
    return due.length
}
