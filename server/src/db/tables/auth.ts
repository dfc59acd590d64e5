import type { Generated } from 'kysely'

declare module '../tables.ts' {
    interface Tables {
        sign_in_codes: {
            email: string
            salt: Buffer
            hash: Buffer
            tries: Generated<number>
            expires_at: Date
        }
        passkeys: {
            id: Generated<string>
            user_id: string
            credential_id: string
            public_key: Buffer
            counter: number
            name: string
            created_at: Date
            used_at: Date | null
        }
        /** `user_id` is who is adding a passkey, and null for a sign-in. */
        passkey_challenges: {
            challenge: string
            user_id: string | null
            expires_at: Date
        }
    }
}
