/** JPEG files by plain name, which outlive restarts and app updates. */
export interface PhotoFiles {
    /** Rejects where the disk is full. */
    readonly save: (name: string, jpeg: Uint8Array) => Promise<void>
    readonly read: (name: string) => Promise<Uint8Array | null>
    /** A URI that an `Image` can show, or null where there is no such file. */
    readonly getUri: (name: string) => Promise<string | null>
    readonly remove: (name: string) => Promise<void>
    readonly names: () => Promise<string[]>
}
