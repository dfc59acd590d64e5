import type { Recurrence } from '@wardline/domain/plans/schemas'
import type { Generated } from 'kysely'

declare module '../tables.ts' {
    interface Tables {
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
            paused: Generated<boolean>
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
}
