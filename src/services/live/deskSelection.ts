import {
    createSelectionStore,
    type SelectionStore,
    type SelectedItem,
    NO_SELECTION,
} from '../../stores/selectionStore'
import { getEmergencies, type LiveStore } from '../../stores/liveStore'
import type { Dispose } from '../dispose'

export interface DeskSelection {
    readonly store: SelectionStore
    readonly start: () => Dispose
    readonly select: (selected: SelectedItem | null) => void
}

/** What the desk's map and panel show. A new call for help fills an empty panel, and never replaces what is open. */
export function createDeskSelection(live: LiveStore): DeskSelection {
    const store = createSelectionStore()

    function select(selected: SelectedItem | null): void {
        store.setState({ selected })
    }

    function start(): Dispose {
        const unsubscribe = live.subscribe(({ alerts }, before) => {
            if (alerts === before.alerts || store.getState().selected) return
            const call = getEmergencies(alerts).find(
                ({ id, presses }) => presses !== before.alerts[id]?.presses,
            )
            if (call) select({ kind: 'alert', id: call.id })
        })
        return () => {
            unsubscribe()
            store.setState(NO_SELECTION)
        }
    }

    return { store, start, select }
}
