import { findCause } from '@wardline/domain/alerts/causes'
import { alert, type Alert } from '@wardline/domain/alerts/schemas'
import {
    conversation,
    type ConversationMessage,
    mergeMessages,
} from '@wardline/domain/messages/conversation'
import { z } from 'zod'
import { storedCapture, storedFix } from '../outbox/storedItem'

const stamped = z.object({
    clientId: z.string(),
    capture: storedCapture,
    /** The capture time as it is shown. */
    at: z.number(),
})

const press = stamped.extend({
    kind: z.literal('press'),
    roundId: z.string().nullable(),
    fix: storedFix.nullable().catch(null),
    note: z.string().nullable(),
})
export type Press = z.infer<typeof press>

const call = z.discriminatedUnion('kind', [
    press,
    stamped.extend({ kind: z.literal('mistake'), pressId: z.string() }),
])
export type SosCall = z.infer<typeof call>

const storedConversation = conversation.pick({ id: true, messages: true })

const sosRecord = z.object({
    /** What the server has not received, oldest first. */
    unsent: z.array(call),
    /** The latest press made here or for this patroller, by which follow-ups name the emergency. */
    pressId: z.string().nullable(),
    /** The server's newest copy. One that cannot be read is fetched again, and must not cost an unsent press. */
    alert: alert.nullable().catch(null),
    /** Kept, so that what the desk said can be read after a restart with no signal. */
    conversation: storedConversation.nullable().default(null).catch(null),
    /** The patroller has seen that the alert is resolved. */
    dismissed: z.boolean(),
})
export type SosRecord = z.infer<typeof sosRecord>

export const SOS_FORMAT = 1
export const storedSos = sosRecord.extend({ format: z.literal(SOS_FORMAT) })

export function findUnsentPress({ unsent }: SosRecord): Press | undefined {
    return unsent.find((waiting) => waiting.kind === 'press')
}

/** From the press until the desk resolves it. */
export function isSosActive(record: SosRecord): boolean {
    if (findUnsentPress(record)) return true
    return record.alert
        ? record.alert.status !== 'resolved'
        : record.pressId !== null
}

/** The alert that the patroller is to be shown. */
export function getShownAlert(record: SosRecord): Alert | null {
    const isPast =
        record.alert?.status === 'resolved' &&
        (record.dismissed || findUnsentPress(record) !== undefined)
    return isPast ? null : record.alert
}

/** What a message written now names its emergency by. An unsent press may yet open a new one. */
export function getEmergencyId(record: SosRecord): string | null {
    return (
        findUnsentPress(record)?.clientId ??
        getShownAlert(record)?.id ??
        record.pressId
    )
}

export function getShownMessages(record: SosRecord): ConversationMessage[] {
    const { conversation: held } = record
    return held && held.id === getShownAlert(record)?.id
        ? held.messages.filter(({ deletedAt }) => deletedAt === null)
        : []
}

/** Takes a copy of the conversation of the held emergency, of any age. */
export function withConversation<Held extends SosRecord>(
    record: Held,
    incoming: SosRecord['conversation'],
): Held {
    if (!incoming || incoming.id !== record.alert?.id) return record
    const { id, messages } = incoming
    const held =
        record.conversation?.id === id ? record.conversation.messages : []
    return {
        ...record,
        conversation: { id, messages: mergeMessages(held, messages) },
    }
}

/** Takes a copy of the patroller's emergency, from any source and in any order, unless a newer one is held. */
export function withAlert<Held extends SosRecord>(
    record: Held,
    incoming: Alert,
): Held {
    const held = record.alert
    const isOver = incoming.status === 'resolved'
    // The phone follows up a press that was made for its patroller as it does its own.
    const cause = !isOver && !findUnsentPress(record) && findCause(incoming)
    const adopted = cause ? { pressId: cause.pressId } : {}
    if (held?.id === incoming.id)
        return incoming.version > held.version
            ? { ...record, alert: incoming, ...adopted }
            : record
    const lead = held ? incoming.receivedAt - held.receivedAt : 1
    if (lead < 0 || (lead === 0 && isOver)) return record
    return {
        ...record,
        alert: incoming,
        // An emergency that was raised on another phone cannot be named by an older press from this one.
        pressId: isSosActive(record) ? record.pressId : null,
        dismissed: isOver && !isSosActive(record),
        ...adopted,
    }
}

/** A press outweighs an unsent "Sent by mistake", which must not hold it up. */
export function withPress<Held extends SosRecord>(
    record: Held,
    pressed: Press,
): Held {
    return {
        ...record,
        unsent: [
            ...record.unsent.filter(({ kind }) => kind === 'press'),
            pressed,
        ],
        pressId: pressed.clientId,
    }
}
