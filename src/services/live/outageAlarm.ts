import { MINUTE, SECOND } from '@wardline/domain/time/units'
import type { LiveStore } from '../../stores/liveStore'
import type { Core } from '../core'
import type { Dispose } from '../dispose'

/** Longer than a change of network or a restart of the server takes. */
const SOUND_AFTER = 20 * SECOND
const REPEAT_INTERVAL = MINUTE

export interface OutageAlarm {
    readonly start: () => Dispose
    /** Stops the sound for the rest of this outage. */
    readonly silence: () => void
}

/** Sounds while a desk stays offline, since the operator would otherwise assume that nothing is happening. */
export function createOutageAlarm(
    { devices: { alarm } }: Core,
    store: LiveStore,
): OutageAlarm {
    let timer: ReturnType<typeof setTimeout> | undefined

    function sound(): void {
        timer = setTimeout(sound, REPEAT_INTERVAL)
        alarm.warn()
        store.setState({ outage: 'sounding' })
    }

    function setOffline(isOffline: boolean): void {
        if (isOffline === (store.getState().outage !== null)) return
        clearTimeout(timer)
        if (isOffline) timer = setTimeout(sound, SOUND_AFTER)
        store.setState({ outage: isOffline ? 'brief' : null })
    }

    return {
        start: () => {
            const unsubscribe = store.subscribe(({ connectionStatus }) => {
                setOffline(connectionStatus === 'offline')
            })
            return () => {
                unsubscribe()
                setOffline(false)
            }
        },
        silence: () => {
            clearTimeout(timer)
            store.setState(({ outage }) => ({ outage: outage && 'silenced' }))
        },
    }
}
