import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { id, multilineText, normaliseText } from '../api/fields.ts'
import { fix } from '../geo/position.ts'
import { capture, queuedWrite } from '../time/capture.ts'
import { alert } from './schemas.ts'

export const MAX_SOS_NOTE_LENGTH = 200

/** Only `clientId` can refuse a press. Any other field that cannot be read is dropped, and a long note is cut. */
export const sosPress = z.object({
    clientId: id,
    capture: capture.nullable().default(null).catch(null),
    roundId: id.nullable().default(null).catch(null),
    fix: fix.nullable().default(null).catch(null),
    note: z
        .string()
        .overwrite((typed) =>
            normaliseText(typed.trim().slice(0, MAX_SOS_NOTE_LENGTH)),
        )
        .min(1)
        .nullable()
        .default(null)
        .catch(null),
})
export type SosPress = z.infer<typeof sosPress>

export const raiseRequest = z.object({
    clientId: id,
    patrollerId: id,
    /** The round that the operator is looking at. A round in progress comes before it. */
    roundId: id.nullable().default(null),
    note: multilineText(1, MAX_SOS_NOTE_LENGTH),
})
export type RaiseRequest = z.infer<typeof raiseRequest>

// Follow-ups name a press by its `clientId`, which the phone knows before any reply has come.
const params = z.object({ pressId: id })
const call = { method: 'POST', access: 'patroller', reply: alert } as const

export const sosApi = {
    press: endpoint({
        ...call,
        // A phone with no signal does not hear of a change of role, so a former patroller is heard whenever they pressed.
        access: 'patrolWork',
        path: '/api/sos',
        summary:
            "Call for help. A further press joins the patroller's unresolved emergency",
        body: sosPress,
    }),
    locate: endpoint({
        ...call,
        path: '/api/sos/:pressId/position',
        summary: "Refresh an emergency's position",
        params,
        body: z.object({ fix }),
    }),
    mistake: endpoint({
        ...call,
        path: '/api/sos/:pressId/mistake',
        summary: 'Tell the desk that a press was a mistake',
        params,
        body: queuedWrite,
    }),
    raise: endpoint({
        ...call,
        access: 'desk',
        path: '/api/emergencies',
        summary:
            'Raise an emergency for a patroller. Where they have one already, the note is added to it',
        body: raiseRequest,
    }),
}
