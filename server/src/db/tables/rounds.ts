import type { Position } from '@wardline/domain/geo/position'
import type {
    Attempt,
    CancelCause,
    RoundStatus,
    Shortfall,
    VisitStatus,
} from '@wardline/domain/rounds/schemas'
import type { Method } from '@wardline/domain/sites/schemas'
import type { Generated, Selectable } from 'kysely'
import type { Tables } from '../tables.ts'

declare module '../tables.ts' {
    interface Tables {
        rounds: {
            id: Generated<string>
            org_id: string
            site_id: string
            plan_id: string
            itinerary_id: string
            scheduled_start: Date
            window_end: Date
            time_zone: string
            assignee_ids: string[]
            /** When someone was last added to those that it was made with. */
            assignee_added_at: Date | null
            /** Whom the desk chose in place of the plan's patrollers, before cover. */
            reassigned_ids: string[] | null
            /** Who asked for it, where it is an extra round. */
            requested_by: string | null
            request_message: string | null
            withdrawn_at: Date | null
            cancelled_at: Date | null
            cancelled_by: string | null
            cancel_cause: CancelCause | null
            cancel_reason: string | null
            status: Generated<RoundStatus>
            patroller_id: string | null
            co_patroller_ids: Generated<string[]>
            started_at: Date | null
            ended_at: Date | null
            submitted_at: Date | null
            paused: Generated<boolean>
            next_due_at: Date | null
            late_alert_due_at: Date | null
            synced_late_at: Date | null
            distance_m: Generated<number>
            version: Generated<number>
        }
        covers: {
            id: Generated<string>
            org_id: string
            absent_id: string
            replacement_id: string
            from_time: string
            to_time: string
        }
        issued_rounds: {
            round_id: string
            user_id: string
            itinerary_id: string
        }
        round_steps: {
            user_id: string
            id: string
            round_id: string
            kind: 'start' | 'submit' | 'edit_occurrence' | 'delete_occurrence'
            itinerary_id: string | null
            at: Date
            received_at: Date
            time_unverified: boolean
        }
        attempts: {
            id: string
            round_id: string
            checkpoint_id: string
            user_id: string
            outcome: Attempt['outcome']
            shortfalls: Shortfall[]
            methods: Method[]
            tag_uid: string | null
            photo_id: string | null
            position: Position | null
            distance_m: number | null
            skip_reason: string | null
            at: Date
            received_at: Date
            time_unverified: boolean
        }
        visits: {
            round_id: string
            seq: number
            checkpoint_id: string
            revision_id: string
            status: VisitStatus
            attempt_id: string | null
        }
    }
}

export type RoundRow = Selectable<Tables['rounds']>
