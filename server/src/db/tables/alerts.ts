import type { Cause } from '@wardline/domain/alerts/causes'
import type { Callee } from '@wardline/domain/alerts/callee'
import type { OwnerLeft } from '@wardline/domain/alerts/handover'
import type { Landmark } from '@wardline/domain/alerts/place'
import type {
    AlertFacts,
    AlertStatus,
    AlertType,
    CutOff,
    EntryKind,
    Outcome,
    RevisedOccurrence,
} from '@wardline/domain/alerts/schemas'
import type { Position } from '@wardline/domain/geo/position'
import type { Generated, Selectable, Updateable } from 'kysely'
import type { Tables } from '../tables.ts'

export type AlertMailKind = 'emergency' | 'digest' | 'supervisor'

/** What a mail is about: one or more alerts of one organisation. */
export interface AlertMailTopic {
    kind: AlertMailKind
    org_id: string
    alert_ids: [string, ...string[]]
}

declare module '../tables.ts' {
    interface Tables {
        alerts: {
            id: Generated<string>
            seq: Generated<number>
            version: Generated<number>
            org_id: string
            type: AlertType
            status: Generated<AlertStatus>
            facts: AlertFacts
            revised_occurrence: RevisedOccurrence | null
            once_key: string | null
            round_id: string | null
            round_name: string | null
            /** A further press took the emergency to the round below, or to none. */
            round_changed: Generated<boolean>
            latest_round_id: string | null
            latest_round_name: string | null
            site_id: string | null
            site_name: string | null
            time_zone: string
            patroller_id: string | null
            patroller_name: string | null
            position: Position | null
            landmark: Landmark | null
            raised_at: Date
            received_at: Date
            waiting_since: Date
            notified_at: Date
            note: string | null
            presses: Generated<number>
            causes: Generated<Cause[]>
            sent_by_mistake: Generated<boolean>
            shown_on_desks: Generated<number>
            no_desk: Generated<boolean>
            cut_off: CutOff | null
            reminding: Generated<boolean>
            /** An emergency's next re-notification while it is open, or reminder once it is acknowledged. */
            notify_due_at: Date | null
            /** An emergency's next mail, or the digest that a serious alert waits for. */
            mail_due_at: Date | null
            /** When the present series of repeated mails began. */
            mailing_since: Date | null
            /** When the latest mail was queued that had no desk connected. */
            mailed_at: Date | null
            /** No desk has connected, and SOS has not been pressed, since that mail. */
            no_desk_mailed: Generated<boolean>
            /** A new press clears the acknowledgement, but never this. */
            first_acknowledged_at: Date | null
            acknowledged_at: Date | null
            acknowledged_by: string | null
            acknowledged_by_name: string | null
            taken_over: Generated<boolean>
            owner_left: OwnerLeft | null
            outcome: Outcome | null
            resolved_at: Date | null
            resolved_by: string | null
            resolved_by_name: string | null
            resolved_note: string | null
        }
        alert_entries: {
            alert_id: string
            seq: Generated<number>
            kind: EntryKind
            at: Date
            by_id: string | null
            text: string | null
            count: number | null
            callee: Callee | null
            client_id: string | null
        }
        alert_mail_queue: AlertMailTopic & {
            id: Generated<number>
            due_at: Date
            attempts: Generated<number>
            /** The addresses that the mail server has accepted, or refused for good. */
            done_with: Generated<string[]>
        }
        sos_presses: {
            id: string
            alert_id: string
            number: number
            position: Position | null
            note: string | null
            at: Date
            received_at: Date
            time_unverified: boolean
            token_hash: Buffer | null
        }
        sos_positions: {
            alert_id: string
            position: Position
            phone_at: number | null
        }
        sos_showings: {
            alert_id: string
            press_number: number
            desk_id: string
            token_hash: Buffer
        }
    }
}

export type AlertRow = Selectable<Tables['alerts']>
export type AlertChange = Updateable<Tables['alerts']>
export type QueuedAlertMail = Selectable<Tables['alert_mail_queue']>
export type PressRow = Tables['sos_presses']
export type DueEmergency = AlertRow & { readonly deskConnected: boolean }

type DateOrString<Value> = Value extends Date ? Date | string : Value

/** A row from a query, or the same row as JSON, where times are text. */
export type StoredAlert = {
    readonly [Column in keyof AlertRow]: DateOrString<AlertRow[Column]>
}
