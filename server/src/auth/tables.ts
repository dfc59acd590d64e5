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
    }
    tokens: {
        hash: Buffer
        email: string
        user_id: string | null
        expires_at: Date
    }
}
