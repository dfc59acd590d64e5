import { z } from 'zod'
import { MAX_SOS_NOTE_LENGTH } from '../alerts/sosApi.ts'
import { endpoint } from '../api/endpoint.ts'
import { id, singleLineText } from '../api/fields.ts'
import { fix } from '../geo/position.ts'
import { parseMinutes } from '../parsing/minutes.ts'
import { parsedText } from '../parsing/parsedText.ts'
import { queuedWrite } from '../time/capture.ts'
import { TIMER_MINUTES } from './rules.ts'
import { welfareCheck } from './schemas.ts'

export const timerDraft = z.object({
    minutes: z.int().min(TIMER_MINUTES.min).max(TIMER_MINUTES.max),
    note: singleLineText(0, MAX_SOS_NOTE_LENGTH),
})
export type TimerDraft = z.infer<typeof timerDraft>

export const timerForm = timerDraft.extend({
    minutes: parsedText(parseMinutes).pipe(timerDraft.shape.minutes),
})

// A phone may name its timer by the `clientId` that armed it.
const params = z.object({ checkId: id })
const call = {
    method: 'POST',
    access: 'patroller',
    reply: welfareCheck,
} as const

export const welfareApi = {
    ask: endpoint({
        ...call,
        access: 'desk',
        path: '/api/welfare',
        summary:
            'Ask a patroller "Are you OK?". Where their phone is to ask already, that check is the reply',
        body: z.object({
            clientId: id,
            patrollerId: id,
            roundId: id.nullable().default(null),
        }),
    }),
    arm: endpoint({
        ...call,
        path: '/api/welfare/timers',
        summary:
            'Arm a safety timer, counted from its capture. It replaces any that is running',
        body: queuedWrite.extend({
            ...timerDraft.shape,
            fix: fix.nullable().default(null).catch(null),
        }),
    }),
    extend: endpoint({
        ...call,
        path: '/api/welfare/:checkId/extend',
        summary:
            'Lengthen a safety timer to this many minutes from when it was set',
        params,
        body: queuedWrite.extend({ minutes: z.int().min(TIMER_MINUTES.min) }),
    }),
    shown: endpoint({
        ...call,
        path: '/api/welfare/:checkId/shown',
        summary:
            'Confirm that this phone is asking now, which starts the time to answer',
        params,
    }),
    answer: endpoint({
        ...call,
        path: '/api/welfare/:checkId/answer',
        summary:
            'Say "I am OK", which also ends a timer. A late answer shows on the emergency',
        params,
        body: queuedWrite,
    }),
}
