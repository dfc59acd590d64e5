import { toPlace } from '@wardline/domain/alerts/place'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Named } from '@wardline/domain/api/fields'
import { getSiteClock } from '@wardline/domain/time/zones'
import type { AlertRow } from './tables.ts'

type OrText<Value> = Value extends Date ? Date | string : Value

/** A row from a query, or the same row as JSON, where times are text. */
export type StoredAlert = {
    readonly [Column in keyof AlertRow]: OrText<AlertRow[Column]>
}

function instantOf(time: Date | string): number {
    return new Date(time).getTime()
}

export function namedOrNull(
    id: string | null,
    name: string | null,
): Named | null {
    return id === null || name === null ? null : { id, name }
}

/** For an emergency, the round of its latest press. `round_id` stays that of the first, which has its thread and record. */
export function roundOf(row: StoredAlert): Named | null {
    return row.round_changed
        ? namedOrNull(row.latest_round_id, row.latest_round_name)
        : namedOrNull(row.round_id, row.round_name)
}

/** An alert as the API and the socket carry it. */
export function alertOf(row: StoredAlert): Alert {
    const { position, landmark } = row
    const receivedAt = instantOf(row.received_at)
    const owner = namedOrNull(row.acknowledged_by, row.acknowledged_by_name)
    return {
        id: row.id,
        version: row.version,
        status: row.status,
        facts: row.facts,
        round: roundOf(row),
        site: namedOrNull(row.site_id, row.site_name),
        clock: getSiteClock(row.time_zone, receivedAt),
        patroller: namedOrNull(row.patroller_id, row.patroller_name),
        threadId: row.round_id ?? row.id,
        position,
        place: position && landmark && toPlace(landmark, position),
        raisedAt: instantOf(row.raised_at),
        receivedAt,
        waitingSince: instantOf(row.waiting_since),
        notifiedAt: instantOf(row.notified_at),
        reminding: row.reminding,
        note: row.note,
        presses: row.presses,
        sentByMistake: row.sent_by_mistake,
        shownOnDesks: row.shown_on_desks,
        noDesk: row.no_desk,
        cutOff: row.cut_off,
        acknowledged:
            owner && row.acknowledged_at
                ? { by: owner, at: instantOf(row.acknowledged_at) }
                : null,
        resolved: row.resolved_at
            ? {
                  by: namedOrNull(row.resolved_by, row.resolved_by_name),
                  at: instantOf(row.resolved_at),
                  note: row.resolved_note,
              }
            : null,
    }
}
