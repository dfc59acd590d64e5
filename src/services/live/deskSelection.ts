import {
    createSelectionStore,
    type SelectionStore,
    type SelectedItem,
    NO_SELECTION,
} from '../../stores/selectionStore'
import { getEmergencies, type LiveStore } from '../../stores/liveStore'
import type { Core } from '../core'
import { changedHands } from './duty'

export interface DeskSelection {
    readonly store: SelectionStore
    readonly select: (subject: SelectedItem | null) => void
}

/** What the desk's map and panel show. A new call for help fills an empty panel, and never replaces what is open. */
export function createDeskSelection(
    { session }: Core,
    live: LiveStore,
): DeskSelection {
    const store = createSelectionStore()

    function show(subject: SelectedItem | null): void {
        store.setState({ selected: subject })
    }

    live.subscribe(({ alerts }, before) => {
        if (alerts === before.alerts || store.getState().selected) return
        const call = getEmergencies(alerts).find(
            ({ id, presses }) => presses !== before.alerts[id]?.presses,
        )
        if (call) show({ kind: 'alert', id: call.id })
    })
    session.store.subscribe((now, before) => {
        if (changedHands(now, before)) store.setState(NO_SELECTION)
    })

    return { store, select: show }
}
