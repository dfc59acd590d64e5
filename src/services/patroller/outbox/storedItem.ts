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

function shape<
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
    shape('start', ofRound, { itineraryId: text }),
    shape('verify', ofRound, {
        ...atCheckpoint,
        tagUid: text.nullable(),
        photoId,
    }),
    shape('skip', ofRound, { ...atCheckpoint, reason: text }),
    shape('wrongTag', ofRound, { ...atCheckpoint, tagUid: text }),
    shape('submit', ofRound, {}),
    shape('track', ofRound, { points: z.array(storedFix) }),
    shape('reportOccurrence', ofRound, { ...occurrence, fix }),
    shape('editOccurrence', ofOccurrence, occurrence),
    shape('deleteOccurrence', ofOccurrence, {}),
    shape('sendMessage', ofThread, { body: text, photoId }),
    shape('editMessage', ofMessage, { body: text }),
    shape('deleteMessage', ofMessage, {}),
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
