import type { Point, Position } from '@wardline/domain/geo/position'
import type { Category, Severity } from '@wardline/domain/occurrences/schemas'
import type {
    Attempt,
    RoundStatus,
    Shortfall,
    VisitStatus,
} from '@wardline/domain/rounds/schemas'
import type { Method } from '@wardline/domain/sites/schemas'
import type { Generated, Selectable } from 'kysely'

export interface PatrolTables {
    rounds: {
        id: Generated<string>
        org_id: string
        site_id: string
        plan_id: string
        itinerary_id: string
        scheduled_start: Date
        window_end: Date
        assignee_ids: string[]
        /** When someone was last added to those that it was made with. */
        assignee_added_at: Date | null
        reassigned: Generated<boolean>
        withdrawn_at: Date | null
        status: Generated<RoundStatus>
        patroller_id: string | null
        started_at: Date | null
        ended_at: Date | null
        submitted_at: Date | null
        next_due_at: Date | null
        late_alert_due_at: Date | null
        synced_late_at: Date | null
        distance_m: Generated<number>
        version: Generated<number>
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
    photos: {
        id: string
        org_id: string
        user_id: string
        thread_id: string | null
        taken_by: string
        point: Point | null
        at: Date
        received_at: Date
        bytes: Uint8Array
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
    track_batches: {
        user_id: string
        id: string
        round_id: string
        received_at: Date
        unmeasured: boolean
    }
    track_points: {
        round_id: string
        user_id: string
        lat: number
        lng: number
        accuracy_m: number | null
        mocked: boolean
        at: Date
    }
    live_positions: {
        round_id: string
        org_id: string
        user_id: string
        position: Position | null
        last_contact_at: Date
        lost: Generated<boolean>
    }
    occurrences: {
        id: string
        round_id: string
        user_id: string
        category: Category
        severity: Severity
        description: string
        photo_ids: string[]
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

export type RoundRow = Selectable<PatrolTables['rounds']>
