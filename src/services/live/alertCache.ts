import type { Alert } from '@wardline/domain/alerts/schemas'
import type { AlertsById } from '../../stores/liveStore'

// Enough that no copy still on its way can outlive the memory of its alert's resolution.
const RESOLVED_KEPT = 500

/** Merges what the socket, polls and replies say about alerts, in whatever order they arrive. */
export interface AlertCache {
    readonly alerts: () => AlertsById
    /** A moment in the order in which things were heard. Take one before asking the server. */
    readonly mark: () => number
    readonly takeEvent: (alert: Alert) => void
    readonly takeSnapshot: (alerts: readonly Alert[], connected: number) => void
    readonly takePoll: (alerts: readonly Alert[], asked: number) => void
    readonly takeReply: (alerts: readonly Alert[], asked: number) => void
}

interface Entry {
    readonly alert: Alert
    readonly heard: number
}

export function createAlertCache(): AlertCache {
    // In the order last changed, so that the resolved ones to forget come first.
    const entries = new Map<string, Entry>()
    let published: AlertsById | null = null
    let moment = 0
    let lastSnapshot = 0
    let lastWholeSet = 0

    function mark(): number {
        moment += 1
        return moment
    }

    function forget(id: string): void {
        entries.delete(id)
        published = null
    }

    function keep(alert: Alert): void {
        forget(alert.id)
        entries.set(alert.id, { alert, heard: mark() })
    }

    function keepIfNewer(alert: Alert): void {
        const known = entries.get(alert.id)
        if (!known || alert.version > known.alert.version) keep(alert)
    }

    /** The server read `alerts` after `asked`. Of those it left out, only what was heard after `spareFrom` stays. */
    function replace(
        alerts: readonly Alert[],
        asked: number,
        spareFrom: number,
    ): void {
        const listed = new Set(alerts.map(({ id }) => id))
        for (const [id, { alert, heard }] of entries) {
            if (
                !listed.has(id) &&
                alert.status !== 'resolved' &&
                heard < spareFrom
            )
                forget(id)
        }
        for (const alert of alerts) {
            const known = entries.get(alert.id)
            // Only a database restored from a backup counts backwards, and then it is still the one to believe.
            const wentBack =
                known &&
                known.heard < asked &&
                alert.version < known.alert.version
            if (wentBack) keep(alert)
            else keepIfNewer(alert)
        }
        lastWholeSet = mark()
    }

    function publish(): AlertsById {
        const resolved = [...entries.values()].filter(
            ({ alert }) => alert.status === 'resolved',
        )
        for (const { alert } of resolved.slice(0, -RESOLVED_KEPT))
            entries.delete(alert.id)
        return Object.fromEntries(
            [...entries].map(([id, { alert }]) => [id, alert]),
        )
    }

    return {
        mark,
        alerts: () => {
            published ??= publish()
            return published
        },
        takeEvent: keepIfNewer,
        takeSnapshot: (alerts, connected) => {
            // Whatever was raised after the snapshot was read follows it on the socket, so nothing needs sparing.
            replace(alerts, connected, Infinity)
            lastSnapshot = lastWholeSet
        },
        takePoll: (alerts, asked) => {
            if (asked > lastSnapshot) replace(alerts, asked, asked)
        },
        takeReply: (alerts, asked) => {
            // An alert that a later set left out may have been resolved since this reply was written.
            for (const alert of alerts) {
                if (asked > lastWholeSet || entries.has(alert.id))
                    keepIfNewer(alert)
            }
        },
    }
}
