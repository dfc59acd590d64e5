import type { KeyValueStorage } from '../../../device/devices'
import type { SosStore } from '../../../stores/sosStore'
import { takeTurns } from '../inTurn'
import { parseRow } from '../rows'
import { SOS_FORMAT, type SosRecord, storedSos, withAlert } from './sosRecord'

export interface SosShelf {
    readonly restored: Promise<void>
    readonly close: () => void
}

function rowOf({ unsent, pressId, alert, dismissed }: SosRecord): string {
    return JSON.stringify({
        format: SOS_FORMAT,
        unsent,
        pressId,
        alert,
        dismissed,
    })
}

/** Keeps one patroller's SOS on the device. Nothing waits for it, so a full or slow disk never holds up a press. */
export function keepSos(
    storage: KeyValueStorage,
    patrollerId: string,
    store: SosStore,
): SosShelf {
    const key = `wardline.sos.${patrollerId}`
    const inTurn = takeTurns()
    let isRead = false
    let isClosed = false
    // Once the phone has changed hands, the store is someone else's.
    let latest = store.getState()

    async function read(): Promise<void> {
        const stored = parseRow(storedSos, await storage.getItem(key))
        isRead = true
        if (!stored || isClosed) return
        // SOS may have been pressed, and even answered, while the row was being read.
        const since = store.getState()
        const merged: SosRecord = {
            alert: stored.alert,
            dismissed: stored.dismissed,
            unsent: [...stored.unsent, ...since.unsent],
            pressId: stored.pressId,
        }
        store.setState({
            ...(since.alert ? withAlert(merged, since.alert) : merged),
            ...(since.pressId && { pressId: since.pressId }),
        })
    }

    // A row that has not been read yet may hold an unsent press, so it is never written over.
    async function save(): Promise<void> {
        if (!isRead) await read()
        await storage.setItem(key, rowOf(latest))
    }

    function report(unsaved: boolean): void {
        if (!isClosed && unsaved !== latest.unsaved) store.setState({ unsaved })
    }

    const unsubscribe = store.subscribe((now, before) => {
        latest = store.getState()
        if (rowOf(now) === rowOf(before)) return
        void inTurn(save)
            .then(
                () => false,
                () => true,
            )
            .then(report)
    })

    return {
        restored: inTurn(read).catch(() => undefined),
        close: () => {
            isClosed = true
            unsubscribe()
        },
    }
}
