import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { id } from '../api/fields.ts'
import { alert } from './schemas.ts'

/** `presses` and `ownerId` are the alert's as the operator saw it. Sending one `clientId` twice takes it over once. */
const takeOverRequest = z.object({
    clientId: id,
    presses: z.int().min(0),
    ownerId: id,
})
export type TakeOverRequest = z.infer<typeof takeOverRequest>

const deskCoverage = z.object({
    /** Whether a desk with another sign-in is connected. */
    otherDesk: z.boolean(),
    /** Unresolved alerts, acknowledged or not. */
    alerts: z.int(),
    /** The emergencies among them. */
    emergencies: z.int(),
    onPatrol: z.int(),
})
export type DeskCoverage = z.infer<typeof deskCoverage>

export const handoverApi = {
    takeOver: endpoint({
        method: 'POST',
        path: '/api/alerts/:alertId/take-over',
        summary:
            'Take an alert from a colleague. Refused if someone else has it by now, or if SOS was pressed again',
        access: 'desk',
        params: z.object({ alertId: id }),
        body: takeOverRequest,
        reply: alert,
    }),
    coverage: endpoint({
        method: 'GET',
        path: '/api/desk/coverage',
        summary:
            'Whether another desk is connected, and what there is to watch',
        access: 'desk',
        reply: deskCoverage,
    }),
}
