import {
    createFocusStore,
    type FocusStore,
    type Subject,
    UNFOCUSED,
} from '../../stores/focusStore'
import { emergenciesIn, type LiveStore } from '../../stores/liveStore'
import type { Core } from '../core'
import { changedHands } from './duty'

export interface Focus {
    readonly store: FocusStore
    readonly show: (subject: Subject | null) => void
    /** Shows an emergency as soon as the operator is not typing. */
    readonly offer: (alertId: string) => void
    /** Says that the operator is typing, until the result is called. */
    readonly hold: () => () => void
}

/** Turns the desk's map and panel to each new call for help. */
export function createFocus({ session }: Core, live: LiveStore): Focus {
    const store = createFocusStore()
    let holds = 0
    let offered: string | null = null

    function show(subject: Subject | null): void {
        offered = null
        store.setState({ subject })
    }

    function takeOffer(): void {
        const waiting = emergenciesIn(live.getState().alerts).find(
            ({ id }) => id === offered,
        )
        if (waiting && holds === 0) show({ kind: 'alert', id: waiting.id })
    }

    function offer(alertId: string): void {
        offered = alertId
        takeOffer()
    }

    live.subscribe(({ alerts }, before) => {
        if (alerts === before.alerts) return
        const call = emergenciesIn(alerts).find(
            ({ id, presses }) => presses !== before.alerts[id]?.presses,
        )
        if (call) offer(call.id)
    })
    session.store.subscribe((now, before) => {
        if (changedHands(now, before)) store.setState(UNFOCUSED)
    })

    return {
        store,
        show,
        offer,
        hold: () => {
            holds += 1
            return () => {
                holds -= 1
                takeOffer()
            }
        },
    }
}
