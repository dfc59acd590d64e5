import type { Callee } from '@wardline/domain/alerts/callee'
import { callsApi, dialledCall } from '@wardline/domain/alerts/callsApi'
import { SECOND } from '@wardline/domain/time/units'
import { randomUUID } from 'expo-crypto'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { ApiError } from '../apiError'
import type { Core } from '../core'
import type { Dispose } from '../dispose'
import { parseJson, readByPrefix } from '../storage'

const RETRY_INTERVAL = 3 * SECOND
const REQUEST_TIMEOUT = 6 * SECOND

const storedCall = dialledCall.extend({
    format: z.literal(1),
    alertId: z.string(),
})
type StoredCall = z.infer<typeof storedCall>

/** The numbers dialled on this device. Each is stored and sent until the alert's timeline has it, so dialling never waits. */
export interface CallLog {
    /** By `clientId`. */
    readonly store: StoreApi<Record<string, StoredCall>>
    readonly start: (userId: string) => Dispose
    readonly add: (alertId: string, callee: Callee) => void
}

export function createCallLog({
    api,
    clock,
    devices: { storage },
    errorLog,
}: Core): CallLog {
    const store: CallLog['store'] = createStore(() => ({}))
    let running: { readonly prefix: string } | null = null

    async function send(call: StoredCall, run: typeof running): Promise<void> {
        if (!run || run !== running) return
        const { alertId, clientId, at, callee } = call
        store.setState({ [clientId]: call })
        try {
            await api.withTimeout(REQUEST_TIMEOUT)(callsApi.log, {
                params: { alertId },
                body: { clientId, at, callee },
            })
        } catch (error) {
            // One that is refused, as with an ended sign-in, stays stored for this user's next.
            if (error instanceof ApiError && error.retryable)
                setTimeout(() => void send(call, run), RETRY_INTERVAL)
            return
        }
        await storage
            .removeItem(run.prefix + clientId)
            .catch(errorLog.catchAs('call.remove'))
    }

    async function resume(run: NonNullable<typeof running>): Promise<void> {
        for (const row of await readByPrefix(storage, run.prefix)) {
            const call = parseJson(
                storedCall,
                row,
                errorLog.catchAs('call.parse'),
            )
            if (call) void send(call, run)
        }
    }

    return {
        store,
        start: (userId) => {
            running = { prefix: `wardline.call.${userId}.` }
            resume(running).catch(errorLog.catchAs('call.read'))
            return () => {
                running = null
                store.setState({}, true)
            }
        },
        add: (alertId, callee) => {
            if (!running) return
            const call: StoredCall = {
                format: 1,
                alertId,
                clientId: randomUUID(),
                at: clock.now(),
                callee,
            }
            storage
                .setItem(running.prefix + call.clientId, JSON.stringify(call))
                .catch(errorLog.catchAs('call.write'))
            void send(call, running)
        },
    }
}
