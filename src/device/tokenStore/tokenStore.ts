export interface TokenStore {
    /** Null means signed out. A store that cannot be read just now rejects. */
    readonly read: () => Promise<string | null>
    readonly write: (token: string) => Promise<void>
    readonly clear: () => Promise<void>
}
