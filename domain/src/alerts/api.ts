import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import {
    distinctIds,
    id,
    pageOf,
    pageQuery,
    multilineText,
} from '../api/fields.ts'
import { snapshot } from '../live/records.ts'
import {
    alert,
    alertDetails,
    alertStatus,
    alertType,
    outcome,
} from './schemas.ts'

export const MAX_ALERTS_AT_ONCE = 100
export const deskNote = multilineText(1, 500)

/** With a `clientId`, a note that is sent twice is stored once. The id counts only for its author, on that alert. */
export const noteRequest = z.object({ clientId: id.optional(), note: deskNote })
export type NoteRequest = z.infer<typeof noteRequest>

export const resolveRequest = noteRequest.extend({ outcome: outcome.nullish() })
export type ResolveRequest = z.infer<typeof resolveRequest>

/** The alert's `presses`, as the operator saw it. */
const pressesSeen = z.int().min(0)
const params = z.object({ alertId: id })
const alertIds = distinctIds(1, MAX_ALERTS_AT_ONCE)
const action = { method: 'POST', access: 'desk' } as const
const several = z.object({ alerts: z.array(alert) })

export const inboxFilter = z.object({
    type: alertType.optional(),
    status: z.enum([...alertStatus.options, 'unresolved']).optional(),
    siteId: id.optional(),
})
export type InboxFilter = z.infer<typeof inboxFilter>

export const alertsApi = {
    current: endpoint({
        method: 'GET',
        path: '/api/alerts/current',
        summary:
            "What the socket's snapshot holds: a desk's unresolved alerts, or a patroller's latest emergency, and their live records",
        access: 'member',
        reply: snapshot,
    }),
    inbox: endpoint({
        method: 'GET',
        path: '/api/alerts',
        summary: 'Alerts, newest first',
        access: 'desk',
        query: inboxFilter.extend(pageQuery.shape),
        reply: pageOf(alert),
    }),
    counts: endpoint({
        method: 'GET',
        path: '/api/alerts/counts',
        summary:
            'How many alerts are open, acknowledged, and resolved in the last 24 hours',
        access: 'desk',
        reply: z.record(alertStatus, z.int()),
    }),
    read: endpoint({
        method: 'GET',
        path: '/api/alerts/:alertId',
        summary: 'One alert with its timeline',
        access: 'desk',
        params,
        reply: alertDetails,
    }),
    shown: endpoint({
        ...action,
        path: '/api/alerts/:alertId/shown',
        summary: 'Confirm that this desk is showing a press of an emergency',
        params,
        body: z.object({ deskId: id, presses: z.int().min(1).max(1_000_000) }),
        reply: alert,
    }),
    acknowledge: endpoint({
        ...action,
        path: '/api/alerts/:alertId/acknowledge',
        summary:
            'Take an alert. Refused if a colleague has it, or if SOS was pressed more often than the operator has seen',
        params,
        body: z.object({ presses: pressesSeen.optional() }).nullish(),
        reply: alert,
    }),
    addNote: endpoint({
        ...action,
        path: '/api/alerts/:alertId/notes',
        summary: 'Add a note to the timeline, also once it is resolved',
        params,
        body: noteRequest,
        reply: alert,
    }),
    resolve: endpoint({
        ...action,
        path: '/api/alerts/:alertId/resolve',
        summary:
            'Resolve with a note, and optionally an outcome. Refused if SOS was pressed more often than the operator has seen',
        params,
        body: resolveRequest.extend({ presses: pressesSeen }),
        reply: alert,
    }),
    acknowledgeSeveral: endpoint({
        ...action,
        path: '/api/alerts/acknowledge',
        summary: 'Acknowledge several routine alerts',
        body: z.object({ alertIds }),
        reply: several,
    }),
    resolveSeveral: endpoint({
        ...action,
        path: '/api/alerts/resolve',
        summary: 'Resolve several routine alerts with one note',
        body: noteRequest.extend({ alertIds }),
        reply: several,
    }),
}
