import { readTolerantly } from '@wardline/domain/api/tolerantReader'
import type { Position } from '@wardline/domain/geo/position'
import { messagesApi } from '@wardline/domain/messages/api'
import {
    attemptReply,
    type AttemptReply,
    roundsApi,
} from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { hasEnded } from '@wardline/domain/rounds/status'
import { trackingApi } from '@wardline/domain/tracking/api'
import type { UntypedApiCall } from '../../api'
import type { Core } from '../../core'
import type { OutboxItem } from './storedItem'
import { ENDPOINTS, getTrackPoints } from './writes'

/** Sends one item. Every step of a round is answered with the round. */
export async function post(
    { api }: Pick<Core, 'api'>,
    { kind, params, payload, clientId, capture, at }: OutboxItem,
): Promise<AttemptReply | null> {
    const reply = await (api.call as UntypedApiCall)(ENDPOINTS[kind], {
        params,
        body: { ...payload, clientId, capture: { ...capture, reckonedAt: at } },
    })
    if (kind === 'track' || 'threadId' in params) return null
    // A write's reply comes back even where it cannot be read, and the screens could not draw that one.
    return readTolerantly(attemptReply, reply).data ?? null
}

/** Brings the reads that a delivered item touches up to date. */
export function updateQueries(
    { queries }: Pick<Core, 'queries'>,
    item: OutboxItem,
    reply: Round | null,
): void {
    if (item.kind === 'track') {
        const { queryKey } = queries.getOptions(trackingApi.read, {
            params: item.params,
        })
        queries.client.setQueryData<{ path: Position[] }>(queryKey, (read) => ({
            ...read,
            path: [...(read?.path ?? []), ...getTrackPoints(item)],
        }))
    }
    if ('threadId' in item.params)
        void queries.refresh(messagesApi.read, messagesApi.threads)
    if (reply && hasEnded(reply)) void queries.refresh(roundsApi.history)
}
