import type { Alert } from '@wardline/domain/alerts/schemas'
import type { AlertsById } from '../../stores/liveStore'

// Enough that a late copy of a resolved alert is still recognised as stale.
const MAX_RESOLVED = 500

/** Merges what the socket, polls and replies say about alerts, in whatever order they arrive. */
export interface AlertCache {
    readonly alerts: () => AlertsById
    /** A sequence number that orders requests against received data. Take one before each request. */
    readonly nextSeq: () => number
    readonly applyEvent: (alert: Alert) => void
    readonly applySnapshot: (
        alerts: readonly Alert[],
        connectSeq: number,
    ) => void
    readonly applyPoll: (alerts: readonly Alert[], requestSeq: number) => void
    readonly applyReply: (alerts: readonly Alert[], requestSeq: number) => void
}

interface Entry {
    readonly alert: Alert
    readonly receivedSeq: number
}

export function createAlertCache(): AlertCache {
    // In the order last changed, so that the resolved ones to forget come first.
    const entries = new Map<string, Entry>()
    let byId: AlertsById | null = null
    let seq = 0
    let lastSnapshotSeq = 0
    let lastFullSetSeq = 0

    function nextSeq(): number {
        seq += 1
        return seq
    }

    function remove(id: string): void {
        entries.delete(id)
        byId = null
    }

    function put(alert: Alert): void {
        remove(alert.id)
        entries.set(alert.id, { alert, receivedSeq: nextSeq() })
    }

    function putIfNewer(alert: Alert): void {
        const known = entries.get(alert.id)
        if (!known || alert.version > known.alert.version) put(alert)
    }

    /** The server read `alerts` after `requestSeq`. Of those it left out, only what was received after `keepFromSeq` stays. */
    function replace(
        alerts: readonly Alert[],
        requestSeq: number,
        keepFromSeq: number,
    ): void {
        const listed = new Set(alerts.map(({ id }) => id))
        for (const [id, { alert, receivedSeq }] of entries) {
            if (
                !listed.has(id) &&
                alert.status !== 'resolved' &&
                receivedSeq < keepFromSeq
            )
                remove(id)
        }
        for (const alert of alerts) {
            const known = entries.get(alert.id)
            // Only a database restored from a backup counts backwards, and then it is still the one to believe.
            const wentBack =
                known &&
                known.receivedSeq < requestSeq &&
                alert.version < known.alert.version
            if (wentBack) put(alert)
            else putIfNewer(alert)
        }
        lastFullSetSeq = nextSeq()
    }

    function buildById(): AlertsById {
        const resolved = [...entries.values()].filter(
            ({ alert }) => alert.status === 'resolved',
        )
        for (const { alert } of resolved.slice(0, -MAX_RESOLVED))
            entries.delete(alert.id)
        return Object.fromEntries(
            [...entries].map(([id, { alert }]) => [id, alert]),
        )
    }

    return {
        nextSeq,
        alerts: () => {
            byId ??= buildById()
            return byId
        },
        applyEvent: putIfNewer,
        applySnapshot: (alerts, connectSeq) => {
            // Whatever was raised after the snapshot was read follows it on the socket, so nothing needs sparing.
            replace(alerts, connectSeq, Infinity)
            lastSnapshotSeq = lastFullSetSeq
        },
        applyPoll: (alerts, requestSeq) => {
            if (requestSeq > lastSnapshotSeq)
                replace(alerts, requestSeq, requestSeq)
        },
        applyReply: (alerts, requestSeq) => {
            // An alert that a later set left out may have been resolved since this reply was written.
            for (const alert of alerts) {
                if (requestSeq > lastFullSetSeq || entries.has(alert.id))
                    putIfNewer(alert)
            }
        },
    }
}
