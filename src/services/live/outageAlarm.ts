import { MINUTE, SECOND } from '@wardline/domain/time/units'
import type { LiveStore } from '../../stores/liveStore'
import type { Core } from '../core'
import { isOnDuty } from './duty'

/** Longer than a change of network or a restart of the server takes. */
const SOUND_AFTER = 20 * SECOND
const REPEAT_INTERVAL = MINUTE

export interface OutageAlarm {
    /** Stops the sound for the rest of this outage. */
    readonly silenceOutage: () => void
}

/** Sounds while a desk stays offline, since a quiet desk would otherwise pass for a quiet night. */
export function createOutageAlarm(
    { devices: { alarm }, session }: Core,
    store: LiveStore,
): OutageAlarm {
    let timer: ReturnType<typeof setTimeout> | undefined

    function sound(): void {
        timer = setTimeout(sound, REPEAT_INTERVAL)
        alarm.warn()
        store.setState({ outage: 'sounding' })
    }

    store.subscribe(({ connectionStatus, outage }) => {
        const isOffline =
            connectionStatus === 'offline' && isOnDuty(session.store.getState())
        if (isOffline === (outage !== null)) return
        clearTimeout(timer)
        if (isOffline) timer = setTimeout(sound, SOUND_AFTER)
        store.setState({ outage: isOffline ? 'brief' : null })
    })

    return {
        silenceOutage: () => {
            clearTimeout(timer)
            store.setState(({ outage }) => ({ outage: outage && 'silenced' }))
        },
    }
}
