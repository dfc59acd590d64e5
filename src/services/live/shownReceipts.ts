import { alertsApi } from '@wardline/domain/alerts/api'
import { SECOND } from '@wardline/domain/time/units'
import { randomUUID } from 'expo-crypto'
import type { KeyValueStorage } from '../../device/devices'
import { getEmergencies } from '../../stores/liveStore'
import { ApiError } from '../apiError'
import type { Core } from '../core'
import { isOnDuty } from './duty'
import type { LiveFeed } from './liveFeed'

const DESK_KEY = 'wardline.deskId'
const RETRY_DELAY = 2 * SECOND
const REQUEST_TIMEOUT = 5 * SECOND

/** Tells the server that this desk shows a press, and keeps trying until it knows or the result is called. */
export type ConfirmShown = (alertId: string, presses: number) => () => void

/** Kept on the device, so that the patroller is not told of a second desk when one is reloaded. */
async function loadDeskId(storage: KeyValueStorage): Promise<string> {
    const deskId = (await storage.getItem(DESK_KEY)) ?? randomUUID()
    await storage.setItem(DESK_KEY, deskId)
    return deskId
}

export function createShownReceipts(
    { api, devices, session }: Core,
    feed: LiveFeed,
): ConfirmShown {
    const banners = new Set<{ alertId: string }>()
    let deskId: Promise<string> | undefined

    async function post(alertId: string, presses: number): Promise<void> {
        // A full disk must not keep the patroller from learning that they are seen.
        deskId ??= loadDeskId(devices.storage).catch(() => randomUUID())
        await api.withTimeout(REQUEST_TIMEOUT)(alertsApi.shown, {
            params: { alertId },
            body: { deskId: await deskId, presses },
        })
    }

    // With no socket, only these tell the server that this desk is still there.
    feed.onPolled(() => {
        if (!isOnDuty(session.store.getState())) return
        const shown = new Set([...banners].map(({ alertId }) => alertId))
        const emergencies = getEmergencies(feed.store.getState().alerts)
        for (const { id, presses, status } of emergencies) {
            if (status === 'acknowledged' || shown.has(id))
                post(id, presses).catch(() => undefined)
        }
    })

    return (alertId, presses) => {
        const banner = { alertId }

        function confirm(): void {
            if (!banners.has(banner)) return
            post(alertId, presses).catch((error: unknown) => {
                if (error instanceof ApiError && error.retryable)
                    setTimeout(confirm, RETRY_DELAY)
            })
        }

        banners.add(banner)
        confirm()
        return () => {
            banners.delete(banner)
        }
    }
}
