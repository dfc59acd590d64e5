import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import {
    type ClientFrame,
    HEARTBEAT_INTERVAL,
    type ServerFrame,
} from '@wardline/domain/live/frames'
import { SECOND } from '@wardline/domain/time/units'
import {
    isTruncated,
    type LiveState,
    type LiveStore,
    getUnresolvedAlerts,
} from '../../stores/liveStore'
import { onReconnect } from '../../stores/connectivityStore'
import type { Core } from '../core'
import { createAlertCache } from './alertCache'
import { createLiveSocket } from './liveSocket'

const POLL_EVERY = 3 * SECOND
const POLL_PATIENCE = 8 * SECOND

export interface WatchEvents {
    readonly onFrame: (frame: ServerFrame) => void
    /** A poll was answered while the socket is down. */
    readonly onPolled: () => void
}

export interface Watch {
    readonly send: (frame: ClientFrame) => void
    readonly poll: () => Promise<void>
    readonly reconnect: () => void
    readonly expectReply: () => (alerts: readonly Alert[]) => void
    readonly end: () => void
}

/** Keeps the store true for one sign-in: by the socket, and by polling whenever that is down. */
export function beginWatch(
    { api, clock, devices, connectivity, session, updates }: Core,
    store: LiveStore,
    token: string,
    events: WatchEvents,
): Watch {
    const ledger = createAlertCache()
    let connected = ledger.mark()
    let nextPoll: ReturnType<typeof setTimeout> | undefined
    let polling: Promise<void> | undefined
    let hasEnded = false
    // The server sends only the newest routine alerts, so the older ones are asked for once there is room.
    let wasCutShort = false

    const isLive = (): boolean => store.getState().connectionStatus === 'live'

    function missedHeartbeat(): boolean {
        const { syncedAt } = store.getState()
        return (
            syncedAt !== null && clock.now() - syncedAt > 2 * HEARTBEAT_INTERVAL
        )
    }

    function publish(changes?: Partial<LiveState>): void {
        if (!hasEnded) store.setState({ alerts: ledger.alerts(), ...changes })
    }

    function pollLater(): void {
        nextPoll = setTimeout(() => void poll(), POLL_EVERY)
    }

    async function pollOnce(): Promise<void> {
        const asked = ledger.mark()
        const reply = await api
            .withTimeout(POLL_PATIENCE)(alertsApi.current)
            .catch(() => null)
        polling = undefined
        if (hasEnded) return
        if (reply) {
            ledger.takePoll(reply.alerts, asked)
            wasCutShort = isTruncated(reply.alerts)
        }
        if (isLive()) {
            publish()
            return
        }
        pollLater()
        publish(
            reply
                ? {
                      connectionStatus: 'reconnecting',
                      syncedAt: clock.now(),
                      stale: false,
                  }
                : { connectionStatus: 'offline', stale: true },
        )
        if (reply) events.onPolled()
    }

    function poll(): Promise<void> {
        clearTimeout(nextPoll)
        polling ??= pollOnce()
        return polling
    }

    function onFrame(frame: ServerFrame): void {
        if (frame.type === 'snapshot') {
            clearTimeout(nextPoll)
            clock.sync(frame.now)
            ledger.takeSnapshot(frame.alerts, connected)
            wasCutShort = isTruncated(frame.alerts)
            publish({
                connectionStatus: 'live',
                syncedAt: frame.now,
                stale: false,
            })
        } else if (frame.type === 'heartbeat' && isLive()) {
            clock.sync(frame.now)
            publish({ syncedAt: frame.now })
            if (
                wasCutShort &&
                !isTruncated(getUnresolvedAlerts(ledger.alerts()))
            )
                void poll()
        } else if ('alert' in frame) {
            ledger.takeEvent(frame.alert)
            publish()
        }
        events.onFrame(frame)
    }

    function fallBackOnPolling(): void {
        if (isLive()) publish({ connectionStatus: 'reconnecting' })
        if (missedHeartbeat()) publish({ stale: true })
        void poll()
    }

    const socket = createLiveSocket(devices.network, token, {
        onFrame,
        onLost: fallBackOnPolling,
        // It may have been an alert.
        onUnreadable: () => void poll(),
        onOutdated: () => {
            updates.setState({ outdated: true })
        },
        onDialling: () => {
            connected = ledger.mark()
        },
        onSignedOut: () => {
            session.store.setState({ expired: true })
        },
    })

    function startOver(): void {
        socket.dial()
        fallBackOnPolling()
    }

    const stops = [
        onReconnect(connectivity, () => {
            if (!isLive()) startOver()
        }),
        connectivity.subscribe((now, before) => {
            if (before.connected && !now.connected) startOver()
        }),
        devices.system.onForeground(() => {
            // The watchdog does not run while the app is suspended.
            if (!isLive() || missedHeartbeat()) startOver()
        }),
    ]
    socket.dial()
    pollLater()

    return {
        poll,
        send: socket.send,
        reconnect: startOver,
        expectReply: () => {
            const asked = ledger.mark()
            return (alerts) => {
                ledger.takeReply(alerts, asked)
                publish()
            }
        },
        end: () => {
            hasEnded = true
            clearTimeout(nextPoll)
            socket.hangUp()
            for (const stop of stops) stop()
            store.setState({
                connectionStatus: 'reconnecting',
                syncedAt: null,
                stale: false,
                alerts: {},
            })
        },
    }
}
