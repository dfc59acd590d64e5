import {
    HEARTBEAT_INTERVAL,
    HEARTBEAT_TIMEOUT,
} from '@wardline/domain/live/frames'
import { MINUTE, SECOND } from '@wardline/domain/time/units'

/** These watch real connections, so they run on real timers and not on the injected clock. */
const DEFAULT_TIMINGS = {
    helloTimeout: 10 * SECOND,
    heartbeatInterval: HEARTBEAT_INTERVAL,
    clientTimeout: HEARTBEAT_TIMEOUT,
    /** How often an open socket's token is looked up again, which also renews it. */
    tokenCheckInterval: 5 * MINUTE,
    probeInterval: 2 * SECOND,
    listenTimeout: 5 * SECOND,
    listenRetryInterval: SECOND / 2,
    /** How long sockets stay open without LISTEN, before they are sent to find another process or to poll. */
    listenLostTimeout: 2 * SECOND,
}

export type ConnectionTimings = Readonly<typeof DEFAULT_TIMINGS>

export function getConnectionTimings(settings: {
    readonly connectionTimings?: Partial<ConnectionTimings>
}): ConnectionTimings {
    return { ...DEFAULT_TIMINGS, ...settings.connectionTimings }
}
