import type { WelfareCheck } from '@wardline/domain/welfare/schemas'
import { toNamed } from '../db/columns.ts'
import type { CheckRow } from '../db/tables/welfare.ts'

export function toWelfareCheck(row: CheckRow): WelfareCheck {
    return {
        kind: 'welfare_check',
        id: row.id,
        version: row.version,
        reason: row.reason,
        patroller: { id: row.patroller_id, name: row.patroller_name },
        askedBy: toNamed(row.asked_by, row.asked_by_name),
        minutes: row.minutes,
        note: row.note,
        position: row.position,
        askAt: row.ask_at.getTime(),
        dueAt: row.due_at?.getTime() ?? null,
        outcome: row.outcome,
        endedAt: row.ended_at?.getTime() ?? null,
    }
}
