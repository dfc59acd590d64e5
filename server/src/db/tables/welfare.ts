import type { Position } from '@wardline/domain/geo/position'
import type {
    WelfareOutcome,
    WelfareReason,
} from '@wardline/domain/welfare/schemas'
import type { Generated, Insertable, Selectable, Updateable } from 'kysely'
import type { Tables } from '../tables.ts'

declare module '../tables.ts' {
    interface Tables {
        welfare_checks: {
            id: Generated<string>
            version: Generated<number>
            org_id: string
            patroller_id: string
            patroller_name: string
            round_id: string | null
            reason: WelfareReason
            asked_by: string | null
            asked_by_name: string | null
            minutes: number | null
            note: string | null
            position: Position | null
            ask_at: Date
            /** When a phone confirmed that it was asking. */
            shown_at: Date | null
            due_at: Date | null
            outcome: WelfareOutcome | null
            ended_at: Date | null
            /** The press that was made for the patroller when there was no answer. */
            press_id: string | null
        }
    }
}

export type CheckRow = Selectable<Tables['welfare_checks']>
export type NewCheck = Insertable<Tables['welfare_checks']>
export type CheckChange = Updateable<Tables['welfare_checks']>
