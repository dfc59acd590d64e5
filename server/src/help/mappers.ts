import { toPlace } from '@wardline/domain/alerts/place'
import { metresBetween } from '@wardline/domain/geo/distance'
import type { Position } from '@wardline/domain/geo/position'
import type { HelperHistory } from '@wardline/domain/help/history'
import type {
    ComingHelper,
    HelpAssignment,
    HelpProgress,
    HelpRequest,
    HelpStage,
} from '@wardline/domain/help/schemas'
import type { HelpRow } from '../db/tables/help.ts'
import type { UserRecord } from '../platform/events.ts'
import type { JoinedHelpRow } from './queries.ts'

function getStage(row: HelpRow): HelpStage {
    if (row.arrived_at) return 'arrived'
    if (row.accepted_at) return 'on_the_way'
    return row.shown_at ? 'shown' : 'asked'
}

function toProgress(row: HelpRow): HelpProgress {
    return {
        id: row.id,
        version: row.version,
        stage: getStage(row),
        endedAt: row.ended_at?.getTime() ?? null,
        endReason: row.end_reason,
    }
}

export function toHelpRequest(row: JoinedHelpRow): HelpRequest {
    return {
        ...toProgress(row),
        kind: 'help_request',
        alertId: row.alert_id,
        helper: { id: row.helper_id, name: row.helper_name },
        helperPhone: row.helperPhone,
        number: row.number,
        askedAt: row.asked_at.getTime(),
        unansweredAt: row.unanswered_at?.getTime() ?? null,
        position: row.ended_at ? null : row.position,
    }
}

export function toHelpAssignment(row: JoinedHelpRow): HelpAssignment {
    const { emergencyPosition: position, landmark } = row
    return {
        ...toProgress(row),
        kind: 'help_assignment',
        askedByName: row.asked_by_name,
        askedAt: row.asked_at.getTime(),
        sharedAt: row.position?.at ?? null,
        emergency: row.ended_at
            ? null
            : {
                  patrollerName: row.patroller_name ?? '',
                  position,
                  place: position && landmark && toPlace(landmark, position),
                  note: row.note,
                  siteName: row.site_name,
                  siteAddress: row.siteAddress ?? '',
                  siteInstructions: row.siteInstructions ?? '',
              },
    }
}

function toComingHelper(row: JoinedHelpRow): ComingHelper {
    const { position: from, emergencyPosition: to } = row
    return {
        ...toProgress(row),
        kind: 'coming_helper',
        alertId: row.alert_id,
        helper: { id: row.helper_id, name: row.helper_name },
        number: row.number,
        distance:
            from && to && !row.ended_at
                ? {
                      metres: Math.round(metresBetween(from, to)),
                      at: Math.min(from.at, to.at),
                  }
                : null,
    }
}

/** The helper's record and, from "On my way", that of the patroller in the emergency. */
export function toPatrollerRecords(row: JoinedHelpRow): UserRecord[] {
    const own = { userId: row.helper_id, record: toHelpAssignment(row) }
    return row.accepted_at && row.patroller_id
        ? [own, { userId: row.patroller_id, record: toComingHelper(row) }]
        : [own]
}

export function toHelperHistory(
    row: JoinedHelpRow,
    trail: Position[],
): HelperHistory {
    const { helper, askedAt, endedAt, endReason } = toHelpRequest(row)
    return {
        helper,
        phone: row.helperPhone,
        askedAt,
        acceptedAt: row.accepted_at?.getTime() ?? null,
        arrivedAt: row.arrived_at?.getTime() ?? null,
        endedAt,
        endReason,
        trail,
    }
}
