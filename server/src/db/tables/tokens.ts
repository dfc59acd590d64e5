import type { Member } from './users.ts'

declare module '../tables.ts' {
    interface Tables {
        tokens: {
            hash: Buffer
            email: string
            user_id: string | null
            issued_at: Date | null
            expires_at: Date
        }
    }
}

/** The owner of a valid token. Someone who belongs to no customer has an address and no member. */
export interface Identity {
    readonly email: string
    readonly member: Member | null
}
