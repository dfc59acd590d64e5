import pLimit from 'p-limit'
import type { UrgentStore } from '../../../stores/urgentStore'
import type { Core } from '../../core'
import { parseJson, readByPrefix } from '../../storage'
import { storedUrgentItem, type UrgentItem } from './urgentItem'

export interface PersistedUrgentWrites {
    /** Settles after the first try to read, whether or not it succeeds. */
    readonly restored: Promise<void>
    readonly isRestoring: () => boolean
    /** Adds the rows that are not known yet, such as another browser tab's, and stores what has changed. */
    readonly refresh: () => Promise<void>
    readonly close: () => void
}

/** Keeps one patroller's urgent writes on the device, a row for each. Nothing waits for it. */
export function persistUrgentWrites(
    { devices: { storage }, errorLog }: Core,
    patrollerId: string,
    store: UrgentStore,
    readAfter: Promise<void>,
): PersistedUrgentWrites {
    const prefix = `wardline.urgent.${patrollerId}.`
    const limit = pLimit(1)
    const known = new Set<string>()
    const onDisk = new Map<string, UrgentItem>()
    let isRead = false
    let isRestoring = true
    let isClosed = false
    // Once this is closed, the store belongs to the next user.
    let { items } = store.getState()

    async function read(): Promise<void> {
        const onInvalid = errorLog.catchAs('urgent.parse')
        const found = (await readByPrefix(storage, prefix))
            .flatMap((row) => parseJson(storedUrgentItem, row, onInvalid) ?? [])
            .filter(({ clientId }) => !known.has(clientId)) as UrgentItem[]
        isRead = true
        if (isClosed || found.length === 0) return
        for (const item of found) onDisk.set(item.clientId, item)
        store.setState({
            items: [...found, ...items].sort((a, b) => a.seq - b.seq),
        })
    }

    async function write(): Promise<void> {
        for (const item of items) {
            if (onDisk.get(item.clientId) === item) continue
            await storage.setItem(prefix + item.clientId, JSON.stringify(item))
            onDisk.set(item.clientId, item)
        }
        for (const clientId of onDisk.keys()) {
            if (items.some((item) => item.clientId === clientId)) continue
            await storage.removeItem(prefix + clientId)
            onDisk.delete(clientId)
        }
    }

    async function save({ reread }: { reread: boolean }): Promise<void> {
        let unsaved = false
        try {
            await limit(async () => {
                if (reread || !isRead) await read()
                await write()
            })
        } catch (error) {
            errorLog.record('urgent.write', error)
            unsaved = true
        }
        if (!isClosed) store.setState({ unsaved })
    }

    const unsubscribe = store.subscribe((now, before) => {
        if (now.items === before.items) return
        items = store.getState().items
        for (const { clientId } of now.items) known.add(clientId)
        void save({ reread: false })
    })

    void limit(() => readAfter)
    return {
        restored: save({ reread: true }).then(() => {
            isRestoring = false
        }),
        isRestoring: () => isRestoring,
        refresh: () => save({ reread: true }),
        close: () => {
            isClosed = true
            unsubscribe()
        },
    }
}
