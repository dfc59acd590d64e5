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
}

/** What the desk's map and panel show. A new call for help fills an empty panel, and never replaces what is open. */
export function createFocus({ session }: Core, live: LiveStore): Focus {
    const store = createFocusStore()

    function show(subject: Subject | null): void {
        store.setState({ subject })
    }

    live.subscribe(({ alerts }, before) => {
        if (alerts === before.alerts || store.getState().subject) return
        const call = emergenciesIn(alerts).find(
            ({ id, presses }) => presses !== before.alerts[id]?.presses,
        )
        if (call) show({ kind: 'alert', id: call.id })
    })
    session.store.subscribe((now, before) => {
        if (changedHands(now, before)) store.setState(UNFOCUSED)
    })

    return { store, show }
}
