export type NfcState = 'ready' | 'off' | 'absent'

export interface TagReader {
    /** Whether the system covers the app, and so SOS, for as long as a read waits. */
    readonly coversScreen: boolean
    readonly state: () => Promise<NfcState>
    /** Waits for a tag and returns its canonical UID, or null where the person or the signal cancelled. iOS shows `prompt`. */
    readonly read: (
        prompt: string,
        signal: AbortSignal,
    ) => Promise<string | null>
    readonly openSettings: () => Promise<void>
}
