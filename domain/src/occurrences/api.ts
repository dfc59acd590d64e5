import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { id } from '../api/fields.ts'
import { fix } from '../geo/position.ts'
import { roundParams } from '../rounds/api.ts'
import { round } from '../rounds/schemas.ts'
import { queuedWrite } from '../time/capture.ts'
import { occurrenceDraft } from './schemas.ts'

const occurrenceReply = round.extend({
    /** Given for a high severity: whether its alert has no desk to show on. */
    noDesk: z.boolean().optional(),
})
export type OccurrenceReply = z.infer<typeof occurrenceReply>

const occurrenceParams = z.object({ roundId: id, occurrenceId: id })
const write = { method: 'POST', access: 'patrolWork', reply: round } as const

export const occurrencesApi = {
    report: endpoint({
        ...write,
        path: '/api/rounds/:roundId/occurrences',
        summary: 'Report an occurrence. High severity raises an alert',
        params: roundParams,
        reply: occurrenceReply,
        body: queuedWrite.extend({
            ...occurrenceDraft.shape,
            fix: fix.nullable(),
        }),
    }),
    edit: endpoint({
        ...write,
        path: '/api/rounds/:roundId/occurrences/:occurrenceId/edit',
        summary: "Edit one's own occurrence before the round ends",
        params: occurrenceParams,
        reply: occurrenceReply,
        body: queuedWrite.extend(occurrenceDraft.shape),
    }),
    remove: endpoint({
        ...write,
        path: '/api/rounds/:roundId/occurrences/:occurrenceId/delete',
        summary: "Delete one's own occurrence before the round ends",
        params: occurrenceParams,
        body: queuedWrite,
    }),
}
