import { SECOND } from '@wardline/domain/time/units'
import pLimit from 'p-limit'
import type { SosStore } from '../../../stores/sosStore'
import type { Core } from '../../core'
import { parseJson } from '../../storage'
import {
    SOS_FORMAT,
    type SosRecord,
    storedSos,
    withAlert,
    withConversation,
    withPress,
} from './sosRecord'

const REFRESH_INTERVAL = 5 * SECOND

export interface PersistedSos {
    readonly restored: Promise<void>
    readonly isRestoring: () => boolean
    /** Merges presses that another browser tab stored, and retries a read or a write that failed. */
    readonly refresh: () => Promise<void>
    readonly close: () => void
}

function serialize({
    unsent,
    pressId,
    alert,
    conversation,
    dismissed,
}: SosRecord): string {
    return JSON.stringify({
        format: SOS_FORMAT,
        unsent,
        pressId,
        alert,
        conversation,
        dismissed,
    })
}

/** Keeps one patroller's SOS on the device. Nothing waits for it, so a full or slow disk never holds up a press. */
export function persistSos(
    { devices: { storage }, errorLog }: Core,
    patrollerId: string,
    store: SosStore,
): PersistedSos {
    const key = `wardline.sos.${patrollerId}`
    const limit = pLimit(1)
    const known = new Set<string>()
    let isRead = false
    let isRestoring = true
    let isClosed = false
    // Once this is closed, the store belongs to the next user.
    let latest = store.getState()

    function restore(stored: SosRecord): void {
        // SOS may have been pressed, and even answered, while the row was being read.
        const since = store.getState()
        const merged: SosRecord = {
            alert: stored.alert,
            conversation: stored.conversation,
            dismissed: stored.dismissed,
            unsent: [...stored.unsent, ...since.unsent],
            pressId: stored.pressId,
        }
        store.setState({
            ...withConversation(
                since.alert ? withAlert(merged, since.alert) : merged,
                since.conversation,
            ),
            ...(since.pressId && { pressId: since.pressId }),
        })
    }

    function withOthers(stored: SosRecord | null): SosRecord {
        return (stored?.unsent ?? [])
            .filter((call) => call.kind === 'press')
            .filter(({ clientId }) => !known.has(clientId))
            .reduce<SosRecord>(withPress, latest)
    }

    /** Returns the record with every unsent press of the row in it. */
    async function read(): Promise<SosRecord> {
        const stored = parseJson(
            storedSos,
            await storage.getItem(key),
            errorLog.catchAs('sos.parse'),
        )
        if (stored && !isRead && !isClosed) restore(stored)
        isRead = true
        const merged = withOthers(stored)
        if (!isClosed) store.setState(merged)
        return merged
    }

    function setUnsaved(unsaved: boolean): void {
        if (!isClosed && unsaved !== latest.unsaved) store.setState({ unsaved })
    }

    async function save(): Promise<void> {
        try {
            // The row may hold an unsent press that is not known here, so it is always read first.
            await limit(async () =>
                storage.setItem(key, serialize(await read())),
            )
            setUnsaved(false)
        } catch (error) {
            errorLog.record('sos.write', error)
            setUnsaved(true)
        }
    }

    async function refresh(): Promise<void> {
        if (latest.unsaved) await save()
        else await limit(read).catch(errorLog.catchAs('sos.read'))
    }

    const unsubscribe = store.subscribe((now, before) => {
        latest = store.getState()
        for (const { clientId } of now.unsent) known.add(clientId)
        if (serialize(now) !== serialize(before)) void save()
    })

    const timer = setInterval(() => void refresh(), REFRESH_INTERVAL)

    return {
        restored: refresh().then(() => {
            isRestoring = false
        }),
        isRestoring: () => isRestoring,
        refresh,
        close: () => {
            clearInterval(timer)
            isClosed = true
            unsubscribe()
        },
    }
}
