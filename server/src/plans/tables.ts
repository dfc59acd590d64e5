import type { Recurrence } from '@wardline/domain/plans/schemas'
import type { Method } from '@wardline/domain/sites/schemas'
import type { Generated } from 'kysely'

export interface PlanningTables {
    sites: {
        id: Generated<string>
        org_id: string
        name: string
        lat: number
        lng: number
        time_zone: string
        address: string
        instructions: string
        deleted_at: Date | null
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
    plans: {
        id: Generated<string>
        org_id: string
        site_id: string
        name: string
        checkpoint_ids: string[]
        recurrence: Recurrence
        window_min: number
        max_gap_min: number
        assignee_ids: string[]
        itinerary_id: string
        generate_due_at: Date | null
        deleted_at: Date | null
    }
    itineraries: {
        id: Generated<string>
        plan_id: string
        name: string
        revision_ids: string[]
        window_min: number
        max_gap_min: number
    }
}
