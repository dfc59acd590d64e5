import type { Role } from '@wardline/domain/accounts/schemas'
import type { Language } from '@wardline/domain/locales/languages'
import type { Generated } from 'kysely'

export interface AccountTables {
    organisations: {
        id: Generated<string>
        name: string
        emergency_number: string
        lost_contact_min: Generated<number>
        active: Generated<boolean>
        created_at: Date
    }
    users: {
        id: Generated<string>
        org_id: string
        email: string
        display_name: string
        phone: string | null
        role: Role
        active: Generated<boolean>
        push_enabled: Generated<boolean>
        language: Generated<Language>
        created_at: Date
        joined_at: Date | null
    }
    tokens: {
        hash: Buffer
        email: string
        user_id: string | null
        issued_at: Date | null
        expires_at: Date
    }
    sign_in_codes: {
        email: string
        salt: Buffer
        hash: Buffer
        tries: Generated<number>
        expires_at: Date
    }
    rate_counts: {
        key: string
        count: number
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
