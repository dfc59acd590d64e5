import type { Position } from '@wardline/domain/geo/position'
import type { Anchor } from '@wardline/domain/tracking/movement'
import type { Generated } from 'kysely'

declare module '../tables.ts' {
    interface Tables {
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
            anchor: Anchor | null
            /** When the latest sign of life was captured. */
            active_at: Date | null
            /** When the server first heard of the round, or last found no sign of life on it. */
            checked_at: Date | null
        }
    }
}
