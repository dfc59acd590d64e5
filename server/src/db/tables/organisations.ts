import type { Organisation } from '@wardline/domain/accounts/schemas'
import type { Generated } from 'kysely'

declare module '../tables.ts' {
    interface Tables {
        organisations: {
            id: Generated<string>
            name: string
            supervisor: Generated<Organisation['supervisor']>
            emergency_number: string
            lost_contact_min: Generated<number>
            inactivity_min: Generated<number | null>
            active: Generated<boolean>
            created_at: Date
        }
    }
}

/** An organisation as the vendor sees it. */
export interface Customer extends Organisation {
    readonly active: boolean
    readonly people: number
    readonly admins: string[]
}
