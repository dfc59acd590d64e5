import { isSerious } from '@wardline/domain/alerts/escalation'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { MAX_SNAPSHOT_ROUTINE_ALERTS } from '@wardline/domain/live/frames'
import type { LiveRecord, RecordOf } from '@wardline/domain/live/records'
import { createStore, type StoreApi } from 'zustand/vanilla'

/** While it is `reconnecting`, alerts are polled. It is `offline` once a poll has failed too. */
export type ConnectionStatus = 'live' | 'reconnecting' | 'offline'

/** A desk's time offline, from the moment that it begins. */
type Outage = 'brief' | 'sounding' | 'silenced'

export type AlertsById = Readonly<Record<string, Alert>>
export type RecordsById = Readonly<Record<string, LiveRecord>>

export interface LiveState {
    readonly connectionStatus: ConnectionStatus
    /** When the alerts were last known to be complete. Null until they first are. */
    readonly syncedAt: number | null
    /** Events may have been missed since then: a poll has failed, or none has answered yet after a long silence. */
    readonly stale: boolean
    readonly outage: Outage | null
    /** Every unresolved alert, and those lately seen resolved. A patroller has only their own emergencies. */
    readonly alerts: AlertsById
    /** Every live record that has not ended, and those lately seen to end. */
    readonly records: RecordsById
    readonly soundBlocked: boolean
}

export type LiveStore = StoreApi<LiveState>

export function createLiveStore(): LiveStore {
    return createStore<LiveState>(() => ({
        connectionStatus: 'reconnecting',
        syncedAt: null,
        stale: false,
        outage: null,
        alerts: {},
        records: {},
        soundBlocked: false,
    }))
}

export function getRecords<Kind extends LiveRecord['kind']>(
    records: RecordsById,
    kind: Kind,
): RecordOf<Kind>[] {
    return Object.values(records).filter(
        (record): record is RecordOf<Kind> => record.kind === kind,
    )
}

export function isEmergency({ facts }: Alert): boolean {
    return facts.type === 'emergency'
}

export function isActiveEmergency(alert: Alert): boolean {
    return isEmergency(alert) && alert.status !== 'resolved'
}

/** Whether the server may have older routine alerts than these. */
export function isTruncated(unresolved: readonly Alert[]): boolean {
    return (
        unresolved.filter((alert) => !isEmergency(alert)).length >=
        MAX_SNAPSHOT_ROUTINE_ALERTS
    )
}

/** Someone may be in danger. */
export function isCritical({ facts: { type } }: Alert): boolean {
    return (
        type === 'emergency' ||
        type === 'high_occurrence' ||
        type === 'lost_contact'
    )
}

function getRank(alert: Alert): number {
    return (
        (isEmergency(alert) ? 0 : 8) +
        (alert.sentByMistake ? 4 : 0) +
        (alert.status === 'open' ? 0 : 2) +
        (isCritical(alert) ? 0 : 1)
    )
}

/**
 * Real emergencies, then those sent by mistake, each with the longest waiting on top. Then routine alerts, the critical and
 * the new on top. Open ones lead all three groups.
 */
export function getUnresolvedAlerts(alerts: AlertsById): Alert[] {
    return Object.values(alerts)
        .filter(({ status }) => status !== 'resolved')
        .sort(
            (one, other) =>
                getRank(one) - getRank(other) ||
                (one.waitingSince - other.waitingSince) *
                    (isEmergency(one) ? 1 : -1) ||
                one.id.localeCompare(other.id),
        )
}

/** The unresolved ones, in the same order. */
export function getEmergencies(alerts: AlertsById): Alert[] {
    return getUnresolvedAlerts(alerts).filter(isEmergency)
}

/** The serious alerts that nobody has acknowledged, in the same order. */
export function getUnansweredSerious(alerts: AlertsById): Alert[] {
    return getUnresolvedAlerts(alerts).filter(
        ({ status, facts }) => status === 'open' && isSerious(facts),
    )
}
