import { HEARTBEAT_TIMEOUT } from '@wardline/domain/live/frames'
import { MINUTE } from '@wardline/domain/time/units'
import { isInBackground } from '../../../stores/appStateStore'
import type { Core } from '../../core'
import { combineDisposers, type Dispose } from '../../dispose'
import type { LiveFeed } from '../../live/liveFeed'
import type { News } from '../notifications/news'
import type { Reminders } from '../notifications/reminders'
import type { Outbox } from '../outbox/outbox'
import type { Sos } from '../sos/sos'
import { isSosActive } from '../sos/sosRecord'
import { SOS_RETRY_INTERVAL } from '../sos/sosSender'
import type { LocationWatcher } from '../tracking/locationWatcher'
import type { TrackRecorder } from '../tracking/trackRecorder'
import type { UrgentWrites } from '../urgent/urgentWrites'
import type { Welfare } from '../welfare/welfare'
import { createOutboxKeepAlive } from './outboxKeepAlive'

const RECONNECT_INTERVAL = MINUTE / 2

export interface BackgroundWorkDeps extends Core {
    readonly live: LiveFeed
    readonly locationWatcher: LocationWatcher
    readonly news: News
    readonly outbox: Outbox
    readonly reminders: Reminders
    readonly sos: Sos
    readonly trackRecorder: TrackRecorder
    readonly urgent: UrgentWrites
    readonly welfare: Welfare
}

export interface BackgroundWork {
    readonly start: () => Dispose
}

/**
 * Android pauses timers in the background, so this does all that they would have. Fixes wake it, and so do the
 * socket's heartbeats, which still come where there is no fix.
 */
export function createBackgroundWork(
    deps: BackgroundWorkDeps,
    restored: Promise<void>,
): BackgroundWork {
    const {
        appState,
        clock,
        devices,
        errorLog,
        live,
        locationWatcher,
        outbox,
        sos,
    } = deps
    const keepAlive = createOutboxKeepAlive(deps)
    let wokenAt = 0
    let reconnectedAt = 0

    const isWithin = (span: number, at: number | null): boolean =>
        Math.abs(clock.now() - (at ?? 0)) < span

    function hasSocket(): boolean {
        const { connectionStatus, syncedAt } = live.store.getState()
        return (
            connectionStatus === 'live' && isWithin(HEARTBEAT_TIMEOUT, syncedAt)
        )
    }

    async function reconnectIfDue(): Promise<void> {
        if (hasSocket() || isWithin(RECONNECT_INTERVAL, reconnectedAt)) return
        reconnectedAt = clock.now()
        live.reconnect()
        await live.poll()
        await deps.news.catchUp()
    }

    async function send(): Promise<void> {
        await sos.sendNow()
        await deps.urgent.sendNow()
        const { stall } = outbox.store.getState()
        // Signal may have come back at any moment, so only a server's error makes it wait for the backoff.
        if (!stall?.answered || clock.now() >= stall.retryAt)
            await outbox.sendNow()
    }

    async function wake(): Promise<void> {
        // iOS ignores the interval that it is asked for, and gives a fix every second.
        if (
            !isInBackground(appState.getState()) ||
            isWithin(SOS_RETRY_INTERVAL, wokenAt)
        )
            return
        wokenAt = clock.now()

        const requests = Promise.all([
            send(),
            deps.welfare.update(),
            deps.trackRecorder.update(),
            reconnectIfDue(),
            isSosActive(sos.store.getState()) && !hasSocket() && live.poll(),
        ])
        devices.alarm.renew?.()
        deps.reminders.update()
        keepAlive.update()
        await requests
        await locationWatcher.settled()
    }

    const logError = errorLog.catchAs('background')

    devices.locator.onBackgroundFixes(async (fixes) => {
        await restored
        await locationWatcher.addFixes(fixes)
        const work = wake().catch(logError)
        // Android rations the time of the jobs that bring fixes, so none waits for the network. The exception is an app
        // that was launched for this job: it is shut down 2 s after it, with its requests.
        if (appState.getState().leftAt === null) await work
    })

    return {
        start: () =>
            combineDisposers(
                keepAlive.start(),
                live.onFrame(({ type }) => {
                    if (type === 'heartbeat') wake().catch(logError)
                }),
                // The poll that follows a lost socket may be the last thing to wake a phone with no fix.
                live.onPolled(() => {
                    if (isInBackground(appState.getState()))
                        reconnectIfDue().catch(logError)
                }),
            ),
    }
}
