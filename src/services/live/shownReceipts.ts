import { alertsApi } from '@wardline/domain/alerts/api'
import { SECOND } from '@wardline/domain/time/units'
import { randomUUID } from 'expo-crypto'
import type { KeyValueStorage } from '../../device/devices'
import { ApiFailure } from '../apiFailure'
import type { Core } from '../core'

const DESK_KEY = 'wardline.deskId'
const RETRY_AFTER = 2 * SECOND
const PATIENCE = 5 * SECOND

/** Tells the server that this desk shows a press, and keeps trying until it knows or the result is called. */
export type ConfirmShown = (alertId: string, presses: number) => () => void

/** Kept on the device, so that the patroller is not told of a second desk when one is reloaded. */
async function deskIdIn(storage: KeyValueStorage): Promise<string> {
    const deskId = (await storage.getItem(DESK_KEY)) ?? randomUUID()
    await storage.setItem(DESK_KEY, deskId)
    return deskId
}

export function createShownReceipts({ api, devices }: Core): ConfirmShown {
    let deskId: Promise<string> | undefined

    return (alertId, presses) => {
        let isShowing = true

        async function confirm(): Promise<void> {
            // A full disk must not keep the patroller from learning that they are seen.
            deskId ??= deskIdIn(devices.storage).catch(() => randomUUID())
            const body = { deskId: await deskId, presses }
            if (!isShowing) return
            try {
                await api.within(PATIENCE)(alertsApi.shown, {
                    params: { alertId },
                    body,
                })
            } catch (error) {
                if (error instanceof ApiFailure && error.passing)
                    setTimeout(() => void confirm(), RETRY_AFTER)
            }
        }

        void confirm()
        return () => {
            isShowing = false
        }
    }
}
