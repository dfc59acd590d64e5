import { alertsApi } from '@wardline/domain/alerts/api'
import { SECOND } from '@wardline/domain/time/units'
import { randomUUID } from 'expo-crypto'
import type { KeyValueStorage } from '../../device/devices'
import { isInBackground, onBackgroundChange } from '../../stores/appStateStore'
import { getEmergencies } from '../../stores/liveStore'
import { ApiError, ignoreApiError } from '../apiError'
import type { Core } from '../core'
import { combineDisposers, type Dispose } from '../dispose'
import type { LiveFeed } from './liveFeed'

const DESK_KEY = 'wardline.deskId'
const RETRY_DELAY = 2 * SECOND
const REQUEST_TIMEOUT = 5 * SECOND

export interface ShownReceipts {
    readonly start: () => Dispose
    /** Tells the server that this desk shows a press. It retries until that succeeds or is disposed of. */
    readonly confirmShown: (alertId: string, presses: number) => Dispose
}

/** Kept on the device, so that the patroller is not told of a second desk when one is reloaded. */
async function loadDeskId(storage: KeyValueStorage): Promise<string> {
    const deskId = (await storage.getItem(DESK_KEY)) ?? randomUUID()
    await storage.setItem(DESK_KEY, deskId)
    return deskId
}

export function createShownReceipts(
    { api, appState, devices, errorLog }: Core,
    feed: LiveFeed,
): ShownReceipts {
    const banners = new Set<{ alertId: string }>()
    let deskId: Promise<string> | undefined

    async function post(alertId: string, presses: number): Promise<void> {
        // A locked phone still renders the banner, for nobody.
        if (isInBackground(appState.getState())) return
        // A full disk must not keep the patroller from learning that they are seen.
        deskId ??= loadDeskId(devices.storage).catch((error: unknown) => {
            errorLog.record('deskId.write', error)
            return randomUUID()
        })
        await api.withTimeout(REQUEST_TIMEOUT)(alertsApi.shown, {
            params: { alertId },
            body: { deskId: await deskId, presses },
        })
    }

    // With no socket, only these tell the server that this desk is still there.
    function repeatReceipts(): void {
        const shown = new Set([...banners].map(({ alertId }) => alertId))
        const emergencies = getEmergencies(feed.store.getState().alerts)
        for (const { id, presses, status } of emergencies) {
            if (status === 'acknowledged' || shown.has(id))
                post(id, presses).catch(ignoreApiError)
        }
    }

    function confirmShown(alertId: string, presses: number): Dispose {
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
        return combineDisposers(
            () => banners.delete(banner),
            onBackgroundChange(appState, confirm),
        )
    }

    return { confirmShown, start: () => feed.onPolled(repeatReceipts) }
}
