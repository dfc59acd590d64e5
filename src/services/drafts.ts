import { randomUUID } from 'expo-crypto'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { KeyValueStorage } from '../device/devices'
import type { ErrorLog } from './errorLog/errorLog'
import { parseJson, readByPrefix } from './storage'

export const DRAFT_KEY_PREFIX = 'wardline.draft.'

const storedDraft = z.object({
    format: z.literal(1),
    key: z.string(),
    value: z.unknown(),
    /** The last try at sending, as JSON, until it is known to have arrived. */
    attempt: z.object({ clientId: z.string(), sent: z.string() }).optional(),
})
type StoredDraft = z.infer<typeof storedDraft>

/** Devices are shared, so a draft belongs to a user as well as to a subject. */
export function getDraftKey(userId: string, subject: string): string {
    return `${DRAFT_KEY_PREFIX}${userId}.${subject}`
}

/** What was typed on this device and not yet sent, by `getDraftKey`. */
export interface Drafts {
    readonly store: StoreApi<Partial<Record<string, StoredDraft>>>
    /** With no value, the draft is discarded. */
    readonly save: (key: string, value?: unknown) => void
    /** Gives `write` a `clientId`. A try that failed may have arrived, so the same content gets the same one again. */
    readonly send: (
        key: string,
        content: unknown,
        write: (clientId: string) => Promise<unknown>,
    ) => Promise<void>
    readonly restore: () => Promise<void>
}

export function createDrafts(
    storage: KeyValueStorage,
    errorLog: ErrorLog,
): Drafts {
    const store: Drafts['store'] = createStore(() => ({}))

    function put(key: string, change: Partial<StoredDraft>): void {
        const draft: StoredDraft = {
            format: 1,
            key,
            value: undefined,
            ...store.getState()[key],
            ...change,
        }
        store.setState({ [key]: draft })
        const storing =
            draft.value === undefined
                ? storage.removeItem(key)
                : storage.setItem(key, JSON.stringify(draft))
        // A full device must not stop anyone typing. The draft then lasts until the app closes.
        storing.catch(errorLog.catchAs('draft.write'))
    }

    return {
        store,
        save: (key, value) => {
            put(
                key,
                value === undefined ? { value, attempt: undefined } : { value },
            )
        },
        send: async (key, content, write) => {
            const sent = JSON.stringify(content)
            const last = store.getState()[key]?.attempt
            const clientId = last?.sent === sent ? last.clientId : randomUUID()
            put(key, { attempt: { clientId, sent } })
            await write(clientId)
            if (store.getState()[key]?.attempt?.clientId === clientId)
                put(key, { attempt: undefined })
        },
        restore: async () => {
            const rows = await readByPrefix(storage, DRAFT_KEY_PREFIX).catch(
                errorLog.catchAs('draft.read'),
            )
            for (const row of rows ?? []) {
                const draft = parseJson(
                    storedDraft,
                    row,
                    errorLog.catchAs('draft.parse'),
                )
                if (draft) store.setState({ [draft.key]: draft })
            }
        },
    }
}
