import type { SiteContact } from '@wardline/domain/sites/contacts'
import type { Method } from '@wardline/domain/sites/schemas'
import type { Generated } from 'kysely'

declare module '../tables.ts' {
    interface Tables {
        sites: {
            id: Generated<string>
            org_id: string
            name: string
            lat: number
            lng: number
            time_zone: string
            former_time_zones: Generated<string[]>
            address: string
            instructions: string
            contacts: Generated<SiteContact[]>
            deleted_at: Date | null
        }
        closures: {
            id: Generated<string>
            site_id: string
            from_date: string
            to_date: string
        }
        checkpoints: {
            id: Generated<string>
            org_id: string
            site_id: string
            serial: Generated<number>
            revision_id: string
            nfc_uid: string | null
            deleted_at: Date | null
        }
        checkpoint_revisions: {
            id: Generated<string>
            checkpoint_id: string
            name: string
            nfc_uid: string | null
            ref_photo_id: string | null
            lat: number
            lng: number
            radius_m: number
            methods: Method[]
            created_at: Date
        }
    }
}
