import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import {
    type ClientFrame,
    HEARTBEAT_INTERVAL,
    type ServerFrame,
} from '@wardline/domain/live/frames'
import type { LiveRecord } from '@wardline/domain/live/records'
import { SECOND } from '@wardline/domain/time/units'
import {
    isTruncated,
    type LiveState,
    type LiveStore,
    getUnresolvedAlerts,
} from '../../stores/liveStore'
import { isInBackground, onBackgroundChange } from '../../stores/appStateStore'
import { onReconnect } from '../../stores/connectivityStore'
import { ignoreApiError } from '../apiError'
import type { Core } from '../core'
import { combineDisposers } from '../dispose'
import { createLiveSocket } from './liveSocket'
import { createSequence, createVersionedCache } from './versionedCache'

const POLL_INTERVAL = 3 * SECOND
const POLL_TIMEOUT = 8 * SECOND

export interface LiveConnectionEvents {
    readonly onFrame: (frame: ServerFrame) => void
    /** A poll was answered while the socket is down. */
    readonly onPolled: () => void
}

export type ApplyReply = (
    alerts: readonly Alert[],
    records?: readonly LiveRecord[],
) => void

export interface LiveConnection {
    readonly send: (frame: ClientFrame) => void
    readonly poll: () => Promise<void>
    readonly reconnect: () => void
    readonly expectReply: () => ApplyReply
    readonly updateRecord: (record: LiveRecord) => void
    readonly close: () => void
}

/** Keeps the store current for one token: by the socket, and by polling whenever that is down. */
export function openLiveConnection(
    {
        api,
        appState,
        clock,
        devices,
        connectivity,
        errorLog,
        session,
        updates,
    }: Core,
    store: LiveStore,
    token: string,
    events: LiveConnectionEvents,
): LiveConnection {
    const nextSeq = createSequence()
    const alertCache = createVersionedCache<Alert>(
        nextSeq,
        ({ status }) => status === 'resolved',
    )
    const recordCache = createVersionedCache<LiveRecord>(
        nextSeq,
        ({ endedAt }) => endedAt !== null,
    )
    let connectSeq = nextSeq()
    let nextPoll: ReturnType<typeof setTimeout> | undefined
    let polling: Promise<void> | undefined
    let isClosed = false
    // The server sends only the newest routine alerts, so the older ones are asked for once there is room.
    let wasTruncated = false

    const isLive = (): boolean => store.getState().connectionStatus === 'live'

    function missedHeartbeat(): boolean {
        const { syncedAt } = store.getState()
        return (
            syncedAt !== null && clock.now() - syncedAt > 2 * HEARTBEAT_INTERVAL
        )
    }

    function updateStore(changes?: Partial<LiveState>): void {
        if (!isClosed)
            store.setState({
                alerts: alertCache.byId(),
                records: recordCache.byId(),
                ...changes,
            })
    }

    function pollLater(): void {
        nextPoll = setTimeout(() => void poll(), POLL_INTERVAL)
    }

    async function pollOnce(): Promise<void> {
        const requestSeq = nextSeq()
        const reply = await api
            .withTimeout(POLL_TIMEOUT)(alertsApi.current)
            .catch(ignoreApiError)
        polling = undefined
        if (isClosed) return
        if (reply) {
            alertCache.applyPoll(reply.alerts, requestSeq)
            recordCache.applyPoll(reply.records, requestSeq)
            wasTruncated = isTruncated(reply.alerts)
        }
        if (isLive()) {
            updateStore()
            return
        }
        pollLater()
        updateStore(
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
            alertCache.applySnapshot(frame.alerts, connectSeq)
            recordCache.applySnapshot(frame.records, connectSeq)
            wasTruncated = isTruncated(frame.alerts)
            updateStore({
                connectionStatus: 'live',
                syncedAt: frame.now,
                stale: false,
            })
        } else if (frame.type === 'heartbeat' && isLive()) {
            clock.sync(frame.now)
            updateStore({ syncedAt: frame.now })
            if (
                wasTruncated &&
                !isTruncated(getUnresolvedAlerts(alertCache.byId()))
            )
                void poll()
        } else if ('alert' in frame) {
            alertCache.applyEvent(frame.alert)
            updateStore()
        } else if ('record' in frame) {
            recordCache.applyEvent(frame.record)
            updateStore()
        }
        events.onFrame(frame)
    }

    function fallBackOnPolling(): void {
        if (isLive()) updateStore({ connectionStatus: 'reconnecting' })
        if (missedHeartbeat()) updateStore({ stale: true })
        void poll()
    }

    const isAway = (): boolean => isInBackground(appState.getState())
    const socket = createLiveSocket(devices.network, token, isAway, {
        onFrame,
        onLost: (error) => {
            errorLog.record('socket.stop', error)
            fallBackOnPolling()
        },
        onUnreadable: (error) => {
            errorLog.record('socket.parse', error)
            // It may have been an alert.
            void poll()
        },
        onOutdated: () => {
            updates.setState({ outdated: true })
        },
        onConnecting: () => {
            connectSeq = nextSeq()
        },
        onSignedOut: () => {
            session.store.setState({ expired: true })
        },
    })

    function reconnect(): void {
        socket.connect()
        fallBackOnPolling()
    }

    const unsubscribe = combineDisposers(
        onReconnect(connectivity, () => {
            if (!isLive()) reconnect()
        }),
        connectivity.subscribe((now, before) => {
            if (before.connected && !now.connected) reconnect()
        }),
        onBackgroundChange(appState, socket.sendHeartbeat),
        devices.system.onForeground(() => {
            // The watchdog does not run while the app is suspended.
            if (!isLive() || missedHeartbeat()) reconnect()
        }),
    )
    socket.connect()
    pollLater()

    return {
        poll,
        send: socket.send,
        reconnect,
        expectReply: () => {
            const requestSeq = nextSeq()
            return (alerts, records = []) => {
                alertCache.applyReply(alerts, requestSeq)
                recordCache.applyReply(records, requestSeq)
                updateStore()
            }
        },
        updateRecord: (record) => {
            recordCache.applyReply([record], 0)
            updateStore()
        },
        close: () => {
            isClosed = true
            clearTimeout(nextPoll)
            socket.close()
            unsubscribe()
            store.setState({
                connectionStatus: 'reconnecting',
                syncedAt: null,
                stale: false,
                alerts: {},
                records: {},
            })
        },
    }
}
