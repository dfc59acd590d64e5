import { SERIOUS_CHIME_INTERVAL } from '@wardline/domain/alerts/escalation'
import { getUnansweredSerious, type LiveStore } from '../../stores/liveStore'
import type { Core } from '../core'
import { combineDisposers, type Dispose } from '../dispose'

/** Chimes at intervals while any serious alert is unacknowledged, even with routine notifications off. */
export function chimeWhileUnanswered(
    { devices: { alarm } }: Core,
    store: LiveStore,
): Dispose {
    let timer: ReturnType<typeof setInterval> | undefined

    function stop(): void {
        clearInterval(timer)
        timer = undefined
    }

    return combineDisposers(
        stop,
        store.subscribe(({ alerts }, before) => {
            if (alerts === before.alerts) return
            if (getUnansweredSerious(alerts).length === 0) stop()
            else timer ??= setInterval(alarm.chime, SERIOUS_CHIME_INTERVAL)
        }),
    )
}
