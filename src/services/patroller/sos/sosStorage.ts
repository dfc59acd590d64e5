import { SECOND } from '@wardline/domain/time/units'
import pLimit from 'p-limit'
import type { KeyValueStorage } from '../../../device/devices'
import type { SosStore } from '../../../stores/sosStore'
import { parseJson } from '../../storage'
import {
    SOS_FORMAT,
    type SosRecord,
    storedSos,
    withAlert,
    withPress,
} from './sosRecord'

const REREAD_INTERVAL = 5 * SECOND

export interface PersistedSos {
    readonly restored: Promise<void>
    /** Takes in presses that another tab of the same browser left, or that an earlier read failed to bring. */
    readonly reread: () => Promise<void>
    readonly close: () => void
}

function serialize({ unsent, pressId, alert, dismissed }: SosRecord): string {
    return JSON.stringify({
        format: SOS_FORMAT,
        unsent,
        pressId,
        alert,
        dismissed,
    })
}

/** Keeps one patroller's SOS on the device. Nothing waits for it, so a full or slow disk never holds up a press. */
export function persistSos(
    storage: KeyValueStorage,
    patrollerId: string,
    store: SosStore,
): PersistedSos {
    const key = `wardline.sos.${patrollerId}`
    const limit = pLimit(1)
    const known = new Set<string>()
    let isRead = false
    let isClosed = false
    // Once the phone has changed hands, the store is someone else's.
    let latest = store.getState()

    function restore(stored: SosRecord): void {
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

    function withOthers(stored: SosRecord | null): SosRecord {
        return (stored?.unsent ?? [])
            .filter((call) => call.kind === 'press')
            .filter(({ clientId }) => !known.has(clientId))
            .reduce<SosRecord>(withPress, latest)
    }

    /** Gives the record with every unsent press of the row in it. */
    async function read(): Promise<SosRecord> {
        const stored = parseJson(storedSos, await storage.getItem(key))
        if (stored && !isRead && !isClosed) restore(stored)
        isRead = true
        const merged = withOthers(stored)
        if (!isClosed) store.setState(merged)
        return merged
    }

    async function reread(): Promise<void> {
        await limit(read).catch(() => undefined)
    }

    // The row may hold an unsent press that is not known here, so it is never written over unread.
    async function save(): Promise<void> {
        await storage.setItem(key, serialize(await read()))
    }

    function setUnsaved(unsaved: boolean): void {
        if (!isClosed && unsaved !== latest.unsaved) store.setState({ unsaved })
    }

    const unsubscribe = store.subscribe((now, before) => {
        latest = store.getState()
        for (const { clientId } of now.unsent) known.add(clientId)
        if (serialize(now) === serialize(before)) return
        void limit(save)
            .then(
                () => false,
                () => true,
            )
            .then(setUnsaved)
    })

    const timer = setInterval(() => void reread(), REREAD_INTERVAL)

    return {
        restored: reread(),
        reread,
        close: () => {
            clearInterval(timer)
            isClosed = true
            unsubscribe()
        },
    }
}
