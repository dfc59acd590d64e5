import type { CallParts } from '@wardline/domain/api/endpoint'
import type { UrgentStore } from '../../../stores/urgentStore'
import type { UntypedApiCall } from '../../api'
import { ApiError } from '../../apiError'
import type { Core } from '../../core'
import { SOS_REQUEST_TIMEOUT } from '../sos/sosSender'
import { getKindOptions, isUnsent, type UrgentItem } from './urgentItem'

interface UrgentSenderDeps {
    readonly store: UrgentStore
    readonly canSend: () => boolean
    /** Called once for each item, with the reply or the refusal. */
    readonly onResult: (item: UrgentItem, result: unknown) => void
}

/** Returns a function that tries once to send what waits in each topic. It never rejects. */
export function createUrgentSender(
    { api }: Core,
    { store, canSend, onResult }: UrgentSenderDeps,
): () => Promise<void> {
    const call = api.withTimeout(SOS_REQUEST_TIMEOUT) as UntypedApiCall

    function post(item: UrgentItem): Promise<unknown> {
        const { clientId, capture, at } = item
        const { params, body } = item as CallParts & { body?: object }
        return call(getKindOptions(item).endpoint, {
            params,
            body: {
                ...body,
                clientId,
                capture: { ...capture, reckonedAt: at },
            },
        }).catch((error: unknown) => error)
    }

    function settle(item: UrgentItem, refusal: string | undefined): void {
        const kept =
            refusal !== undefined && getKindOptions(item).keepRefused
                ? [{ ...item, refusal }]
                : []
        const { items, failing } = store.getState()
        const rest = items.flatMap((held) => (held === item ? kept : held))
        store.setState({ items: rest, failing: rest.some(isUnsent) && failing })
    }

    async function sendTopic(topic: string): Promise<void> {
        const item = store
            .getState()
            .items.filter(isUnsent)
            .find((held) => getKindOptions(held).topic === topic)
        if (!item || !canSend()) return
        const result = await post(item)
        // Another try got there first, or the patroller has signed out.
        if (!store.getState().items.includes(item)) return
        const error = result instanceof ApiError ? result : undefined
        if (error && (error.retryable || error.status === 401)) {
            store.setState({
                failing: error.status === null ? 'noAnswer' : 'serverError',
            })
            return
        }
        onResult(item, result)
        settle(item, error?.message)
        await sendTopic(topic)
    }

    return async () => {
        const { items } = store.getState()
        const topics = new Set(items.map((item) => getKindOptions(item).topic))
        await Promise.all([...topics].map(sendTopic))
    }
}
