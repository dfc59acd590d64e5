import type { Fix } from '@wardline/domain/geo/position'
import type { LocationObject } from 'expo-location'
import { defineTask } from 'expo-task-manager'
import { reportDeviceError } from '../diagnostics/deviceErrors'
import { toFix } from './fixes'

export const TRACKING_TASK = 'wardline.tracking'

type FixHandler = (fixes: Fix[]) => Promise<void>

let resolveHandler: (handler: FixHandler) => void
// The system may start the app for this task alone, so fixes can come before the services are there to take them.
let currentHandler = new Promise<FixHandler>((resolve) => {
    resolveHandler = resolve
})

export function onBackgroundFixes(handler: FixHandler): void {
    resolveHandler(handler)
    currentHandler = Promise.resolve(handler)
}

defineTask<{ locations: LocationObject[] }>(
    TRACKING_TASK,
    async ({ data, error }) => {
        const handler = await currentHandler
        if (error)
            reportDeviceError(
                'location.watch',
                Object.assign(new Error(error.message), { code: error.code }),
            )
        // A wake-up with no fix is still a chance to send what is waiting.
        await handler(error ? [] : data.locations.map(toFix))
    },
)
