import { z } from 'zod'
import { organisation } from '../accounts/schemas.ts'
import { id, instant, named } from '../api/fields.ts'
import { withBlanks, withFallback } from '../api/tolerantReader.ts'
import { position } from '../geo/position.ts'
import { conversationMessage } from '../messages/conversation.ts'
import { helperHistory } from '../help/history.ts'
import { category, severity } from '../occurrences/schemas.ts'
import { siteClock } from '../time/siteClock.ts'
import { cause } from './causes.ts'
import { callee } from './callee.ts'
import { ownerLeft } from './handover.ts'

export const alertType = z.enum([
    'emergency',
    'late_checkpoint',
    'missed_round',
    'high_occurrence',
    'nfc_mismatch',
    'incomplete_round',
    'lost_contact',
    'mostly_skipped',
    'mocked_position',
])
export type AlertType = z.infer<typeof alertType>

/** An app treats an unknown status as open, since an open alert rings. */
export const alertStatus = withFallback(
    z.enum(['open', 'acknowledged', 'resolved']),
    () => 'open' as const,
)
export type AlertStatus = z.infer<typeof alertStatus>

export const compassPoint = z.enum([
    'north',
    'northEast',
    'east',
    'southEast',
    'south',
    'southWest',
    'west',
    'northWest',
])
export type CompassPoint = z.infer<typeof compassPoint>

/** A position as a distance and a direction from the nearest checkpoint. */
export const place = z.object({
    checkpointName: z.string(),
    distanceM: z.int(),
    direction: compassPoint,
})
export type Place = z.infer<typeof place>

const reportedOccurrence = z.object({
    category,
    severity,
    description: z.string(),
    photoIds: z.array(id),
})

const revisedOccurrence = reportedOccurrence.extend({ withdrawn: z.boolean() })
export type RevisedOccurrence = z.infer<typeof revisedOccurrence>

/** What happened, as it was first known. It never changes. */
export const alertFacts = z.discriminatedUnion('type', [
    z.object({ type: z.literal('emergency') }),
    z.object({
        type: z.literal('late_checkpoint'),
        checkpointName: z.string(),
        maxGapMin: z.int(),
        since: instant,
    }),
    z.object({
        type: z.literal('missed_round'),
        scheduledStart: instant,
        windowEnd: instant,
        assigneeNames: z.array(z.string()),
    }),
    z.object({
        type: z.literal('high_occurrence'),
        occurrenceId: id,
        ...reportedOccurrence.shape,
    }),
    z.object({
        type: z.literal('nfc_mismatch'),
        checkpointName: z.string(),
        expectedUid: z.string().nullable(),
        readUid: z.string(),
        tagBelongsTo: z.string().nullable(),
    }),
    z.object({
        type: z.literal('incomplete_round'),
        missedCount: z.int(),
        checkpointCount: z.int(),
    }),
    z.object({ type: z.literal('lost_contact'), lastContactAt: instant }),
    z.object({ type: z.literal('mostly_skipped'), checkpointCount: z.int() }),
    z.object({ type: z.literal('mocked_position') }),
])
export type AlertFacts = z.infer<typeof alertFacts>

/** What an app keeps of facts that it cannot read: their type, or `general` where that is unknown too. */
interface UnreadableFacts {
    type: AlertType | 'general'
    unreadable: true
}
export type ShownAlertType = UnreadableFacts['type']

const typedFacts = z.object({ type: alertType })

/** Why the phone that sent an SOS can no longer send its position or get messages. */
const cutOff = z.enum(['signed_out', 'deactivated'])
export type CutOff = z.infer<typeof cutOff>

/** What an operator found an alert to be. */
export const outcome = z.enum(['real', 'false_alarm', 'test'])
export type Outcome = z.infer<typeof outcome>

const alertFields = z.object({
    id,
    /** Rises with every change, so that an older copy never replaces a newer one. */
    version: z.int(),
    status: alertStatus,
    facts: withFallback<z.ZodType<AlertFacts | UnreadableFacts>>(
        alertFacts,
        (sent) => ({
            type: typedFacts.safeParse(sent).data?.type ?? 'general',
            unreadable: true,
        }),
    ),
    /** For an emergency, the round of its latest press. */
    round: named.nullable(),
    site: named.nullable(),
    clock: siteClock,
    patroller: named.nullable(),
    /** The thread of the round that it was raised on, or the emergency's own. */
    threadId: id,
    position: position.nullable(),
    place: place.nullable(),
    /** When it happened. For an emergency, when SOS was first pressed. */
    raisedAt: instant,
    receivedAt: instant,
    /** Since when it has waited for an acknowledgement: the receipt of the latest press. */
    waitingSince: instant,
    /** When the desks were last notified: on receipt, at each re-notification and at each reminder. */
    notifiedAt: instant,
    /** An acknowledged emergency that nobody has touched for ten minutes. */
    reminding: z.boolean(),
    /** The latest note that came with a press. */
    note: z.string().nullable(),
    presses: z.int(),
    /** The presses that were made for the patroller, oldest first. */
    causes: z.array(cause).default([]),
    /** The patroller has taken back the latest press. Where that was made for them, they said "I am OK". */
    sentByMistake: z.boolean(),
    /** Desks that confirmed they are showing the latest press, and are still there. */
    shownOnDesks: z.int(),
    /** The emergency is unresolved, and no desk is there now. */
    noDesk: z.boolean(),
    /** Null once it is resolved. The copy that a phone stored under 1.0.0 lacks it. */
    cutOff: cutOff.nullable().default(null),
    /** A high occurrence as it now stands, once it differs from `facts`. */
    revisedOccurrence: revisedOccurrence.nullable().default(null),
    /** Its owner: who acknowledged it, or took it over last. */
    acknowledged: z
        .object({
            by: named,
            at: instant,
            takenOver: z.boolean().default(false),
        })
        .nullable(),
    /** Why an emergency that was acknowledged is open again, until the next answer or press. */
    ownerLeft: ownerLeft.nullable().default(null),
    /** `by` is null where the alert resolved itself. */
    resolved: z
        .object({
            by: named.nullable(),
            at: instant,
            outcome: outcome.nullable().default(null),
            note: z.string().nullable(),
        })
        .nullable(),
})

/** An emergency rings so long as its id and type can be read. */
export const alert = withBlanks(alertFields, (sent) => {
    const at =
        [sent.receivedAt, sent.raisedAt].find(
            (time) => typeof time === 'number',
        ) ?? 0
    return {
        version: 0,
        clock: { timeZone: 'UTC', offsetMin: 0, change: null },
        threadId: String(sent.id),
        raisedAt: at,
        receivedAt: at,
        waitingSince: at,
        notifiedAt: at,
        reminding: false,
        presses: 1,
        causes: [],
        sentByMistake: false,
        shownOnDesks: 0,
        noDesk: false,
    }
})
export type Alert = z.infer<typeof alert>

export const entryKind = z.enum([
    'raised',
    'received',
    'pressed_again',
    'raised_for',
    'said_ok',
    'shown',
    'renotified',
    'mailed',
    'mail_failed',
    'acknowledged',
    'taken_over',
    'owner_left',
    'dialled',
    'supervisor_requested',
    'supervisor_mailed',
    'reminded',
    'note',
    'sent_by_mistake',
    'signed_out',
    'signed_in',
    'deactivated',
    'reactivated',
    'synced_late',
    'occurrence_edited',
    'severity_changed',
    'category_changed',
    'photos_added',
    'photos_removed',
    'occurrence_deleted',
    'contact_restored',
    'help_asked',
    'help_shown',
    'help_on_the_way',
    'help_arrived',
    'help_unanswered',
    'help_declined',
    'help_stood_down',
    'help_own_emergency',
    'help_other_emergency',
    'help_cut_off',
    'resolved',
])
export type EntryKind = z.infer<typeof entryKind>

/**
 * One line of an alert's permanent timeline. `text` is what someone wrote, the round's new display status for `synced_late`,
 * the addresses for `mail_failed`, the former owner's name for `taken_over`, the reason for `owner_left`,
 * or the helper's name for each `help_` kind.
 * `count` is the number of desks so far for `shown`, and of addresses for mail.
 * For `raised_for` it is the number of the press, by which `findCause` says why.
 */
export const timelineEntry = z.object({
    seq: z.int(),
    kind: withFallback<z.ZodType<EntryKind | 'unknown'>>(
        entryKind,
        () => 'unknown',
    ),
    at: instant,
    by: named.nullable(),
    text: z.string().nullable(),
    count: z.int().nullable(),
    /** Who was `dialled`. */
    callee: callee.nullable().default(null),
})
export type TimelineEntry = z.infer<typeof timelineEntry>

/** An alert with all that the desk needs in order to act on it. */
export const alertDetails = z.object({
    alert,
    timeline: z.array(timelineEntry),
    /** An emergency's whole conversation. `buildLog` merges it with the timeline. */
    messages: z.array(conversationMessage).default([]),
    /** The path to an emergency's position, oldest first, without rejected fixes. */
    trail: z.array(position),
    /** Everyone who was asked to help, in the order asked. A 1.0.0 server sends none. */
    helpers: z.array(helperHistory).default([]),
    patrollerPhone: z.string().nullable(),
    siteContacts: z.array(callee).default([]),
    supervisor: organisation.shape.supervisor,
    siteAddress: z.string(),
    siteInstructions: z.string(),
})
export type AlertDetails = z.infer<typeof alertDetails>
