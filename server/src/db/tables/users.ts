import type { Role } from '@wardline/domain/accounts/schemas'
import type { Language } from '@wardline/domain/locales/languages'
import type { Generated } from 'kysely'

declare module '../tables.ts' {
    interface Tables {
        users: {
            id: Generated<string>
            org_id: string
            email: string
            display_name: string
            phone: string | null
            role: Role
            patroller_until: Date | null
            active: Generated<boolean>
            push_enabled: Generated<boolean>
            language: Generated<Language>
            created_at: Date
            joined_at: Date | null
        }
    }
}

/** An active user of an active organisation. */
export interface Member {
    readonly id: string
    readonly orgId: string
    readonly name: string
    readonly role: Role
    /** When they last stopped being a patroller. */
    readonly patrollerUntil?: number | null
}
