import { countOwnPresses, findCause } from '@wardline/domain/alerts/causes'
import type { NoteRequest, ResolveRequest } from '@wardline/domain/alerts/api'
import {
    getNextMailAt,
    MAIL_AFTER,
    REMIND_AFTER,
    RENOTIFY_INTERVAL,
} from '@wardline/domain/alerts/escalation'
import type { Named } from '@wardline/domain/api/fields'
import type {
    AlertChange,
    AlertRow,
    DueEmergency,
    PressRow,
} from '../db/tables/alerts.ts'
import { HttpError } from '../platform/httpError.ts'
import type { NewEntry } from './timelineQueries.ts'
import type { AlertUpdate } from './updateOperations.ts'

/** The deadlines that a press starts. */
export function getPressDeadlines(now: number): {
    notifyDueAt: Date
    mailDueAt: Date
} {
    return {
        notifyDueAt: new Date(now + RENOTIFY_INTERVAL),
        mailDueAt: new Date(now + MAIL_AFTER),
    }
}

/** An emergency rings until it is acknowledged anew. A mail that is already due is never put off. */
export function reopenEmergency(alert: AlertRow, now: number): AlertChange {
    const { notifyDueAt, mailDueAt } = getPressDeadlines(now)
    return {
        status: 'open',
        reminding: false,
        notified_at: new Date(now),
        notify_due_at: notifyDueAt,
        mail_due_at:
            alert.mail_due_at && alert.mail_due_at < mailDueAt
                ? alert.mail_due_at
                : mailDueAt,
        mailing_since: null,
        no_desk_mailed: false,
        acknowledged_at: null,
        acknowledged_by: null,
        acknowledged_by_name: null,
        owner_left: null,
    }
}

export function applyRepeatPress(
    alert: AlertRow,
    press: PressRow,
    deskConnected: boolean,
): AlertUpdate {
    return {
        change: {
            ...reopenEmergency(alert, press.received_at.getTime()),
            presses: press.number,
            // A note that the desk has answered says nothing about this press.
            note: press.note ?? (alert.status === 'open' ? alert.note : null),
            sent_by_mistake: false,
            shown_on_desks: 0,
            no_desk: !deskConnected,
            waiting_since: press.received_at,
        },
        entries: [
            {
                kind: countOwnPresses(alert) > 0 ? 'pressed_again' : 'raised',
                at: press.at.getTime(),
                byId: alert.patroller_id,
                text: press.note,
            },
            { kind: 'received' },
        ],
    }
}

/** Only the latest press can be marked, so a delayed "by mistake" never applies to a newer, real call. */
export function applyMistake(
    alert: AlertRow,
    press: PressRow,
    at?: number,
): AlertUpdate | null {
    if (
        alert.status === 'resolved' ||
        alert.sent_by_mistake ||
        press.number !== alert.presses
    )
        return null
    const kind = findCause(alert) ? 'said_ok' : 'sent_by_mistake'
    return {
        change: { sent_by_mistake: true },
        entries: [{ kind, byId: alert.patroller_id, at }],
    }
}

function resetReminder(alert: AlertRow, now: number): AlertChange {
    return alert.type === 'emergency'
        ? {
              reminding: false,
              no_desk: false,
              notify_due_at: new Date(now + REMIND_AFTER),
              mail_due_at: null,
          }
        : {}
}

/** Writing to the patroller puts off the reminder, as a note does. */
export function applyDeskMessage(
    alert: AlertRow,
    now: number,
): AlertUpdate | null {
    return alert.status === 'acknowledged'
        ? { change: resetReminder(alert, now), entries: [] }
        : null
}

export function createResolvedError({
    resolved_by_name: name,
}: AlertRow): HttpError {
    return name === null
        ? new HttpError(409, 'alertResolvedItself')
        : new HttpError(409, 'alertResolved', { name })
}

/** An answer counts only for the press that the operator saw, so a late one never silences a newer call. */
export function requireAnswerable(
    alert: AlertRow,
    presses: number | undefined,
): void {
    if (alert.status === 'resolved') throw createResolvedError(alert)
    if (alert.type === 'emergency' && alert.presses !== (presses ?? 1))
        throw new HttpError(
            409,
            presses === undefined ? 'pressNotNamed' : 'pressedAgain',
        )
}

export function applyOwner(
    alert: AlertRow,
    by: Named,
    now: number,
): AlertUpdate {
    return {
        change: {
            ...resetReminder(alert, now),
            status: 'acknowledged',
            first_acknowledged_at: alert.first_acknowledged_at ?? new Date(now),
            acknowledged_at: new Date(now),
            acknowledged_by: by.id,
            acknowledged_by_name: by.name,
            taken_over: alert.status === 'acknowledged',
            owner_left: null,
            mailed_at: null,
        },
        entries: [{ kind: 'acknowledged', byId: by.id }],
    }
}

/** The first to acknowledge owns the alert. The owner acknowledging again answers a reminder. */
export function applyAcknowledge(
    alert: AlertRow,
    by: Named,
    presses: number | undefined,
    now: number,
): AlertUpdate | null {
    requireAnswerable(alert, presses)
    if (alert.status === 'open') return applyOwner(alert, by, now)
    if (alert.acknowledged_by !== by.id)
        throw new HttpError(409, 'alertTaken', {
            name: alert.acknowledged_by_name ?? '',
        })
    if (!alert.reminding) return null
    return {
        change: resetReminder(alert, now),
        entries: [{ kind: 'acknowledged', byId: by.id }],
    }
}

/** Something that the desk did about an alert, which puts off the reminder. */
export function applyDeskEntry(
    alert: AlertRow,
    entry: NewEntry,
    now: number,
): AlertUpdate {
    return {
        change:
            alert.status === 'acknowledged' ? resetReminder(alert, now) : {},
        entries: [entry],
    }
}

/** A note is kept whatever the status, since someone else may have resolved the alert while it was typed. */
export function applyNote(
    alert: AlertRow,
    by: Named,
    { clientId, note }: NoteRequest,
    now: number,
): AlertUpdate {
    return applyDeskEntry(
        alert,
        { kind: 'note', byId: by.id, text: note, clientId },
        now,
    )
}

export interface Resolution extends ResolveRequest {
    /** How many presses the operator had seen. */
    readonly presses: number
}

export function applyResolve(
    alert: AlertRow,
    by: Named,
    { clientId, note, outcome, presses }: Resolution,
    now: number,
): AlertUpdate | null {
    // The same request again, because its reply was lost.
    if (alert.resolved_by === by.id && alert.resolved_note === note) return null
    requireAnswerable(alert, presses)
    const ownership =
        alert.status === 'open' ? applyOwner(alert, by, now) : null
    return {
        change: {
            ...resetReminder(alert, now),
            ...ownership?.change,
            status: 'resolved',
            notify_due_at: null,
            cut_off: null,
            resolved_at: new Date(now),
            resolved_by: by.id,
            resolved_by_name: by.name,
            resolved_note: note,
            outcome,
        },
        entries: [
            ...(ownership?.entries ?? []),
            { kind: 'resolved', byId: by.id, text: note, clientId },
        ],
    }
}

/** With no desk connected, a reminder goes by mail. */
export function applyRenotify(alert: DueEmergency, now: number): AlertUpdate {
    const reminding = alert.status === 'acknowledged'
    return {
        change: {
            ...(reminding && {
                mail_due_at: alert.deskConnected ? null : new Date(now),
            }),
            reminding,
            notified_at: new Date(now),
            notify_due_at: new Date(
                now + (reminding ? REMIND_AFTER : RENOTIFY_INTERVAL),
            ),
        },
        entries: [{ kind: reminding ? 'reminded' : 'renotified' }],
    }
}

/** Sets the next mail as one is queued. The first with no desk connected starts the series again. */
export function applyMailQueued(alert: DueEmergency, now: number): AlertChange {
    if (alert.status !== 'open') return { mail_due_at: null }
    const noDesk = !alert.deskConnected
    const since =
        noDesk && !alert.no_desk_mailed
            ? now
            : (alert.mailing_since?.getTime() ?? now)
    return {
        mail_due_at: new Date(getNextMailAt(since, now)),
        mailing_since: new Date(since),
        no_desk_mailed: noDesk,
        ...(noDesk && { mailed_at: new Date(now) }),
    }
}
