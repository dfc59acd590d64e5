import { HEARTBEAT_EVERY, SILENCE_LIMIT } from '@wardline/domain/live/frames'
import { MINUTE, SECOND } from '@wardline/domain/time/units'

/** These watch real links, so they run on real timers and not on the clock that is handed in. */
const USUAL_LINK_TIMINGS = {
    helloWithin: 10 * SECOND,
    heartbeatEvery: HEARTBEAT_EVERY,
    clientSilence: SILENCE_LIMIT,
    /** How often an open socket's token is looked up again, which also renews it. */
    recheckEvery: 5 * MINUTE,
    probeEvery: 2 * SECOND,
    listenSilence: 5 * SECOND,
    relistenAfter: SECOND / 2,
    /** How long sockets stay open without LISTEN, before they are sent to find another process or to poll. */
    deafGrace: 2 * SECOND,
}

export type LinkTimings = Readonly<typeof USUAL_LINK_TIMINGS>

export function linkTimingsOf(settings: {
    readonly linkTimings?: Partial<LinkTimings>
}): LinkTimings {
    return { ...USUAL_LINK_TIMINGS, ...settings.linkTimings }
}
