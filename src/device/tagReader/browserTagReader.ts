import type { TagReader } from './tagReader'
import { parseAndroidUid } from './androidUid'

// Web NFC, which only Chrome on Android has. TypeScript's DOM library lacks it.
declare class NDEFReader {
    onreading: ((event: { readonly serialNumber: string }) => void) | null
    scan(options: { signal: AbortSignal }): Promise<void>
}

export const browserTagReader: TagReader = {
    coversScreen: false,
    state: async () => {
        if (!('NDEFReader' in window)) return 'absent'
        const { state } = await navigator.permissions.query({
            name: 'nfc' as PermissionName,
        })
        return state === 'denied' ? 'off' : 'ready'
    },
    read: async (_prompt, signal, check) => {
        if (signal.aborted) return null
        const scanning = new AbortController()
        return new Promise<string | null>((resolve, reject) => {
            const reader = new NDEFReader()
            reader.onreading = ({ serialNumber }) => {
                const uid = parseAndroidUid(serialNumber)
                if (uid && !check?.(uid)) resolve(uid)
            }
            signal.addEventListener(
                'abort',
                () => {
                    resolve(null)
                },
                { signal: scanning.signal },
            )
            reader.scan({ signal: scanning.signal }).catch(reject)
        }).finally(() => {
            scanning.abort()
        })
    },
    // A page cannot open the settings. Where NFC is switched off, Chrome itself offers them when a scan starts.
    openSettings: () => Promise.resolve(),
}
