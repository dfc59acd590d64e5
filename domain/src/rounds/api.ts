import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import {
    distinctIds,
    id,
    pageOf,
    pageQuery,
    multilineText,
} from '../api/fields.ts'
import { fix } from '../geo/position.ts'
import { MAX_ASSIGNEES } from '../plans/schemas.ts'
import { normaliseUid } from '../sites/tagUid.ts'
import { queuedWrite } from '../time/capture.ts'
import { livePosition } from '../tracking/schemas.ts'
import { listedRound } from './repeats.ts'
import { round, roundSummary, shortfall } from './schemas.ts'

export const roundParams = z.object({ roundId: id })

export const skipReason = multilineText(10, 500)

const tagRead = z
    .string()
    .max(64)
    .overwrite(normaliseUid)
    .regex(/^[0-9A-F]+$/)
const atCheckpoint = queuedWrite.extend({
    checkpointId: id,
    fix: fix.nullable(),
})

// Each step of a round is answered with the updated round.
const step = {
    method: 'POST',
    access: 'patrolWork',
    params: roundParams,
    reply: round,
} as const

/** The round, and where the attempt failed, why. */
export const attemptReply = round.extend({
    shortfalls: z.array(shortfall).optional(),
})
export type AttemptReply = z.infer<typeof attemptReply>

export const roundsApi = {
    today: endpoint({
        method: 'GET',
        path: '/api/my/rounds',
        summary:
            "The patroller's rounds for today, to be kept for offline use. With `itineraries=once`, a round that repeats another names it in `sameAs`",
        access: 'patroller',
        query: z
            .object({ itineraries: z.enum(['each', 'once']).optional() })
            .optional(),
        reply: z.object({ rounds: z.array(listedRound) }),
    }),
    history: endpoint({
        method: 'GET',
        path: '/api/my/history',
        summary: "The patroller's ended rounds, newest first",
        access: 'patroller',
        query: pageQuery,
        reply: pageOf(roundSummary),
    }),
    board: endpoint({
        method: 'GET',
        path: '/api/desk/rounds',
        summary:
            'Rounds in progress with their positions, those due next, and those just ended or cancelled',
        access: 'desk',
        reply: z.object({
            rounds: z.array(roundSummary),
            cancelled: z.array(roundSummary),
            positions: z.array(livePosition),
        }),
    }),
    read: endpoint({
        method: 'GET',
        path: '/api/rounds/:roundId',
        summary: 'One round with its visits and occurrences',
        access: 'member',
        params: roundParams,
        reply: round,
    }),
    reassign: endpoint({
        method: 'PUT',
        path: '/api/rounds/:roundId/assignees',
        summary: 'Give a scheduled round to other patrollers',
        access: 'desk',
        params: roundParams,
        body: z.object({ assigneeIds: distinctIds(1, MAX_ASSIGNEES) }),
        reply: round,
    }),
    start: endpoint({
        ...step,
        path: '/api/rounds/:roundId/start',
        summary: 'Start a round, or join the patroller who has',
        body: queuedWrite.extend({ itineraryId: id }),
    }),
    verify: endpoint({
        ...step,
        path: '/api/rounds/:roundId/visits',
        summary: 'Offer evidence for a checkpoint',
        body: atCheckpoint.extend({
            tagUid: tagRead.nullable(),
            photoId: id.nullable(),
        }),
        reply: attemptReply,
    }),
    skip: endpoint({
        ...step,
        path: '/api/rounds/:roundId/skips',
        summary: 'Skip a checkpoint with a reason',
        body: atCheckpoint.extend({ reason: skipReason }),
        reply: attemptReply,
    }),
    wrongTag: endpoint({
        ...step,
        path: '/api/rounds/:roundId/wrong-tags',
        summary: 'Report that another tag was read at a checkpoint',
        body: atCheckpoint.extend({ tagUid: tagRead }),
    }),
    submit: endpoint({
        ...step,
        path: '/api/rounds/:roundId/submit',
        summary: 'Finish a round',
        body: queuedWrite,
    }),
}
