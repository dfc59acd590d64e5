import { category, severity } from '@wardline/domain/occurrences/schemas'
import { z } from 'zod'

// This is what phones have on disk, and every later release must open it whole. So it repeats the API's shapes
// without the API's limits: a limit that tightens gets a refusal that can be read, not a row that cannot.

const text = z.string()

export const storedCapture = z.object({
    at: z.number(),
    unverified: z.boolean(),
})

export const storedFix = z.object({
    lat: z.number(),
    lng: z.number(),
    accuracyM: z.number().nullable(),
    at: z.number(),
    mocked: z.boolean(),
})

const ofRound = { roundId: text }
const ofOccurrence = { ...ofRound, occurrenceId: text }
const ofThread = { threadId: text }
const ofMessage = { ...ofThread, messageId: text }
const fix = storedFix.nullable()
const atCheckpoint = { checkpointId: text, fix }
const photoId = text.nullable()
const occurrence = {
    category,
    severity,
    description: text,
    photoIds: z.array(text),
}

function defineWrite<
    Kind extends string,
    Params extends z.ZodRawShape,
    Payload extends z.ZodRawShape,
>(
    kind: Kind,
    params: Params,
    payload: Payload,
): z.ZodObject<{
    kind: z.ZodLiteral<Kind>
    params: z.ZodObject<Params>
    payload: z.ZodObject<Payload>
}> {
    return z.object({
        kind: z.literal(kind),
        params: z.object(params),
        payload: z.object(payload),
    })
}

const write = z.discriminatedUnion('kind', [
    defineWrite('start', ofRound, { itineraryId: text }),
    defineWrite('verify', ofRound, {
        ...atCheckpoint,
        tagUid: text.nullable(),
        photoId,
    }),
    defineWrite('skip', ofRound, { ...atCheckpoint, reason: text }),
    defineWrite('wrongTag', ofRound, { ...atCheckpoint, tagUid: text }),
    defineWrite('submit', ofRound, {}),
    defineWrite('track', ofRound, { points: z.array(storedFix) }),
    defineWrite('reportOccurrence', ofRound, { ...occurrence, fix }),
    defineWrite('editOccurrence', ofOccurrence, occurrence),
    defineWrite('deleteOccurrence', ofOccurrence, {}),
    defineWrite('sendMessage', ofThread, { body: text, photoId }),
    defineWrite('editMessage', ofMessage, { body: text }),
    defineWrite('deleteMessage', ofMessage, {}),
])
/** Something that a patroller did. */
export type Write = z.infer<typeof write>

export const ITEM_FORMAT = 1

export const storedItem = z
    .object({
        format: z.literal(ITEM_FORMAT),
        clientId: text,
        /** Its place in the queue. */
        seq: z.number(),
        capture: storedCapture,
        /** The capture time as it is shown: corrected for the clock error that the phone knew of. */
        at: z.number(),
        attempts: z.number(),
        lastError: text.nullable(),
        /** `noted` is refused, and the patroller has seen why. */
        status: z.enum(['waiting', 'refused', 'noted']),
    })
    .and(write)
export type OutboxItem = z.infer<typeof storedItem>
