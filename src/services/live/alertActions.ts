import { callsApi } from '@wardline/domain/alerts/callsApi'
import {
    alertsApi,
    type NoteRequest,
    type ResolveRequest,
} from '@wardline/domain/alerts/api'
import { handoverApi } from '@wardline/domain/alerts/handoverApi'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { type RaiseRequest, sosApi } from '@wardline/domain/alerts/sosApi'
import { SECOND } from '@wardline/domain/time/units'
import { randomUUID } from 'expo-crypto'
import type { Core } from '../core'
import type { LiveFeed } from './liveFeed'

/** An operator whose action in an emergency is going nowhere must learn it while it still matters. */
export const DESK_TIMEOUT = 6 * SECOND

/** What an operator does to alerts. Each rejects with an `ApiError`. */
export interface AlertActions {
    /** Takes the alert as the operator saw it, so that a press which came since is not answered unseen. */
    readonly acknowledge: (seen: Alert) => Promise<Alert>
    readonly raiseEmergency: (request: RaiseRequest) => Promise<Alert>
    readonly notifySupervisor: (alertId: string) => Promise<Alert>
    readonly takeOver: (seen: Alert, ownerId: string) => Promise<Alert>
    readonly addNote: (alertId: string, written: NoteRequest) => Promise<Alert>
    /** `presses` is how many presses of SOS the operator had seen when they began the note. */
    readonly resolve: (
        alertId: string,
        written: ResolveRequest,
        presses: number,
    ) => Promise<Alert>
    readonly acknowledgeSeveral: (
        alertIds: string[],
    ) => Promise<{ alerts: Alert[] }>
    readonly resolveSeveral: (
        alertIds: string[],
        written: NoteRequest,
    ) => Promise<{ alerts: Alert[] }>
}

export function createAlertActions(
    { api }: Core,
    feed: LiveFeed,
): AlertActions {
    /** The reply goes into the store, so that the desk's own actions show with the socket down. */
    async function send<Reply extends Alert | { alerts: Alert[] }>(
        request: () => Promise<Reply>,
    ): Promise<Reply> {
        const applyReply = feed.expectReply()
        try {
            const reply = await request()
            const result: Alert | { alerts: Alert[] } = reply
            applyReply('alerts' in result ? result.alerts : [result])
            return reply
        } catch (error) {
            // A refusal means that this desk was behind, and a lost reply that it may be.
            void feed.poll()
            throw error
        }
    }

    return {
        acknowledge: ({ id, presses }) =>
            send(() =>
                api.withTimeout(DESK_TIMEOUT)(alertsApi.acknowledge, {
                    params: { alertId: id },
                    body: { presses },
                }),
            ),
        raiseEmergency: (body) => send(() => api.call(sosApi.raise, { body })),
        notifySupervisor: (alertId) =>
            send(() =>
                api.call(callsApi.notifySupervisor, {
                    params: { alertId },
                    body: { clientId: randomUUID() },
                }),
            ),
        takeOver: ({ id, presses }, ownerId) =>
            send(() =>
                api.withTimeout(DESK_TIMEOUT)(handoverApi.takeOver, {
                    params: { alertId: id },
                    body: { clientId: randomUUID(), presses, ownerId },
                }),
            ),
        addNote: (alertId, written) =>
            send(() =>
                api.call(alertsApi.addNote, {
                    params: { alertId },
                    body: written,
                }),
            ),
        resolve: (alertId, written, presses) =>
            send(() =>
                api.call(alertsApi.resolve, {
                    params: { alertId },
                    body: { ...written, presses },
                }),
            ),
        acknowledgeSeveral: (alertIds) =>
            send(() =>
                api.call(alertsApi.acknowledgeSeveral, { body: { alertIds } }),
            ),
        resolveSeveral: (alertIds, written) =>
            send(() =>
                api.call(alertsApi.resolveSeveral, {
                    body: { ...written, alertIds },
                }),
            ),
    }
}
