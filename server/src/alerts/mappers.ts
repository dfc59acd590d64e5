import { toPlace } from '@wardline/domain/alerts/place'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Named } from '@wardline/domain/api/fields'
import { getSiteClock } from '@wardline/domain/time/zones'
import { toNamed } from '../db/columns.ts'
import type { StoredAlert } from '../db/tables/alerts.ts'

function toInstant(time: Date | string): number {
    return new Date(time).getTime()
}

/** For an emergency, the round of its latest press. `round_id` stays that of the first, which has its thread and record. */
export function getCurrentRound(row: StoredAlert): Named | null {
    return row.round_changed
        ? toNamed(row.latest_round_id, row.latest_round_name)
        : toNamed(row.round_id, row.round_name)
}

/** An alert as the API and the socket carry it. */
export function toAlert(row: StoredAlert): Alert {
    const { position, landmark } = row
    const receivedAt = toInstant(row.received_at)
    const owner = toNamed(row.acknowledged_by, row.acknowledged_by_name)
    return {
        id: row.id,
        version: row.version,
        status: row.status,
        facts: row.facts,
        revisedOccurrence: row.revised_occurrence,
        round: getCurrentRound(row),
        site: toNamed(row.site_id, row.site_name),
        clock: getSiteClock(row.time_zone, receivedAt),
        patroller: toNamed(row.patroller_id, row.patroller_name),
        threadId: row.round_id ?? row.id,
        position,
        place: position && landmark && toPlace(landmark, position),
        raisedAt: toInstant(row.raised_at),
        receivedAt,
        waitingSince: toInstant(row.waiting_since),
        notifiedAt: toInstant(row.notified_at),
        reminding: row.reminding,
        note: row.note,
        presses: row.presses,
        causes: row.causes,
        sentByMistake: row.sent_by_mistake,
        shownOnDesks: row.shown_on_desks,
        noDesk: row.no_desk,
        cutOff: row.cut_off,
        acknowledged:
            owner && row.acknowledged_at
                ? {
                      by: owner,
                      at: toInstant(row.acknowledged_at),
                      takenOver: row.taken_over,
                  }
                : null,
        ownerLeft: row.owner_left,
        resolved: row.resolved_at
            ? {
                  by: toNamed(row.resolved_by, row.resolved_by_name),
                  at: toInstant(row.resolved_at),
                  outcome: row.outcome,
                  note: row.resolved_note,
              }
            : null,
    }
}

/** What the desk wrote and concluded on resolving is for the desk alone, as its notes are. */
export function toPatrollerAlert(alert: Alert): Alert {
    const { resolved } = alert
    return resolved
        ? { ...alert, resolved: { ...resolved, note: null, outcome: null } }
        : alert
}
