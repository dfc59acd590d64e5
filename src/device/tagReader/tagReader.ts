export type NfcState = 'ready' | 'off' | 'absent'

/** Returns null to take the tag, or else the prompt under which the reader goes on waiting. */
export type TagCheck = (uid: string) => string | null

export interface TagReader {
    /** Whether the system covers the app, and so SOS, for as long as a read waits. */
    readonly coversScreen: boolean
    readonly state: () => Promise<NfcState>
    /** Waits for a tag that passes the check, and returns its canonical UID, or null where the person or the signal cancelled. iOS shows `prompt`. */
    readonly read: (
        prompt: string,
        signal: AbortSignal,
        check?: TagCheck,
    ) => Promise<string | null>
    /** Keeps tags from opening other apps between reads, until the result is called. Only Android needs it. */
    readonly hold?: () => () => void
    readonly openSettings: () => Promise<void>
}
