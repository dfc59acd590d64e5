import { isDisproved } from '@wardline/domain/alerts/disproof'
import { DIGEST_AFTER, isSerious } from '@wardline/domain/alerts/escalation'
import { type AlertFacts, alertType } from '@wardline/domain/alerts/schemas'
import type { Position } from '@wardline/domain/geo/position'
import { getAcceptedPosition } from '@wardline/domain/geo/positionFilter'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { Db } from '../db/database.ts'
import type { AlertRow } from '../db/tables/alerts.ts'
import { selectAlertLocation } from './locationQueries.ts'
import {
    insertAlertOnce,
    lockLostContacts,
    lockRoundAlerts,
    type RoundAlertFilter,
    selectLiveEmergencyCount,
} from './queries.ts'
import { insertEntries, type NewEntry } from './timelineQueries.ts'
import { type AlertUpdate, applyAlertUpdate } from './updateOperations.ts'

export interface NewAlert {
    readonly orgId: string
    readonly roundId: string
    readonly patrollerId: string | null
    readonly facts: AlertFacts
    /** Within a round and a type, a key raises one alert for ever, even after that one is resolved. */
    readonly onceKey: string
    readonly raisedAt: number
    readonly position?: Position | null
}

/** Raises a routine alert, which reaches the desks when the transaction commits. */
export async function raiseAlert(
    db: Db,
    {
        orgId,
        roundId,
        patrollerId,
        facts,
        onceKey,
        raisedAt,
        position: fix,
    }: NewAlert,
    now: number,
): Promise<void> {
    const receivedAt = new Date(now)
    const position = fix ? getAcceptedPosition(null, [fix]) : null
    const alert = await insertAlertOnce(db, {
        ...(await selectAlertLocation(db, { orgId, roundId, position })),
        org_id: orgId,
        round_id: roundId,
        patroller_id: patrollerId,
        type: facts.type,
        facts,
        once_key: onceKey,
        position,
        raised_at: new Date(raisedAt),
        received_at: receivedAt,
        waiting_since: receivedAt,
        notified_at: receivedAt,
        mail_due_at: isSerious(facts) ? new Date(now + DIGEST_AFTER) : null,
    })
    if (!alert) return
    const reported =
        facts.type === 'high_occurrence' || facts.type === 'nfc_mismatch'
    await insertEntries(
        db,
        alert.id,
        [
            {
                kind: 'raised',
                at: raisedAt,
                byId: reported ? patrollerId : null,
            },
            { kind: 'received' },
        ],
        now,
    )
}

/** Locks a round's routine alerts in one go, for a transaction that may come to change several. An SOS is never held up. */
export function lockRoutineAlerts(
    db: Db,
    roundId: string,
): Promise<AlertRow[]> {
    const types = alertType.options.filter((type) => type !== 'emergency')
    return lockRoundAlerts(db, { roundId, types })
}

/** Adds an entry to a round's alerts of those types, resolved or not. */
export async function addToTimelines(
    db: Db,
    filter: RoundAlertFilter,
    entry: NewEntry,
    now: number,
): Promise<void> {
    for (const alert of await lockRoundAlerts(db, filter))
        await applyAlertUpdate(db, alert, { change: {}, entries: [entry] }, now)
}

function getSelfResolve(now: number, ...causes: NewEntry[]): AlertUpdate {
    return {
        change: { status: 'resolved', resolved_at: new Date(now) },
        entries: [...causes, { kind: 'resolved' }],
    }
}

/** Resolves those of the round's alerts that its evidence now contradicts, whoever has acknowledged them. */
export async function resolveDisproved(
    db: Db,
    round: Round,
    now: number,
): Promise<void> {
    for (const alert of await lockRoutineAlerts(db, round.id)) {
        if (alert.status !== 'resolved' && isDisproved(alert.facts, round))
            await applyAlertUpdate(db, alert, getSelfResolve(now), now)
    }
}

/** For a round whose phone has just made a request. */
export async function resolveLostContact(
    db: Db,
    roundId: string,
    now: number,
): Promise<void> {
    const restored = getSelfResolve(now, { kind: 'contact_restored' })
    for (const alert of await lockLostContacts(db, roundId))
        await applyAlertUpdate(db, alert, restored, now)
}

export function countLiveEmergencies(
    db: Db,
    { orgId, userId }: { readonly orgId: string; readonly userId?: string },
): Promise<number> {
    return selectLiveEmergencyCount(db, orgId, userId)
}
