import type { CallOf, ReplyOf } from '@wardline/domain/api/endpoint'
import { z } from 'zod'
import { storedCapture } from '../outbox/storedItem'
import {
    URGENT_KINDS,
    type UrgentKind,
    type UrgentKindOptions,
} from './urgentKinds'

type EndpointOf<Kind extends UrgentKind> =
    (typeof URGENT_KINDS)[Kind]['endpoint']
type Unstamped<Body> = Body extends unknown
    ? Omit<Body, 'clientId' | 'capture'>
    : never

/** The endpoint's params and body, without the `clientId` and `capture` that each write is given. */
export type UrgentCall<Kind extends UrgentKind> = {
    [Part in keyof CallOf<EndpointOf<Kind>>]: Unstamped<
        CallOf<EndpointOf<Kind>>[Part]
    >
}
export type UrgentReply<Kind extends UrgentKind> = ReplyOf<EndpointOf<Kind>>

export const URGENT_FORMAT = 1

const storedFields = z.object({
    format: z.literal(URGENT_FORMAT),
    clientId: z.string(),
    /** Its place in the queue. */
    seq: z.number(),
    capture: storedCapture,
    /** The capture time as it is shown. */
    at: z.number(),
    /** Why the server refused it. Null while it waits to be sent. */
    refusal: z.string().nullable(),
})

// The call is left for the server to check, so a limit that tightens gets a refusal that can be read.
export const storedUrgentItem = storedFields.extend({
    kind: z.enum(Object.keys(URGENT_KINDS)),
    params: z.record(z.string(), z.string()).optional(),
    body: z.record(z.string(), z.unknown()).optional(),
})

export type UrgentItem<Kind extends UrgentKind = UrgentKind> =
    Kind extends unknown
        ? z.infer<typeof storedFields> & { kind: Kind } & UrgentCall<Kind>
        : never

export function getKindOptions({ kind }: UrgentItem): UrgentKindOptions {
    return URGENT_KINDS[kind]
}

export function isUnsent({ refusal }: UrgentItem): boolean {
    return refusal === null
}

export function isUnsentWork(item: UrgentItem): boolean {
    return isUnsent(item) && !getKindOptions(item).isReceipt
}

export function isCountedWork(item: UrgentItem): boolean {
    return isUnsentWork(item) && !getKindOptions(item).isCopy
}
