import { lazy, type ReactNode, Suspense } from 'react'
import { appSettings } from '../../device/appSettings'
import { reportDeviceError } from '../../device/diagnostics/deviceErrors'
import type { GoogleBaseMapProps } from './googleTiles'

// Loaded apart, so that a desk with no key never fetches it. Where it cannot be fetched, the plan view stays.
const BrowserTiles = lazy(() =>
    import('./BrowserTiles').then(
        (loaded) => ({ default: loaded.BrowserTiles }),
        (error: unknown) => {
            reportDeviceError('mapTiles', error)
            return { default: () => null }
        },
    ),
)

export function GoogleBaseMap(props: GoogleBaseMapProps): ReactNode {
    const { webKey } = appSettings.maps
    if (!webKey) return null
    return (
        <Suspense>
            <BrowserTiles apiKey={webKey} {...props} />
        </Suspense>
    )
}
