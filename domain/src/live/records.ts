import { z } from 'zod'
import { alert } from '../alerts/schemas.ts'
import { comingHelper, helpAssignment, helpRequest } from '../help/schemas.ts'
import { conversation } from '../messages/conversation.ts'
import { welfareCheck } from '../welfare/schemas.ts'

/** What the snapshot, the poll and `record.updated` carry besides alerts. */
export const liveRecord = z.discriminatedUnion('kind', [
    conversation,
    helpRequest,
    helpAssignment,
    comingHelper,
    welfareCheck,
])
export type LiveRecord = z.infer<typeof liveRecord>
export type RecordOf<Kind extends LiveRecord['kind']> = Extract<
    LiveRecord,
    { kind: Kind }
>

/** All that one user must know now. It replaces what their app held. */
export const snapshot = z.object({
    alerts: z.array(alert),
    /** A 1.0.0 server sends none. */
    records: z.array(liveRecord).default([]),
})
export type Snapshot = z.infer<typeof snapshot>
