import type { Point } from '@wardline/domain/geo/position'
import type { Category, Severity } from '@wardline/domain/occurrences/schemas'

declare module '../tables.ts' {
    interface Tables {
        occurrences: {
            id: string
            round_id: string
            user_id: string
            category: Category
            severity: Severity
            description: string
            photo_ids: string[]
            /** Named by the latest report or edit, and not uploaded yet. */
            awaited_photo_ids: string[]
            point: Point | null
            near_checkpoint: string | null
            at: Date
            received_at: Date
            time_unverified: boolean
            edited_at: Date | null
            deleted_at: Date | null
            step_id: string | null
        }
    }
}
