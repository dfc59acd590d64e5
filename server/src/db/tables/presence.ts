declare module '../tables.ts' {
    interface Tables {
        desk_presence: {
            org_id: string
            user_id: string
            token_hash: Buffer
            process_id: string
            sockets: number
            /** When this sign-in was last known to be there. */
            seen_at: Date
            /** When it last confirmed an emergency while it had no socket. */
            polled_at: Date | null
        }
    }
}

/** One sign-in of an operator or admin. */
export interface DeskSignIn {
    readonly orgId: string
    readonly userId: string
    readonly tokenHash: Buffer
}
