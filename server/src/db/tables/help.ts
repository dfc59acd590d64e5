import type { Position } from '@wardline/domain/geo/position'
import type { HelpEndReason } from '@wardline/domain/help/history'
import type { Generated, Insertable, Selectable, Updateable } from 'kysely'
import type { Tables } from '../tables.ts'

declare module '../tables.ts' {
    interface Tables {
        help_requests: {
            id: Generated<string>
            seq: Generated<number>
            version: Generated<number>
            alert_id: string
            helper_id: string
            helper_name: string
            number: number
            asked_by: string
            asked_by_name: string
            asked_at: Date
            answer_due_at: Date | null
            unanswered_at: Date | null
            shown_at: Date | null
            accepted_at: Date | null
            arrived_at: Date | null
            ended_at: Date | null
            end_reason: HelpEndReason | null
            position: Position | null
        }
        help_positions: {
            request_id: string
            phone_at: number
            at: Date
            position: Position
        }
    }
}

export type HelpRow = Selectable<Tables['help_requests']>
export type NewHelpRow = Insertable<Tables['help_requests']>
export type HelpChange = Updateable<Tables['help_requests']>
